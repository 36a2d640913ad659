import i18next from 'i18next';
import { createStore } from 'zustand';

import { savePosition, setWatched } from '../../database/playbackRepository';
import { clamp } from '../../utils/clamp';
import { createTrackSelector } from './createTrackSelector';
import { diagnoseFailure } from './diagnoseFailure';

// Pulling a drive can kill the process, and then only the last of these saves remains.
const SAVE_INTERVAL_SEC = 10;
// A seek stops short of the end, so that one press too many does not close the film.
const END_MARGIN_SEC = 1;
// After a seek, a time update further than this from its target was sent before the seek.
const SEEK_TOLERANCE_SEC = 2;
// A file without an index cannot seek. After about two seconds its real position counts again.
const MAXIMUM_STALE_UPDATE_COUNT = 10;
// Android's media session acts on Play/Pause at key-down, or after its 300 ms double-tap timeout.
const MEDIA_SESSION_TIMEOUT_MS = 400;
const MEDIA_KEY_PRESS_MS = 1000;

const INITIAL_STATE = {
  // 'loading', then 'ready', then 'ended', 'failed', or 'stopped' by the media session.
  status: 'loading',
  player: null,
  failure: null,
  isPaused: false,
  isBuffering: false,
  durationSec: 0,
  // Where a held key will seek to when it is released.
  seekPreviewSec: null,
  audioTracks: [],
  audioTrack: null,
  subtitleTracks: [],
  subtitleTrack: null,
  cues: [],
  subtitleDelayMs: 0,
};

/** One attempt to play `item` from `startSec`. Nothing happens until `open`. See docs/player.md. */
export const createPlaybackSession = (dependencies, options) => {
  const { item, startSec, sidecarTracks, isDefaultAudioKept } = options;
  const { adapters, database, toastStore } = dependencies;
  const { showError, showToast } = toastStore.getState();
  const store = createStore(() => ({ ...INITIAL_STATE, positionSec: startSec }));
  const { getState, setState } = store;
  const { applyPreferences, ...trackActions } = createTrackSelector(dependencies, store);
  let savedSec = startSec;
  let pendingSeek = null;
  let externalToggleAtMs = -Infinity;
  let mediaKeyTimeout = null;

  const isReady = () => getState().status === 'ready';

  const saveProgress = () => {
    const { positionSec, durationSec } = getState();
    if (isReady()) {
      savedSec = positionSec;
      savePosition(database, { itemId: item.id, positionSec, durationSec }).catch(showError);
    }
  };

  const clampPosition = (positionSec) => {
    const { durationSec } = getState();
    return clamp(positionSec, 0, durationSec > 0 ? Math.max(0, durationSec - END_MARGIN_SEC) : 0);
  };

  const seekTo = (targetSec) => {
    if (isReady() && getState().durationSec > 0) {
      const positionSec = clampPosition(targetSec);
      pendingSeek = { positionSec, staleUpdateCount: 0 };
      setState({ positionSec, seekPreviewSec: null });
      getState().player.seekTo(positionSec);
    }
  };

  const play = () => {
    setState({ isPaused: false });
    if (isReady()) {
      getState().player.play();
    }
  };

  const pause = () => {
    setState({ isPaused: true });
    if (isReady()) {
      getState().player.pause();
      saveProgress();
    }
  };

  const togglePause = () => (getState().isPaused ? play() : pause());

  const startPlayback = (media) => {
    setState({ status: 'ready', durationSec: media.durationSec });
    // A file that was replaced by a shorter one starts again.
    if (startSec > 0 && startSec < media.durationSec) {
      seekTo(startSec);
    } else {
      setState({ positionSec: 0 });
    }
    applyPreferences(media, { sidecarTracks, isDefaultAudioKept });
    if (!media.isPictureSupported) {
      showToast(i18next.t('player.pictureUnsupported'));
    }
    if (!getState().isPaused) {
      play();
    }
  };

  const isStaleUpdate = (positionSec) => {
    if (!pendingSeek || Math.abs(positionSec - pendingSeek.positionSec) <= SEEK_TOLERANCE_SEC) {
      return false;
    }
    if (!getState().isBuffering) {
      pendingSeek.staleUpdateCount += 1;
    }
    return pendingSeek.staleUpdateCount <= MAXIMUM_STALE_UPDATE_COUNT;
  };

  const listener = {
    onBuffering: () => setState({ isBuffering: true }),

    onReady: (media) => {
      setState({ isBuffering: false });
      if (getState().status === 'loading') {
        startPlayback(media);
      }
    },

    // A headset, a call or the media session can pause and resume too.
    onPlayingChange: (isPlaying) => {
      const { isPaused, isBuffering, player } = getState();
      if (isPlaying && !isReady()) {
        // The media session answers Play by restarting a file that has ended or failed.
        player.pause();
      } else if (isReady() && !isBuffering && isPlaying === isPaused) {
        externalToggleAtMs = Date.now();
        setState({ isPaused: !isPlaying });
        saveProgress();
      }
    },

    onTimeUpdate: (positionSec) => {
      if (isReady() && !isStaleUpdate(positionSec)) {
        pendingSeek = null;
        setState({ positionSec });
        if (Math.abs(positionSec - savedSec) >= SAVE_INTERVAL_SEC) {
          saveProgress();
        }
      }
    },

    onEnd: () => {
      if (isReady()) {
        setWatched(database, [item.id], true).catch(showError);
        setState({ status: 'ended', isPaused: false });
      }
    },

    onStop: () => {
      if (isReady()) {
        saveProgress();
        setState({ status: 'stopped' });
      }
    },

    onError: (error) => {
      saveProgress();
      setState({ status: 'failed' });
      diagnoseFailure({ database, storage: adapters.storage }, item, error).then(
        (failure) => setState({ failure }),
        () => setState({ failure: 'damaged' }),
      );
    },
  };

  return {
    ...trackActions,
    store,
    play,
    pause,
    togglePause,
    seekTo,
    seekBy: (offsetSec) => seekTo(getState().positionSec + offsetSec),

    open: () => {
      const uri = adapters.storage.getUri(item.location);
      setState({ player: adapters.video.createPlayer(uri, listener) });
    },

    close: () => {
      clearTimeout(mediaKeyTimeout);
      saveProgress();
      setState({ status: 'stopped', subtitleTrack: null });
      getState().player.release();
    },

    /** Toggles for the Play/Pause key, unless the media session does so for the same press. */
    handlePlayPauseKey: () => {
      const earliestKeyDownMs = Date.now() - MEDIA_KEY_PRESS_MS;
      clearTimeout(mediaKeyTimeout);
      mediaKeyTimeout = setTimeout(() => {
        if (externalToggleAtMs < earliestKeyDownMs) {
          togglePause();
        }
      }, MEDIA_SESSION_TIMEOUT_MS);
    },

    moveSeekPreview: (offsetSec) =>
      setState(({ seekPreviewSec, positionSec }) => ({
        seekPreviewSec: clampPosition((seekPreviewSec ?? positionSec) + offsetSec),
      })),

    commitSeekPreview: () => {
      const { seekPreviewSec } = getState();
      if (seekPreviewSec !== null) {
        setState({ seekPreviewSec: null });
        seekTo(seekPreviewSec);
      }
    },

    adjustSubtitleDelay: (offsetMs) =>
      setState(({ subtitleDelayMs }) => ({ subtitleDelayMs: subtitleDelayMs + offsetMs })),

    openInOtherPlayer: () => {
      pause();
      adapters.storage.openInOtherApp(item.location, 'video/*').catch(showError);
    },
  };
};
