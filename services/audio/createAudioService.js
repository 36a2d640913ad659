import { createAudioStores } from '../../stores/createAudioStores';
import {
  appendTracks,
  createQueue,
  filterQueue,
  getCurrentEntryId,
  insertTracksNext,
  moveQueueEntry,
  setQueueShuffled,
} from '../../utils/playQueue';
import { createStationDirectory } from '../radio/createStationDirectory';
import { createStationPlayer } from '../radio/createStationPlayer';
import { createMediaKeyHandler } from './createMediaKeyHandler';
import { createQueuePlayer } from './createQueuePlayer';
import { createQueueSaver } from './createQueueSaver';
import { createSleepTimer } from './createSleepTimer';
import { createTaskTracker } from './createTaskTracker';

const NEXT_REPEAT_MODES = { off: 'all', all: 'one', one: 'off' };

/** Music and radio, which share one player. No playback command rejects. See docs/audio.md. */
export const createAudioService = ({ adapters, database, toastStore }) => {
  const { audio } = adapters;
  const { playbackStore, positionStore } = createAudioStores();
  const { getState, setState } = playbackStore;
  const { trackTask, waitForTasks } = createTaskTracker(toastStore.getState().showError);
  const dependencies = { adapters, database, toastStore, playbackStore, positionStore, trackTask };

  const stationDirectory = createStationDirectory(dependencies);
  const stationPlayer = createStationPlayer({ ...dependencies, stationDirectory });
  const queuePlayer = createQueuePlayer(dependencies);
  const queueSaver = createQueueSaver(dependencies);

  const getActivePlayer = () => (getState().station ? stationPlayer : queuePlayer);
  const isPaused = () => getState().status === 'paused';
  const isTrackActive = () => Boolean(getState().track) && !getState().station;

  const unloadSource = () => getActivePlayer().unloadSource();
  const sleepTimer = createSleepTimer({ audio, playbackStore, onExpire: unloadSource });

  const playQueueIndex = (index, queue) => {
    stationPlayer.detachSource();
    return queuePlayer.playIndex(index, queue);
  };

  const playTracks = async (trackIds, options = {}) => {
    if (trackIds.length > 0) {
      const queue = createQueue(trackIds, options);
      await playQueueIndex(queue.index, queue);
    }
  };

  const editQueue = (edit, ...parameters) =>
    setState(({ queue }) => ({ queue: edit(queue, ...parameters) }));

  /** Tracks that are queued while nothing is loaded start at once. */
  const enqueueTracks = async (insertTracks, trackIds) => {
    const { queue, station } = getState();
    if (queue.order.length === 0 && !station) {
      await playTracks(trackIds);
      return;
    }
    editQueue(insertTracks, trackIds);
    if (queue.order.length === 0) {
      await queuePlayer.cueCurrentTrack();
    }
  };

  const togglePlayback = () => {
    if (getState().station || getState().track) {
      return isPaused() ? getActivePlayer().resume() : getActivePlayer().pause();
    }
    return undefined;
  };

  const stopPlayback = () => {
    getActivePlayer().clearPlayback();
    sleepTimer.setDuration(null);
  };

  const mediaKeys = createMediaKeyHandler({
    togglePlayback,
    play: () => isPaused() && togglePlayback(),
    pause: () => !isPaused() && togglePlayback(),
    stop: stopPlayback,
    next: () => isTrackActive() && queuePlayer.skipToNext(),
    previous: () => isTrackActive() && queuePlayer.skipToPrevious(),
  });

  const unsubscribe = audio.subscribe((status) => {
    const wasPaused = isPaused();
    getActivePlayer().handleStatus(status);
    if (isPaused() !== wasPaused) {
      mediaKeys.reportSessionToggle();
    }
    sleepTimer.checkDeadline();
  });

  return {
    playbackStore,
    positionStore,
    stationDirectory,

    playTracks,
    playNext: (trackIds) => enqueueTracks(insertTracksNext, trackIds),
    addToQueue: (trackIds) => enqueueTracks(appendTracks, trackIds),
    playEntry: (entryId) => playQueueIndex(Math.max(0, getState().queue.order.indexOf(entryId))),
    moveEntry: (entryId, targetId) => editQueue(moveQueueEntry, entryId, targetId),
    /** The current entry stays, since it may have started while its menu was open. */
    removeEntry: (entryId) =>
      editQueue((queue) =>
        filterQueue(queue, (id) => id !== entryId || id === getCurrentEntryId(queue)),
      ),
    setShuffled: (isShuffled) => editQueue(setQueueShuffled, isShuffled),
    cycleRepeatMode: () =>
      setState(({ repeatMode }) => ({ repeatMode: NEXT_REPEAT_MODES[repeatMode] })),
    skipToNext: queuePlayer.skipToNext,
    skipToPrevious: queuePlayer.skipToPrevious,
    seek: queuePlayer.seek,

    playStation: (station) => {
      queuePlayer.detachSource();
      stationPlayer.playStation(station);
    },

    togglePlayback,
    stopPlayback,
    /** For films and games. It also ends the media session, which would answer their Play key. */
    pause: () => {
      mediaKeys.cancelToggle();
      unloadSource();
    },
    setSleepTimer: sleepTimer.setDuration,
    handleMediaKey: mediaKeys.handleKey,

    start: () =>
      trackTask(
        queueSaver.restoreQueue().then((isRestored) => isRestored && queuePlayer.cueCurrentTrack()),
      ),
    stop: async () => {
      unsubscribe();
      mediaKeys.cancelToggle();
      stationDirectory.stop();
      unloadSource();
      await waitForTasks();
    },
  };
};
