const INITIAL_STATUS = { playbackState: 'idle', playing: false, currentTime: 0, duration: 0 };

/** What the module has been told since `resetAudioModule`. */
export const nativeAudio = { players: [], mode: null };

export const resetAudioModule = () => Object.assign(nativeAudio, { players: [], mode: null });

/** Metadata's `artworkUrl` is a java.net.URL, which knows only a few protocols. */
const convertMetadata = (metadata) => {
  if (metadata?.artworkUrl && !/^(file|https?):/.test(metadata.artworkUrl)) {
    throw new Error(`java.net.MalformedURLException: ${metadata.artworkUrl}`);
  }
  return metadata;
};

/** AudioPlayer.kt. Statuses wait in a queue, as on their way to the JavaScript thread. */
class AudioPlayer extends globalThis.expo.EventEmitter {
  status = INITIAL_STATUS;
  queuedStatuses = [];
  playWhenReady = false;
  lockScreenMetadata = null;
  activationCount = 0;

  constructor(source) {
    super();
    this.source = source;
    nativeAudio.players.push(this);
  }

  /** `error` and `didJustFinish` appear in one status only. */
  queueStatus({ error = null, didJustFinish = false, ...changes }) {
    this.status = { ...this.status, ...changes };
    this.queuedStatuses.push({ ...this.status, error, didJustFinish });
  }

  deliverStatuses() {
    this.queuedStatuses.splice(0).forEach((status) => this.emit('playbackStatusUpdate', status));
  }

  replace(source) {
    if (!source) {
      throw new Error('AudioPlayer.replace: source must not be null');
    }
    this.source = source;
    this.queueStatus({ playbackState: 'buffering', currentTime: 0, duration: 0 });
  }

  play() {
    this.playWhenReady = true;
  }

  pause() {
    this.playWhenReady = false;
  }

  async seekTo(positionSec) {
    this.queueStatus({ currentTime: positionSec });
  }

  setActiveForLockScreen(isActive, metadata) {
    this.activationCount += Number(isActive);
    this.lockScreenMetadata = isActive ? convertMetadata(metadata) : null;
  }

  updateLockScreenMetadata(metadata) {
    this.lockScreenMetadata &&= convertMetadata(metadata);
  }

  remove() {
    nativeAudio.players = nativeAudio.players.filter((player) => player !== this);
  }

  release() {
    this.isReleased = true;
  }
}

/** AudioModule.kt of expo-audio. */
export const audioModule = {
  AudioPlayer,
  AudioRecorder: class {},
  setAudioModeAsync: async (mode) => {
    nativeAudio.mode = mode;
  },
};
