const { NativeModule, SharedObject } = globalThis.expo;

// C.TIME_UNSET in seconds.
export const UNKNOWN_DURATION_SEC = -9.223372e15;

/** Every player that has been created and not released, oldest first. */
export const openPlayers = [];

/**
 * VideoPlayer.kt of expo-video, with Media3's order of events. The methods from `finishLoading` on
 * are for tests, and stand for what the file and the system do.
 */
class VideoPlayer extends SharedObject {
  status = 'loading';
  playing = false;
  playWhenReady = false;
  positionSec = 0;
  duration = 0;
  timeUpdateEventInterval = 0;
  availableVideoTracks = [];
  availableAudioTracks = [];
  availableSubtitleTracks = [];
  audioTrack = null;
  subtitleTrack = null;
  isReleased = false;

  constructor(source, _useSynchronousReplace, builderOptions) {
    super();
    Object.assign(this, { source, builderOptions });
    openPlayers.push(this);
  }

  set currentTime(positionSec) {
    this.assertNotReleased();
    this.positionSec = positionSec;
    // The seek runs on the main thread, after the call has returned.
    queueMicrotask(() => {
      this.setStatus('loading');
      this.setStatus('readyToPlay');
    });
  }

  play() {
    this.setPlayWhenReady(true);
  }

  pause() {
    this.setPlayWhenReady(false);
  }

  release() {
    this.isReleased = true;
    openPlayers.splice(openPlayers.indexOf(this), 1);
  }

  assertNotReleased() {
    if (this.isReleased) {
      throw new Error('Cannot use shared object that was already released');
    }
  }

  setPlayWhenReady(playWhenReady) {
    this.assertNotReleased();
    this.playWhenReady = playWhenReady;
    queueMicrotask(() => this.updatePlaying());
  }

  updatePlaying() {
    const isPlaying = this.playWhenReady && this.status === 'readyToPlay';
    if (isPlaying !== this.playing) {
      this.playing = isPlaying;
      this.emit('playingChange', { isPlaying, oldIsPlaying: !isPlaying });
    }
  }

  setStatus(status, error) {
    const oldStatus = this.status;
    this.status = status;
    if (status !== oldStatus) {
      this.emit('statusChange', { status, oldStatus, error });
    }
    this.updatePlaying();
  }

  finishLoading({
    durationSec = 6000,
    audioTracks = [],
    subtitleTracks = [],
    videoTracks = [{ id: '1', isSupported: true }],
  } = {}) {
    this.duration = durationSec;
    this.availableVideoTracks = videoTracks;
    this.availableAudioTracks = audioTracks;
    this.availableSubtitleTracks = subtitleTracks;
    this.setStatus('readyToPlay');
  }

  /** Sends a time update without moving, as one that was queued before a seek arrives. */
  emitTime(currentTime) {
    if (this.timeUpdateEventInterval > 0) {
      this.emit('timeUpdate', { currentTime });
    }
  }

  playTo(positionSec) {
    this.emitTime(this.positionSec);
    this.positionSec = positionSec;
    this.emitTime(positionSec);
  }

  playToEnd() {
    this.playTo(this.duration);
    this.emit('playToEnd');
    this.setStatus('idle');
  }

  fail(reason) {
    this.duration = 0;
    this.setStatus('error', { message: `A playback exception has occurred: ${reason}` });
  }
}

/** Makes `require('expo-video')` load the library's own JavaScript over the fake. */
export const installVideoModule = () => {
  const videoModule = Object.assign(new NativeModule(), { VideoPlayer });
  const expoModulesCore = jest.requireMock('expo-modules-core');
  const requireOtherModule = expoModulesCore.requireNativeModule;
  expoModulesCore.requireNativeModule = (name) =>
    name === 'ExpoVideo' ? videoModule : requireOtherModule(name);
};
