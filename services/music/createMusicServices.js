import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import { clearCoverCache } from './albumCovers';
import { createMusicScanHandler } from './createMusicScanHandler';
import { readPendingTags } from './readPendingTags';

/** Scans music, and reads its tags and covers in the background. See docs/music.md. */
export const createMusicServices = ({ adapters, database, toastStore }) => {
  const controller = new AbortController();
  const { storage, appFiles } = adapters;
  const context = { database, storage, appFiles, signal: controller.signal };
  const tagStore = createStore(() => ({ progress: null }));
  const runQueue = new PQueue({ concurrency: 1 });

  const setProgress = (progress) => tagStore.setState({ progress });

  const runTagReader = () =>
    readPendingTags(context, setProgress)
      .catch((error) => toastStore.getState().showError(error))
      .finally(() => setProgress(null));

  /** A running pass may be past the new work, so one more waits behind it. */
  const requestTags = () => {
    if (!controller.signal.aborted && runQueue.size === 0) {
      runQueue.add(runTagReader);
    }
  };

  return {
    tagStore,
    scanHandler: createMusicScanHandler({ onScanCompleted: requestTags }),
    waitForTags: () => runQueue.onIdle(),
    clearCovers: () => clearCoverCache(context).then(requestTags),
    start: requestTags,
    stop: () => {
      controller.abort();
      runQueue.clear();
      return runQueue.onIdle();
    },
  };
};
