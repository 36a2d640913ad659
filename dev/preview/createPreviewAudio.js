import { Asset } from 'expo-asset';

const SILENCE = require('../../assets/sounds/silence.mp3');
const ALARM = require('../../assets/sounds/timer-alarm.mp3');

const getAssetUri = (asset) => Asset.fromModule(asset).uri;

// A source that fails also fires an error event, and an interrupted play is not a failure.
const playElement = (element) => element.play().catch(() => {});

const createAlarm = () => {
  const element = new Audio();
  return {
    play: () => {
      Object.assign(element, { src: getAssetUri(ALARM), loop: true });
      playElement(element);
    },
    stop: () => element.pause(),
  };
};

/**
 * The `audio` adapter on an audio element. expo-audio's web player reports no buffering, and
 * leaves the rejection of a failed stream unhandled.
 */
export const createPreviewAudio = () => {
  const listeners = new Set();
  const element = new Audio();

  const reportState = (state) => {
    const durationSec = Number.isFinite(element.duration) ? element.duration : 0;
    const event = { state, positionSec: element.currentTime, durationSec };
    listeners.forEach((listener) => listener(event));
  };

  const reportProgress = () => {
    if (element.readyState >= HTMLMediaElement.HAVE_FUTURE_DATA && !element.ended) {
      reportState(element.paused ? 'paused' : 'playing');
    }
  };

  ['playing', 'pause', 'timeupdate'].forEach((type) =>
    element.addEventListener(type, reportProgress),
  );
  element.addEventListener('waiting', () => reportState('buffering'));
  element.addEventListener('ended', () => reportState('ended'));
  element.addEventListener('error', () => reportState('failed'));

  const playSource = (properties) => {
    Object.assign(element, properties);
    playElement(element);
  };

  return {
    load: ({ uri, asset, positionSec = 0 }) =>
      playSource({ src: uri ?? getAssetUri(asset), loop: false, currentTime: positionSec }),
    playSilence: () => playSource({ src: getAssetUri(SILENCE), loop: true }),
    unload: () => {
      element.removeAttribute('src');
      element.load();
    },
    play: () => playElement(element),
    pause: () => element.pause(),
    seek: (positionSec) => {
      element.currentTime = positionSec;
    },
    setVolume: (volume) => {
      element.volume = volume;
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    createAlarm,
  };
};
