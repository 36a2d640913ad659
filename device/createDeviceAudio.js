import { USER_AGENT } from '../utils/userAgent';

const SILENCE = require('../assets/sounds/silence.mp3');
const ALARM = require('../assets/sounds/timer-alarm.mp3');

const STATUS_INTERVAL_MS = 500;
const AUDIO_MODE = {
  shouldPlayInBackground: true,
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
};
// The options are read once for a session that serves tracks too. A stream cannot seek either way.
const LOCK_SCREEN_OPTIONS = { isLiveStream: false };

const createPlayer = (source) => {
  const { createAudioPlayer, setAudioModeAsync } = require('expo-audio');
  setAudioModeAsync(AUDIO_MODE).catch(console.warn);
  return createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
};

/** Returns null for the statuses that follow an error or the end, which add nothing. */
const getPlayerState = ({ error, didJustFinish, playbackState, playing }) => {
  if (error) {
    return 'failed';
  }
  if (didJustFinish) {
    return 'ended';
  }
  if (playbackState === 'ready') {
    return playing ? 'playing' : 'paused';
  }
  return playbackState === 'buffering' ? 'buffering' : null;
};

const toLockScreenMetadata = ({ title, artist, album, artworkUri }) => ({
  title,
  artist,
  albumTitle: album,
  // The native field is a java.net.URL, which throws for a content: URI.
  artworkUrl: artworkUri?.startsWith('file:') ? artworkUri : null,
});

/** The alarm has its own player, which must never be activated for the lock screen. */
const createAlarm = () => {
  let player = null;
  return {
    play: () => {
      player ??= createPlayer(ALARM);
      player.loop = true;
      player.play();
    },
    stop: () => {
      player?.pause();
      player?.remove();
      player?.release();
      player = null;
    },
  };
};

/** The `audio` adapter. See docs/audio.md. */
export const createDeviceAudio = () => {
  const listeners = new Set();
  let player = null;
  let isActive = false;
  let isReplacing = false;

  const reportStatus = (status) => {
    const state = getPlayerState(status);
    // Statuses of the previous source can still be queued. A new source always begins by buffering.
    isReplacing &&= state !== 'buffering';
    if (isActive && !isReplacing && state) {
      const event = { state, positionSec: status.currentTime, durationSec: status.duration };
      listeners.forEach((listener) => listener(event));
    }
  };

  const replaceSource = (source, isLooping) => {
    if (!player) {
      player = createPlayer(null);
      player.addListener('playbackStatusUpdate', reportStatus);
    }
    isReplacing = true;
    player.loop = isLooping;
    player.replace(source);
  };

  const seek = (positionSec) => {
    player.seekTo(positionSec).catch(console.warn);
  };

  return {
    load: ({ uri, asset, positionSec = 0, metadata }) => {
      replaceSource(asset ?? { uri, headers: { 'User-Agent': USER_AGENT } }, false);
      if (positionSec > 0) {
        seek(positionSec);
      }
      player.play();
      // Each activation builds a media session with the same id, and two at once crash the process.
      if (isActive) {
        player.updateLockScreenMetadata(toLockScreenMetadata(metadata));
      } else {
        player.setActiveForLockScreen(true, toLockScreenMetadata(metadata), LOCK_SCREEN_OPTIONS);
      }
      isActive = true;
    },
    playSilence: () => {
      replaceSource(SILENCE, true);
      player.play();
    },
    unload: () => {
      if (isActive) {
        isActive = false;
        player.pause();
        // The player has no stop, so only another source closes the file or the connection.
        replaceSource(SILENCE, false);
        player.setActiveForLockScreen(false);
      }
    },
    play: () => player.play(),
    pause: () => player?.pause(),
    seek,
    setVolume: (volume) => {
      if (player) {
        player.volume = volume;
      }
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    createAlarm,
  };
};
