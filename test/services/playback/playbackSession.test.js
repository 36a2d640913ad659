import '../../../locales/initializeTranslations';

import { getItem } from '../../../database/mediaItemRepository';
import { savePosition } from '../../../database/playbackRepository';
import { listRecentlyAdded } from '../../../database/titleRepository';
import { createServices } from '../../../services/createServices';
import { createTestDevice } from '../../support/createTestDevice';
import { openPlayers, UNKNOWN_DURATION_SEC } from '../../support/native/videoModule';

const SAVED_SEC = 1800;

let device;
let services;
let itemId;
let session;
let player;
let closeSession;

/** Waits for the native player's events and for the writes that they queued. */
const getSavedPositionSec = async () => {
  await services.database.write([], async () => {});
  return (await getItem(services.database, itemId)).positionSec;
};

const finishLoading = async (media) => player.finishLoading(media);

beforeEach(async () => {
  device = await createTestDevice({ files: ['Film.2019.mkv'] });
  services = await createServices(device.adapters);
  const { database, playback, sources } = services;
  const source = await sources.addSource({
    kind: 'video',
    location: device.drive.location,
    label: 'USB',
  });
  await sources.scanSource(source.id);
  [{ id: itemId }] = await listRecentlyAdded(database);
  await savePosition(database, { itemId, positionSec: SAVED_SEC, durationSec: 6000 });

  const item = await getItem(database, itemId);
  session = playback.createSession({ item, startSec: SAVED_SEC, sidecarTracks: [] });
  closeSession = playback.openSession(session);
  [player] = openPlayers;
});

afterEach(async () => {
  if (!player.isReleased) {
    closeSession();
  }
  await services.stop();
  await device.dispose();
});

test('the native player gets a bounded buffer and sends time updates', () => {
  expect(player.bufferOptions).toEqual({ maxBufferBytes: 32 * 1024 * 1024 });
  expect(player.timeUpdateEventInterval).toBe(0.2);
});

test('the position is saved after each 10 seconds of play', async () => {
  await finishLoading();

  player.playTo(SAVED_SEC + 9);
  expect(await getSavedPositionSec()).toBe(SAVED_SEC);
  player.playTo(SAVED_SEC + 10);
  expect(await getSavedPositionSec()).toBe(SAVED_SEC + 10);
});

test.each([
  ['a pause', () => session.pause()],
  ['a pause by another part of the app', () => services.playback.pause()],
  ['a pause by a headset', async () => player.pause()],
  ['an exit', () => closeSession()],
  ['an error', () => player.fail('Source error')],
])('the position is saved on %s', async (_cause, interrupt) => {
  await finishLoading();
  player.playTo(SAVED_SEC + 3);

  await interrupt();

  expect(await getSavedPositionSec()).toBe(SAVED_SEC + 3);
});

test('leaving while the file loads keeps the position', async () => {
  player.emitTime(0);
  closeSession();
  expect(await getSavedPositionSec()).toBe(SAVED_SEC);
});

test('a time update from before the resume seek keeps the position', async () => {
  await finishLoading();
  player.emitTime(0);
  closeSession();
  expect(await getSavedPositionSec()).toBe(SAVED_SEC);
});

test('a time update after an error keeps the position', async () => {
  await finishLoading();
  player.playTo(SAVED_SEC);
  player.fail('Source error');
  player.emitTime(0);
  closeSession();
  expect(await getSavedPositionSec()).toBe(SAVED_SEC);
});

test('a file of unknown length plays, and keeps the position', async () => {
  await finishLoading({ durationSec: UNKNOWN_DURATION_SEC });
  player.playTo(20);

  expect(await getSavedPositionSec()).toBe(SAVED_SEC);
  expect(player.playing).toBe(true);
});

test('a file that ignores the seek shows its real position in the end', async () => {
  await finishLoading();
  for (let index = 0; index <= 10; index += 1) {
    player.emitTime(3);
  }
  expect(session.store.getState().positionSec).toBe(3);
});

test('buffering is not a pause', async () => {
  await finishLoading();
  player.setStatus('loading');
  expect(session.store.getState()).toMatchObject({ isBuffering: true, isPaused: false });
});

test('a film that is paused while it loads does not start', async () => {
  services.playback.pause();
  await finishLoading();
  expect(player.playWhenReady).toBe(false);
});

test('a seek past the end stops just before it', async () => {
  await finishLoading();
  session.seekBy(99_999);
  expect(player.positionSec).toBe(5999);
});

test('the media session cannot restart a film that has ended', async () => {
  await finishLoading();
  player.playToEnd();

  player.setStatus('readyToPlay');

  expect(player.playWhenReady).toBe(false);
});
