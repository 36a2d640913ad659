import { createBatterySaveWatcher } from '../../webview/createBatterySaveWatcher';

const MAXIMUM_DELAY_MS = 10_000;

const startWatcher = (initialBytes) => {
  const game = { bytes: initialBytes, reportChange: jest.fn() };
  createBatterySaveWatcher({
    initialBytes,
    readBatterySave: () => game.bytes?.slice() ?? null,
    reportChange: game.reportChange,
  });
  return game;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a save made inside the game is reported once within 10 s', async () => {
  const game = startWatcher(Uint8Array.of(1));

  game.bytes = Uint8Array.of(2);
  await jest.advanceTimersByTimeAsync(MAXIMUM_DELAY_MS);

  expect(game.reportChange.mock.calls).toEqual([[Uint8Array.of(2)]]);
});

test.each([
  ['an unchanged save', Uint8Array.of(1)],
  ['a game without a battery', null],
])('%s is not reported', async (_, bytes) => {
  const game = startWatcher(bytes);

  await jest.advanceTimersByTimeAsync(MAXIMUM_DELAY_MS);

  expect(game.reportChange).not.toHaveBeenCalled();
});
