import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import { dropExpiredMetadata, runMatching } from './runMatching';

/**
 * Runs matching in the background, one run at a time. All of its state is in the database, so a
 * run can be cancelled at any point. `connectToTmdb(signal)` resolves to `{ tmdb, language }`, or
 * to null without a key.
 */
export const createMatcher = ({ database, network, imageCache, toastStore, connectToTmdb }) => {
  const progressStore = createStore(() => ({ remainingCount: 0 }));
  const queue = new PQueue({ concurrency: 1 });
  let latestController = null;
  let retryTimeout = null;
  let isStopped = false;

  const cancelRun = () => {
    latestController?.abort();
    clearTimeout(retryTimeout);
  };

  const handleFailure = (error) => {
    // An outage needs nothing from the user: the titles wait for the next run.
    if (error.reason === 'rateLimited') {
      retryTimeout = setTimeout(restart, error.retryAt - Date.now());
    } else if (error.reason !== 'unreachable') {
      toastStore.getState().showError(error);
    }
  };

  const performRun = async (signal) => {
    if (signal.aborted) {
      return;
    }
    await dropExpiredMetadata({ database, imageCache });
    await imageCache.detectDeletion();
    const connection = await connectToTmdb(signal);
    if (connection && (await network.isConnected())) {
      const onProgress = (remainingCount) => progressStore.setState({ remainingCount });
      const error = await runMatching({ ...connection, database, imageCache, signal, onProgress });
      if (error) {
        handleFailure(error);
      }
    }
  };

  /** Replaces the current run with one that sees the latest titles, key and language. */
  const restart = () => {
    cancelRun();
    if (!isStopped) {
      latestController = new AbortController();
      const { signal } = latestController;
      queue.add(() => performRun(signal)).catch(handleFailure);
    }
  };

  queue.on('idle', () => progressStore.setState({ remainingCount: 0 }));

  return {
    progressStore,
    restart,

    /** Runs `task` between two runs, so that a request in flight cannot overwrite what it saves. */
    runExclusively: (task) => {
      const result = queue.add(task);
      restart();
      return result;
    },

    waitUntilIdle: () => queue.onIdle(),

    stop: () => {
      isStopped = true;
      cancelRun();
      return queue.onIdle();
    },
  };
};
