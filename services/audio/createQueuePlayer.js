import i18next from 'i18next';

import { saveTrackDuration } from '../../database/trackRepository';
import { clamp } from '../../utils/clamp';
import { getImageUri } from '../../utils/getImageUri';
import { getUnreachableText } from '../../utils/getUnreachableText';
import { EMPTY_QUEUE, filterQueue, getCurrentTrackId } from '../../utils/playQueue';
import { findDeletedTrackIds, loadTracks } from '../music/loadTracks';
import { findSourceFailure } from '../sources/reachability';

// A missing drive fails every track, and a queue can hold 50,000.
const MAXIMUM_FAILURE_COUNT = 10;
// Later in a track, Previous returns to its start.
const RESTART_THRESHOLD_SEC = 3;

const createSource = (adapters, { asset, location, title, artist, album, cover }) => ({
  ...(asset ? { asset } : { uri: adapters.storage.getUri(location) }),
  metadata: {
    title,
    artist,
    album,
    artworkUri: typeof cover === 'string' ? getImageUri(adapters, cover) : null,
  },
});

/** Plays the queue in `playbackStore`. No timer lies between one track and the next. */
export const createQueuePlayer = ({
  adapters,
  database,
  playbackStore,
  positionStore,
  toastStore,
  trackTask,
}) => {
  const { audio } = adapters;
  const { getState, setState } = playbackStore;
  const { showToast } = toastStore.getState();
  let isLoaded = false;
  let latestRequestId = 0;
  // The queue indexes that failed since a track last ended or the listener last chose one.
  let failedIndexes = [];

  const isPlaying = () => getState().status === 'playing' && !getState().station;

  /** Leaves the audio adapter as it is, for a station to take over. */
  const detachSource = () => {
    isLoaded = false;
  };

  const unloadSource = () => {
    detachSource();
    if (!getState().station) {
      audio.unload();
      setState({ status: 'paused' });
    }
  };

  const clearPlayback = () => {
    latestRequestId += 1;
    unloadSource();
    positionStore.setState({ positionSec: 0 });
    setState({ queue: EMPTY_QUEUE, track: null });
  };

  const dropDeletedTracks = async (requestId) => {
    const deletedIds = await findDeletedTrackIds(database, getState().queue.trackIds);
    if (requestId !== latestRequestId) {
      return;
    }
    if (isPlaying()) {
      showToast(i18next.t('audio.tracksDeleted'));
    }
    const { trackIds } = getState().queue;
    const queue = filterQueue(getState().queue, (entryId) => !deletedIds.has(trackIds[entryId]));
    await selectIndex(queue.index, queue);
  };

  /** Reads the current track and, if the queue is playing, starts it at the stored position. */
  const loadCurrentTrack = async () => {
    detachSource();
    latestRequestId += 1;
    const requestId = latestRequestId;
    const [track] = await loadTracks(database, [getCurrentTrackId(getState().queue)]);
    if (requestId !== latestRequestId) {
      return;
    }
    if (!track) {
      await dropDeletedTracks(requestId);
      return;
    }
    positionStore.setState({ durationSec: track.durationSec ?? 0 });
    setState({ track });
    if (!isPlaying()) {
      unloadSource();
    } else if (track.isReachable) {
      const { positionSec } = positionStore.getState();
      audio.load({ ...createSource(adapters, track), positionSec });
      isLoaded = true;
    } else {
      await skipFailedTrack();
    }
  };

  /** An `index` past the end returns to the first track, which plays only with Repeat. */
  const selectIndex = async (index, queue = getState().queue) => {
    if (queue.order.length === 0) {
      clearPlayback();
      return;
    }
    const isPastEnd = index >= queue.order.length;
    if (isPastEnd && getState().repeatMode === 'off') {
      unloadSource();
    }
    positionStore.setState({ positionSec: 0 });
    setState({ queue: { ...queue, index: isPastEnd ? 0 : index } });
    await loadCurrentTrack();
  };

  const skipFailedTrack = async () => {
    const { queue, track } = getState();
    failedIndexes.push(queue.index);
    const isStopping = failedIndexes.length >= Math.min(queue.order.length, MAXIMUM_FAILURE_COUNT);
    if (!track.isReachable) {
      showToast(getUnreachableText(track));
    } else if (isStopping && failedIndexes.length > 1) {
      showToast(i18next.t('audio.queueFailed'));
    } else {
      showToast(i18next.t('audio.trackFailed', { title: track.title }));
    }
    if (isStopping) {
      unloadSource();
    }
    // Returning to the first failure lets Play carry on from there once the drive is back.
    await selectIndex(isStopping ? failedIndexes[0] : queue.index + 1);
  };

  /** A drive that was pulled pauses the queue at its position. Any other failure skips the track. */
  const handleFailure = async () => {
    detachSource();
    const requestId = latestRequestId;
    const { track } = getState();
    const context = { database, storage: adapters.storage };
    const sourceStatus = track.isOriginal ? null : await findSourceFailure(context, track.sourceId);
    if (requestId !== latestRequestId || getState().station) {
      return;
    }
    if (sourceStatus) {
      showToast(getUnreachableText({ ...track, sourceStatus }));
      unloadSource();
    } else {
      await skipFailedTrack();
    }
  };

  const playIndex = (index, queue) => {
    failedIndexes = [];
    setState({ status: 'playing' });
    return trackTask(selectIndex(index, queue));
  };

  const seek = (positionSec) => {
    const { durationSec } = positionStore.getState();
    const clampedSec = clamp(positionSec, 0, durationSec);
    positionStore.setState({ positionSec: clampedSec });
    if (isLoaded) {
      audio.seek(clampedSec);
    }
  };

  const recordProgress = ({ state, positionSec, durationSec }) => {
    const { track, status } = getState();
    positionStore.setState({ positionSec, durationSec: durationSec || (track.durationSec ?? 0) });
    if (state !== status) {
      setState({ status: state });
    }
    if (track.durationSec === null && durationSec > 0) {
      setState({ track: { ...track, durationSec } });
      trackTask(saveTrackDuration(database, track.id, durationSec));
    }
  };

  const handleStatus = (status) => {
    if (!isLoaded || status.state === 'buffering') {
      return;
    }
    const { queue, repeatMode } = getState();
    if (status.state === 'ended') {
      failedIndexes = [];
      trackTask(selectIndex(repeatMode === 'one' ? queue.index : queue.index + 1));
    } else if (status.state !== 'failed') {
      recordProgress(status);
    } else if (isPlaying()) {
      trackTask(handleFailure());
    } else {
      unloadSource();
    }
  };

  return {
    handleStatus,
    playIndex,
    seek,
    detachSource,
    unloadSource,
    clearPlayback,
    cueCurrentTrack: () =>
      getState().queue.order.length > 0 ? trackTask(loadCurrentTrack()) : undefined,
    resume: () => {
      failedIndexes = [];
      setState({ status: 'playing' });
      return isLoaded ? audio.play() : trackTask(loadCurrentTrack());
    },
    pause: () => {
      audio.pause();
      setState({ status: 'paused' });
    },
    skipToNext: () => playIndex(getState().queue.index + 1),
    skipToPrevious: () => {
      const { queue, repeatMode } = getState();
      const hasPrevious = queue.index > 0 || repeatMode === 'all';
      return hasPrevious && positionStore.getState().positionSec < RESTART_THRESHOLD_SEC
        ? playIndex((queue.index || queue.order.length) - 1)
        : seek(0);
    },
  };
};
