import { loadQueue, saveQueue, saveQueuePosition } from '../../database/queueRepository';
import { EMPTY_QUEUE } from '../../utils/playQueue';

// Android can end the process without notice, and this much of a track is then played again.
const POSITION_SAVE_INTERVAL_SEC = 10;

/** Keeps the stored queue in step with the stores. Its entries are written only after an edit. */
export const createQueueSaver = ({ database, playbackStore, positionStore, trackTask }) => {
  let saved = { queue: EMPTY_QUEUE, positionSec: 0, repeatMode: 'off' };
  let hasFailed = false;

  // The next save writes the entries too, or its index would refer to those of an older queue.
  const handleFailure = (error) => {
    hasFailed = true;
    throw error;
  };

  const saveChanges = () => {
    const { queue, repeatMode } = playbackStore.getState();
    const { positionSec } = positionStore.getState();
    const isEdited = queue.order !== saved.queue.order || hasFailed;
    if (
      queue !== saved.queue ||
      positionSec !== saved.positionSec ||
      repeatMode !== saved.repeatMode
    ) {
      saved = { queue, positionSec, repeatMode };
      hasFailed = false;
      trackTask((isEdited ? saveQueue : saveQueuePosition)(database, saved).catch(handleFailure));
    }
  };

  playbackStore.subscribe(saveChanges);
  positionStore.subscribe(({ positionSec }) => {
    if (Math.abs(positionSec - saved.positionSec) >= POSITION_SAVE_INTERVAL_SEC) {
      saveChanges();
    }
  });

  /** Resolves to whether it restored a queue. One that was started in the meantime is kept. */
  const restoreQueue = async () => {
    const stored = await loadQueue(database);
    if (!stored || playbackStore.getState().queue !== EMPTY_QUEUE) {
      return false;
    }
    saved = stored;
    positionStore.setState({ positionSec: stored.positionSec });
    playbackStore.setState({ queue: stored.queue, repeatMode: stored.repeatMode });
    return true;
  };

  return { restoreQueue };
};
