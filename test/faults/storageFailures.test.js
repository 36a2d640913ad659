import '../../locales/initializeTranslations';

import { listTitleItems } from '../../database/mediaItemRepository';
import { loadQueue } from '../../database/queueRepository';
import { listSources } from '../../database/sourceRepository';
import { listTitles } from '../../database/titleRepository';
import { listReachableTrackIds } from '../../database/trackRepository';
import { TEST_TMDB_API_KEY } from '../../dev/tmdbKeys';
import { createServices } from '../../services/createServices';
import { getErrorText } from '../../utils/getErrorText';
import { createTestDevice } from '../support/createTestDevice';
import { openPlayers } from '../support/native/videoModule';
import { ORIGINAL_TRACK_IDS } from '../support/setUpAudio';
import { createUnthrottledMedia } from './support/createUnthrottledMedia';
import { injectFullDisk } from './support/injectWriteFault';
import { scanDrive } from './support/scanDrive';

const DISK_FULL_TEXT = 'This device is out of storage. Free some space, then try again.';

let device;
let disk;
let services;
let media;

beforeEach(async () => {
  device = await createTestDevice({ files: ['Low Orbit (2010).mkv'] });
  disk = injectFullDisk(device.adapters);
  services = await createServices(device.adapters);
  media = createUnthrottledMedia(device.adapters, services);
});

afterEach(async () => {
  await media.stop();
  await services.stop();
  await device.dispose();
});

const getToastText = () => services.toastStore.getState().toast?.text;

const waitForToastText = () =>
  new Promise((resolve) => {
    services.toastStore.subscribe(({ toast }) => resolve(toast.text));
  });

const listFilms = () =>
  listTitles(services.database, { category: 'films' }, { offset: 0, limit: 10 });

const saveKey = () => media.keys.saveKey(TEST_TMDB_API_KEY).then(media.waitForMatching);

describe('on a full disk', () => {
  beforeEach(() => scanDrive(services, device.drive, 'video'));

  test('a background scan says so, and the next one finds the new file', async () => {
    await device.drive.writeFiles(['Glasswing (2020).mkv']);
    disk.isFull = true;
    await services.sources.scanAllSources();
    expect(getToastText()).toBe(DISK_FULL_TEXT);
    expect(await listFilms()).toHaveLength(1);

    disk.isFull = false;
    await services.sources.scanAllSources();
    expect(await listFilms()).toHaveLength(2);
  });

  test.each([
    ['text', false],
    ['images', true],
  ])('matching that cannot save %s says so, and finishes later', async (_, isDatabaseSpared) => {
    Object.assign(disk, { isFull: true, isDatabaseSpared });
    await saveKey();
    expect(getToastText()).toBe(DISK_FULL_TEXT);

    disk.isFull = false;
    await saveKey();
    expect(await listFilms()).toMatchObject([{ posterPath: expect.any(String) }]);
  });

  test('a film says so and plays on, and a later position is saved', async () => {
    const [{ id }] = await listFilms();
    const [item] = await listTitleItems(services.database, id);
    const session = services.playback.createSession({ item, startSec: 0, sidecarTracks: [] });
    const closeSession = services.playback.openSession(session);
    const player = openPlayers.at(-1);
    player.finishLoading();

    disk.isFull = true;
    player.playTo(600);
    expect(await waitForToastText()).toBe(DISK_FULL_TEXT);
    expect(player.playing).toBe(true);

    disk.isFull = false;
    player.playTo(700);
    closeSession();
    await services.database.write([], async () => {});
    expect(await listTitleItems(services.database, id)).toMatchObject([{ positionSec: 700 }]);
  });

  test('a queue that could not be saved is saved once there is space', async () => {
    disk.isFull = true;
    const toastText = waitForToastText();
    await services.audio.playTracks(ORIGINAL_TRACK_IDS);
    expect(await toastText).toBe(DISK_FULL_TEXT);

    disk.isFull = false;
    device.adapters.audio.advance(30);
    await services.database.write([], async () => {});
    expect(await loadQueue(services.database)).toMatchObject({
      queue: { trackIds: ORIGINAL_TRACK_IDS },
      positionSec: 30,
    });
  });
});

describe('during a track', () => {
  const failTrackAt = async (positionSec, breakStorage) => {
    const { audio } = device.adapters;
    await device.drive.writeFiles({ 'Shore/01 Driftwood.mp3': 4096, 'Shore/02 Ebb.mp3': 4096 });
    await scanDrive(services, device.drive, 'music');
    await services.audio.playTracks(await listReachableTrackIds(services.database));
    audio.advance(positionSec);
    await breakStorage();
    const toastText = waitForToastText();
    audio.report('failed');
    return toastText;
  };

  test('a pulled drive is named', async () => {
    expect(await failTrackAt(42, device.drive.unmount)).toBe(
      'Connect the drive that holds “USB” to play this.',
    );
  });

  test('Play continues the same track where its drive was pulled', async () => {
    await failTrackAt(42, device.drive.unmount);

    await device.drive.mount();
    await services.audio.togglePlayback();

    expect(device.adapters.audio.player).toMatchObject({
      source: { metadata: { title: 'Driftwood' } },
      positionSec: 42,
    });
  });

  test('a revoked permission is named', async () => {
    const revokeAccess = () =>
      Object.assign(device.adapters.storage, {
        hasAccess: async () => false,
        getFileInfo: async () => null,
      });
    expect(await failTrackAt(42, revokeAccess)).toMatch(/^Snug is no longer allowed to read “USB”/);
  });
});

test('a permission that is revoked during a scan hides nothing, and is named', async () => {
  const { storage } = device.adapters;
  await device.drive.writeFiles(['Films/Glasswing (2020).mkv']);
  await scanDrive(services, device.drive, 'video');
  const { listDirectory } = storage;
  storage.listDirectory = (location) => {
    Object.assign(storage, { hasAccess: async () => false, listDirectory: async () => [] });
    return listDirectory(location);
  };

  await services.sources.scanAllSources();

  expect(await listSources(services.database)).toMatchObject([{ status: 'accessNeeded' }]);
  expect(await listFilms()).toHaveLength(2);
});

describe('when the secure store can no longer decrypt the key', () => {
  beforeEach(async () => {
    await scanDrive(services, device.drive, 'video');
    await saveKey();
    device.adapters.secureStore.getItem = async () => null;
  });

  test.each([
    ['a search', () => media.searchTitles('Glasswing')],
    ['Fix Match', () => media.setMatch('any', { type: 'film', id: 1 })],
    ['testing the key', () => media.keys.testSavedKey()],
  ])('%s asks for the key again', async (_, runAction) => {
    expect(await runAction().catch(getErrorText)).toMatch(/couldn’t read your TMDB key/);
  });

  test('matched titles keep their text and posters', async () => {
    await media.start().then(media.waitForMatching);
    expect(await listFilms()).toMatchObject([
      { matchStatus: 'matched', posterPath: expect.any(String) },
    ]);
  });
});
