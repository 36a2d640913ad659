import { MutationObserver, QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '../../queries/createQueryClient';
import { refetchOnDatabaseChange } from '../../queries/refetchOnDatabaseChange';

const THROTTLE_INTERVAL_MS = 250;

/** Observes a query of the 'items' table, whose data is the number of writes to that table. */
const observeWriteCount = async () => {
  const queryClient = createQueryClient(() => {});
  let notifyListener;
  let writeCount = 0;
  refetchOnDatabaseChange(queryClient, {
    subscribe: (listener) => {
      notifyListener = listener;
    },
  });
  const observer = new QueryObserver(queryClient, {
    queryKey: ['writeCount'],
    queryFn: () => writeCount,
    meta: { tables: ['items'] },
  });
  observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);

  const write = async () => {
    writeCount += 1;
    notifyListener(['items']);
  };
  return {
    write,
    mutate: () => new MutationObserver(queryClient, { mutationFn: write }).mutate(),
    getCountAfter: async (delayMs) => {
      await jest.advanceTimersByTimeAsync(delayMs);
      return observer.getCurrentResult().data;
    },
  };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a first write shows at once', async () => {
  const { write, getCountAfter } = await observeWriteCount();

  await write();

  expect(await getCountAfter(0)).toBe(1);
});

test('a background write after a refetch shows when the throttle interval ends', async () => {
  const { write, getCountAfter } = await observeWriteCount();
  await write();
  await getCountAfter(0);

  await write();

  expect(await getCountAfter(THROTTLE_INTERVAL_MS - 1)).toBe(1);
  expect(await getCountAfter(1)).toBe(2);
});

test("a mutation's write after a refetch shows at once", async () => {
  const { write, mutate, getCountAfter } = await observeWriteCount();
  await write();
  await getCountAfter(0);

  await mutate();

  expect(await getCountAfter(0)).toBe(2);
});
