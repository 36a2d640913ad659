import { listBatterySaveCopies } from '../../../../database/batterySaveRepository';
import { getSaveState, listSaveStates } from '../../../../database/saveStateRepository';
import {
  copyBatterySave,
  findBatterySave,
  MAXIMUM_COPY_COUNT,
  restoreBatterySaveCopy,
  writeBatterySave,
} from '../../../../services/games/saves/batterySaves';
import { createBatterySaveWriter } from '../../../../services/games/saves/createBatterySaveWriter';
import { getSaveDirectory } from '../../../../services/games/saves/saveFiles';
import { findStateToContinue } from '../../../../services/games/saves/saveRules';
import { deleteSaveState, writeSaveState } from '../../../../services/games/saves/saveStates';
import { openTestDatabase } from '../../../support/openTestDatabase';
import { setUpAppFiles } from '../../../support/setUpAppFiles';

const GAME_ID = 'snes:Star Hop';

const createAppFiles = setUpAppFiles();
let database;
let appFiles;

beforeEach(async () => {
  database = await openTestDatabase();
  appFiles = createAppFiles();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await database.close();
});

const readText = async ({ filePath }) => Buffer.from(await appFiles.readBytes(filePath)).toString();

const saveState = (text, { slot = 1, ...overrides } = {}) =>
  writeSaveState(
    { database, appFiles, ...overrides },
    {
      gameId: GAME_ID,
      slot,
      core: { name: 'snes9x', version: '2.0' },
      bytes: Buffer.from(text),
      thumbnail: Buffer.from('thumbnail'),
    },
  );
const getState = () => getSaveState(database, GAME_ID, 1);

/** Resolves when a save has written its files. Its database write never happens. */
const killWhileSaving = (text) =>
  new Promise((resolve) => {
    saveState(text, {
      database: { ...database, writeStatement: () => new Promise(() => resolve()) },
    });
  });

const saveInGame = (text) => writeBatterySave({ database, appFiles }, GAME_ID, Buffer.from(text));
const saveAndCopy = async (text) => {
  await saveInGame(text);
  await copyBatterySave({ database, appFiles }, GAME_ID);
};
const readInGameSave = async () => readText(await findBatterySave({ database, appFiles }, GAME_ID));
const readCopies = async () =>
  Promise.all((await listBatterySaveCopies(database, GAME_ID)).map(readText));

describe('save states', () => {
  test('overwriting leaves only the new files', async () => {
    await saveState('old');

    await saveState('new');

    const state = await getState();
    expect(await readText(state)).toBe('new');
    expect(await appFiles.listPaths()).toEqual([state.thumbPath, state.filePath]);
  });

  test('deleting removes the files', async () => {
    await saveState('old');

    await deleteSaveState({ database, appFiles }, GAME_ID, 1);

    expect(await appFiles.listPaths()).toEqual([]);
  });

  test('a failed database write keeps the old state and no new file', async () => {
    await saveState('old');
    const paths = await appFiles.listPaths();
    jest.spyOn(database, 'writeStatement').mockRejectedValue(new Error('disk is full'));

    await expect(saveState('new')).rejects.toThrow('disk is full');

    expect(await readText(await getState())).toBe('old');
    expect(await appFiles.listPaths()).toEqual(paths);
  });

  test('a kill between the file write and the database write keeps the old state', async () => {
    await saveState('old');

    await killWhileSaving('new');

    expect(await readText(await getState())).toBe('old');
  });

  test('the next save removes the files that a kill left', async () => {
    await saveState('old');
    await killWhileSaving('lost');

    await saveState('new');

    expect(await appFiles.listPaths()).toHaveLength(2);
  });

  test('the automatic state is outdated by a later in-game save, though the clock went back', async () => {
    await saveState('state', { slot: 0 });
    expect(findStateToContinue(await listSaveStates(database, GAME_ID))).toBeDefined();
    jest.spyOn(Date, 'now').mockReturnValue(0);

    await saveInGame('castle');

    expect(findStateToContinue(await listSaveStates(database, GAME_ID))).toBeUndefined();
  });
});

describe('in-game saves', () => {
  test('the last of several overlapping writes is kept', async () => {
    const writer = createBatterySaveWriter({ database, appFiles }, GAME_ID);

    await Promise.all(['one', 'two', 'three'].map((text) => writer.write(Buffer.from(text))));

    expect(await readInGameSave()).toBe('three');
  });

  test('a failed write keeps the old save', async () => {
    await saveInGame('old');
    jest.spyOn(appFiles, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

    await expect(saveInGame('new')).rejects.toThrow('ENOSPC');

    expect(await readInGameSave()).toBe('old');
  });

  test('equal saves share one copy', async () => {
    for (const text of ['castle', 'village', 'village']) await saveAndCopy(text);

    expect(await readCopies()).toEqual(['village', 'castle']);
  });

  test('the oldest copy is removed beyond the limit', async () => {
    for (let index = 0; index <= MAXIMUM_COPY_COUNT; index += 1) await saveAndCopy(`save ${index}`);

    expect((await readCopies()).at(-1)).toBe('save 1');
    expect(await appFiles.listPaths()).toHaveLength(MAXIMUM_COPY_COUNT + 1);
  });

  test('restoring a copy keeps the save that it replaces', async () => {
    await saveAndCopy('castle');
    await saveInGame('village');
    const [copy] = await listBatterySaveCopies(database, GAME_ID);

    await restoreBatterySaveCopy({ database, appFiles }, GAME_ID, copy);

    expect(await readInGameSave()).toBe('castle');
    expect(await readCopies()).toContain('village');
  });
});

test('each game id has its own plain directory name', () => {
  const gameIds = ['nes:../../x', 'nes:ゼルダ', 'nes:マリオ', `nes:${'x'.repeat(500)}`];

  const directories = gameIds.map(getSaveDirectory);

  expect(new Set(directories).size).toBe(gameIds.length);
  directories.forEach((directory) => expect(directory).toMatch(/^saves\/[a-z0-9-]{1,80}$/));
});
