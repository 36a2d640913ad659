import PQueue from 'p-queue';

import { writeBatterySave } from './batterySaves';

/**
 * Writes one game's in-game saves in order. The page reports each change once, so bytes that could
 * not be written are kept, and `flush` tries them again.
 */
export const createBatterySaveWriter = (saveStorage, gameId) => {
  const queue = new PQueue({ concurrency: 1 });
  let unwrittenBytes = null;

  const flush = () =>
    queue.add(async () => {
      const bytes = unwrittenBytes;
      if (!bytes) return;
      await writeBatterySave(saveStorage, gameId, bytes);
      if (unwrittenBytes === bytes) unwrittenBytes = null;
    });

  const write = (bytes) => {
    unwrittenBytes = bytes;
    return flush();
  };

  return { write, flush };
};
