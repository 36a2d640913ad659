import '../support/native/installNativeModules';

import { createDeviceAudio } from '../../device/createDeviceAudio';
import { nativeAudio, resetAudioModule } from '../support/native/audioModule';

const TRACK = { uri: 'file:///music/one.mp3', metadata: { title: 'One' } };
const NEXT_TRACK = { uri: 'file:///music/two.mp3', metadata: { title: 'Two' } };

let audio;
let states;

const getPlayer = () => nativeAudio.players[0];

const sendStatuses = (...statuses) => {
  statuses.forEach((status) => getPlayer().queueStatus(status));
  getPlayer().deliverStatuses();
};

beforeEach(() => {
  resetAudioModule();
  audio = createDeviceAudio();
  states = [];
  audio.subscribe(({ state }) => states.push(state));
});

test('no player is created before something plays', () => {
  audio.pause();
  audio.unload();
  audio.setVolume(1);
  audio.createAlarm().stop();
  expect(nativeAudio.players).toEqual([]);
});

test('playback is set to continue in the background', () => {
  audio.load(TRACK);
  expect(nativeAudio.mode).toMatchObject({
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('a second track reuses the player and its media session', () => {
  audio.load(TRACK);
  audio.load(NEXT_TRACK);
  expect(nativeAudio.players).toEqual([
    expect.objectContaining({
      activationCount: 1,
      playWhenReady: true,
      lockScreenMetadata: expect.objectContaining({ title: 'Two' }),
    }),
  ]);
});

test('a track starts at the given position', () => {
  audio.load({ ...TRACK, positionSec: 42 });
  expect(getPlayer().status.currentTime).toBe(42);
});

test('a cover with a content: URI is left off the lock screen', () => {
  audio.load({ ...TRACK, metadata: { title: 'One', artworkUri: 'content://documents/cover' } });
  expect(getPlayer().lockScreenMetadata).toMatchObject({ title: 'One', artworkUrl: null });
});

test('a stream that is buffering is not reported as playing', () => {
  audio.load(TRACK);
  sendStatuses({ playing: true });
  expect(states).toEqual(['buffering', 'buffering']);
});

test.each([
  ['paused', { playbackState: 'ready', playing: false }],
  ['failed', { playbackState: 'idle', error: 'Source error' }],
  ['ended', { playbackState: 'ended', didJustFinish: true }],
])('the native status of a player that has %s is reported as such', (expectedState, status) => {
  audio.load(TRACK);
  sendStatuses(status);
  expect(states.at(-1)).toBe(expectedState);
});

test('the status that follows an error is not reported as a pause', () => {
  audio.load(TRACK);
  sendStatuses({ playbackState: 'idle', error: 'Source error' }, { playing: false });
  expect(states).toEqual(['buffering', 'failed']);
});

test('a queued status of the previous source is dropped', () => {
  audio.load(TRACK);
  sendStatuses();
  getPlayer().queueStatus({ playbackState: 'ended', didJustFinish: true });
  audio.load(NEXT_TRACK);
  sendStatuses();
  expect(states).toEqual(['buffering', 'buffering']);
});

test('unloading closes the source and removes the notification', () => {
  audio.load(TRACK);
  audio.unload();
  expect(getPlayer()).toMatchObject({ playWhenReady: false, lockScreenMetadata: null });
  expect(getPlayer().source.uri).not.toBe(TRACK.uri);
});

test('a source that follows looping silence does not loop', () => {
  audio.load(TRACK);
  audio.playSilence();
  expect(getPlayer().loop).toBe(true);
  audio.load(TRACK);
  expect(getPlayer().loop).toBe(false);
});

test('the alarm loops beside the music without a second lock-screen session', () => {
  audio.load(TRACK);
  audio.createAlarm().play();
  expect(nativeAudio.players).toMatchObject([
    { playWhenReady: true, activationCount: 1 },
    { playWhenReady: true, activationCount: 0, loop: true },
  ]);
});

test('stopping the alarm releases its player', () => {
  const alarm = audio.createAlarm();
  alarm.play();
  const alarmPlayer = getPlayer();
  alarm.stop();
  expect(alarmPlayer).toMatchObject({ playWhenReady: false, isReleased: true });
});
