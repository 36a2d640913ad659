import '../support/native/installNativeModules';
import '../../locales/initializeTranslations';

import * as fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import i18next from 'i18next';

import { getGameLaunch } from '../../database/gameLaunchRepository';
import { listGames } from '../../database/gameRepository';
import { listTitleItems } from '../../database/mediaItemRepository';
import { listTitles } from '../../database/titleRepository';
import { listReachableTrackIds } from '../../database/trackRepository';
import { createNodeDatabase } from '../../dev/standIns/createNodeDatabase';
import { createDeviceAppFiles } from '../../device/createDeviceAppFiles';
import { createDeviceStorage } from '../../device/createDeviceStorage';
import { createServices } from '../../services/createServices';
import { findBatterySave, writeBatterySave } from '../../services/games/saves/batterySaves';
import { prepareGameFiles } from '../../services/games/session/prepareGameFiles';
import { getImageUri } from '../../utils/getImageUri';
import { createTestDevice } from '../support/createTestDevice';
import { fakeDevice, getHostPath, writeDeviceFile } from '../support/native/fakeDevice';
import { buildSnesRom } from '../support/roms';
import { scanDrive } from './support/scanDrive';

const DRIVE = { location: '/storage/1A2B-3C4D' };
const ALL_ROWS = { offset: 0, limit: 100 };
const EXTENSION_LENGTH = '.mkv'.length;

// Each is the name of a directory and of the file in it, with a word that its title must keep.
const NAMES = [
  ['Salt [Harbour] (Blue) {Moon}', 'Salt'],
  ['Salt #1', '#1'],
  ['100% Salt %20 %zz', '100%'],
  ['Salt? a=b&c', 'Salt?'],
  [`Salt's "Harbour"`, `Salt's "Harbour"`],
  ['Salt 🎬👩‍🍳', '🎬👩‍🍳'],
  ['Ame\u0301lie', 'Am\u00e9lie'],
  [`${'é'.repeat((254 - EXTENSION_LENGTH) / 2)}x`, 'éééx'],
  ['Salt {{x}} $t(common.back) $&', 'Salt'],
  ['constructor', 'onstructor'],
  ['__proto__', 'proto'],
];

let device;
let adapters;
let services;

beforeAll(async () => {
  device = await createTestDevice();
});

afterAll(() => device.dispose());

beforeEach(async () => {
  fakeDevice.hasAllFilesAccess = true;
  adapters = {
    ...device.adapters,
    database: createNodeDatabase(':memory:'),
    storage: createDeviceStorage(),
    appFiles: createDeviceAppFiles(),
  };
  services = await createServices(adapters);
});

afterEach(() => services.stop());

/** Reads `uri` as Android does: characters that `java.net.URI` refuses make it fail. */
const readUri = (uri) => {
  expect(uri).toMatch(/^file:\/\/[\w/%.~!*'()-]+$/);
  return fs.readFileSync(getHostPath(fileURLToPath(uri)));
};

describe.each(NAMES)('the name %s', (name, titleWord) => {
  const writeFile = (extension, content) =>
    writeDeviceFile(`${DRIVE.location}/${name}/${name}.${extension}`, content);

  test('gives a film whose video and poster open', async () => {
    writeFile('mkv', 'video');
    writeFile('jpg', 'poster');
    await scanDrive(services, DRIVE, 'video');

    const [title] = await listTitles(services.database, { category: 'films' }, ALL_ROWS);
    const [item] = await listTitleItems(services.database, title.id);

    expect(title.title).toContain(titleWord);
    expect(String(readUri(adapters.storage.getUri(item.location)))).toBe('video');
    expect(String(readUri(getImageUri(adapters, title.posterPath)))).toBe('poster');
  });

  test('gives a track that plays', async () => {
    writeFile('mp3', 'audio');
    await scanDrive(services, DRIVE, 'music');

    await services.audio.playTracks(await listReachableTrackIds(services.database));

    const { uri, metadata } = adapters.audio.player.source;
    expect(metadata.title).toContain(titleWord);
    expect(String(readUri(uri))).toBe('audio');
  });

  test('gives a game that loads and saves', async () => {
    const { database } = services;
    const saveStorage = { database, appFiles: adapters.appFiles };
    const rom = Buffer.from(buildSnesRom());
    writeFile('sfc', rom);
    await scanDrive(services, DRIVE, 'games');

    const [game] = await listGames(database, 'snes', ALL_ROWS);
    const [file] = await prepareGameFiles(adapters, (await getGameLaunch(database, game.id)).files);
    await writeBatterySave(saveStorage, game.id, Uint8Array.from(Buffer.from('save')));

    const { filePath } = await findBatterySave(saveStorage, game.id);
    expect(game.title).toContain(titleWord);
    expect(readUri(file.uri).equals(rom)).toBe(true);
    expect(String(readUri(adapters.appFiles.getUri(filePath)))).toBe('save');
  });
});

test.each(['{{x}}', '{{label}}', '{{- x}}', '$t(common.back)', "$& $1 $' $$"])(
  'the name %s stays as it is in a message',
  (name) => {
    expect(i18next.t('controllers.connected', { deviceName: name, port: 2 })).toBe(
      `${name} is on port 2`,
    );
    expect(i18next.t('sources.removeTitle', { label: name })).toBe(`Remove “${name}”?`);
  },
);
