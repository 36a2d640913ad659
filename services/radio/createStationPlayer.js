import i18next from 'i18next';

import { hasUnsupportedFormat, isWebUrl } from '../../utils/streamUrls';

export const CONNECT_TIMEOUT_MS = 10_000;
// A minute in all, which outlasts a tunnel or a router's restart.
const RECONNECT_DELAYS_MS = [1000, 2000, 4000, 8000, 15_000, 30_000];
// A stream that drops sooner than this after a reconnection keeps using up its attempts.
const STABLE_DURATION_MS = 30_000;

/**
 * Plays the station in `playbackStore`. JavaScript timers stop on a locked phone, so between two
 * attempts the player loops silence, and each of its statuses is compared with a stored deadline.
 */
export const createStationPlayer = ({
  adapters: { audio },
  playbackStore,
  toastStore,
  stationDirectory,
  trackTask,
}) => {
  const { getState, setState } = playbackStore;
  // One run of a station, from Play until it is unloaded. Its `phase` is 'buffering', 'playing',
  // 'paused', 'refreshing' (a favourite's address is being looked up) or 'waiting' (to reconnect).
  let session = null;
  let connectTimeout = null;

  const clearDeadline = () => {
    clearTimeout(connectTimeout);
    if (session) {
      session.deadlineMs = Infinity;
    }
  };

  const endSession = () => {
    clearDeadline();
    session = null;
  };

  const unloadSource = () => {
    endSession();
    audio.unload();
    setState({ status: 'paused' });
  };

  const clearPlayback = () => {
    unloadSource();
    setState({ station: null });
  };

  const reportUnavailable = () => {
    const isFormatCause = !session.hasPlayed && hasUnsupportedFormat(getState().station);
    clearPlayback();
    toastStore
      .getState()
      .showToast(
        isFormatCause ? i18next.t('radio.unsupportedFormat') : i18next.t('radio.unavailable'),
      );
  };

  const waitToReconnect = () => {
    if (session.phase === 'playing' && Date.now() - session.playingSinceMs >= STABLE_DURATION_MS) {
      session.reconnectCount = 0;
    }
    if (session.reconnectCount === RECONNECT_DELAYS_MS.length) {
      reportUnavailable();
      return;
    }
    clearDeadline();
    session.phase = 'waiting';
    session.deadlineMs = Date.now() + RECONNECT_DELAYS_MS[session.reconnectCount];
    session.reconnectCount += 1;
    setState({ status: 'reconnecting' });
    audio.playSilence();
  };

  const handleTimeout = () => {
    if (session.hasPlayed) {
      waitToReconnect();
      return;
    }
    if (!session.isRefreshed) {
      // Too late for this attempt, but the next one gets the new address.
      trackTask(stationDirectory.refreshFavourite(getState().station));
    }
    reportUnavailable();
  };

  const startDeadline = () => {
    clearDeadline();
    session.deadlineMs = Date.now() + CONNECT_TIMEOUT_MS;
    connectTimeout = setTimeout(handleTimeout, CONNECT_TIMEOUT_MS);
  };

  const connectStream = () => {
    const { name, streamUrl } = getState().station;
    if (isWebUrl(streamUrl)) {
      session.phase = 'buffering';
      audio.load({ uri: streamUrl, metadata: { title: name, artist: i18next.t('radio.live') } });
    } else {
      reportUnavailable();
    }
  };

  /** The first deadline keeps running, so the listener waits no longer than for any station. */
  const retryWithNewAddress = async () => {
    const refreshingSession = Object.assign(session, { phase: 'refreshing', isRefreshed: true });
    const station = await stationDirectory.refreshFavourite(getState().station);
    if (session !== refreshingSession) {
      return;
    }
    if (station) {
      setState({ station });
      connectStream();
    } else {
      reportUnavailable();
    }
  };

  const handleFailure = () => {
    if (session.phase === 'paused') {
      unloadSource();
    } else if (session.hasPlayed) {
      waitToReconnect();
    } else if (session.isRefreshed) {
      reportUnavailable();
    } else {
      trackTask(retryWithNewAddress());
    }
  };

  const handleBuffering = () => {
    if (session.phase === 'playing' && session.deadlineMs === Infinity) {
      startDeadline();
    } else if (Date.now() >= session.deadlineMs) {
      handleTimeout();
    }
  };

  const handlePlaying = () => {
    clearDeadline();
    if (session.phase !== 'playing') {
      Object.assign(session, { phase: 'playing', hasPlayed: true, playingSinceMs: Date.now() });
      setState({ status: 'playing' });
    }
  };

  const handlePaused = () => {
    clearDeadline();
    session.phase = 'paused';
    setState({ status: 'paused' });
  };

  const handleWaitingStatus = (state) => {
    if (state === 'paused') {
      unloadSource();
    } else if (Date.now() >= session.deadlineMs) {
      startDeadline();
      connectStream();
    }
  };

  const handlersByState = {
    buffering: handleBuffering,
    playing: handlePlaying,
    paused: handlePaused,
    ended: handleFailure,
    failed: handleFailure,
  };

  const playStation = (station) => {
    endSession();
    session = { hasPlayed: false, isRefreshed: false, reconnectCount: 0 };
    setState({ station, status: 'connecting' });
    startDeadline();
    connectStream();
  };

  return {
    playStation,
    unloadSource,
    clearPlayback,
    handleStatus: ({ state }) => {
      if (session?.phase === 'waiting') {
        handleWaitingStatus(state);
      } else if (session && session.phase !== 'refreshing') {
        handlersByState[state]();
      }
    },
    /** Connects again, since what the player had buffered is no longer live. */
    resume: () => playStation(getState().station),
    /** A playing station keeps its notification, from which it can be resumed. */
    pause: () => {
      if (session?.phase === 'playing') {
        audio.pause();
        handlePaused();
      } else {
        unloadSource();
      }
    },
    /** Leaves the audio adapter as it is, for the queue to take over. */
    detachSource: () => {
      endSession();
      setState({ station: null });
    },
  };
};
