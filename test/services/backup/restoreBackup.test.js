import { readFileSync } from 'node:fs';

import { addGroceryItems } from '../../../database/groceryRepository';
import { listPendingTitleIds } from '../../../database/matchRepository';
import {
  listContinueWatching,
  listNextUp,
  savePosition,
} from '../../../database/playbackRepository';
import { saveMatch } from '../../../database/providerMetadataRepository';
import { getRecipe } from '../../../database/recipeRepository';
import { listSaveStates } from '../../../database/saveStateRepository';
import { countTitles } from '../../../database/titleRepository';
import { listWatchlist } from '../../../database/watchlistRepository';
import { pairFilmIds } from '../../../services/backup/mergeMedia';
import { previewRestore } from '../../../services/backup/restoreBackup';
import {
  findTitleId,
  FIXTURE_PATH,
  GAME_ID,
  installWithUserData,
  saveInGame,
  saveState,
  setUpBackup,
} from '../../support/setUpBackup';

const install = setUpBackup();
const HOUR_MS = 3_600_000;

let original;
let backup;
let snug;

beforeEach(async () => {
  original = await installWithUserData(install);
  backup = await original.backUp();
  snug = await install();
});

const shiftClock = (offsetMs) => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + offsetMs);

const listTexts = (saves) => saves.map(({ text }) => text);

const readHome = async ({ database }) => ({
  continueWatching: (await listContinueWatching(database)).map((item) => item.positionSec),
  nextUp: (await listNextUp(database)).map(({ episode }) => episode),
  watchlist: (await listWatchlist(database)).map(({ title }) => title.slice(0, 3)),
});

const EXPECTED_HOME = {
  continueWatching: [300, 1200],
  nextUp: [2],
  watchlist: ['Nig', 'Été', 'Gla'],
};

describe('on a fresh installation', () => {
  test('every record and save file returns', async () => {
    await snug.restore(backup);
    expect(await snug.readUserData()).toEqual(await original.readUserData());
  });

  test('progress shows when the source was added first, on a drive with another path', async () => {
    await snug.drive.unmount();
    await snug.drive.mount('/storage/9999-0000');
    await snug.scanDrive();
    await snug.restore(backup);
    expect(await readHome(snug)).toEqual(EXPECTED_HOME);
  });

  test('progress shows when the source is added afterwards', async () => {
    await snug.restore(backup);
    await snug.scanDrive();
    expect(await readHome(snug)).toEqual(EXPECTED_HOME);
  });

  test('no title shows before its file is found', async () => {
    await snug.restore(backup);
    expect(await countTitles(snug.database, { category: 'unmatched' })).toBe(0);
  });

  test('a restored match waits for its details from TMDB', async () => {
    await snug.scanDrive();
    await snug.database.write([], ({ run }) => run('UPDATE titles SET needs_lookup = 0'));
    await snug.restore(backup);
    expect(await listPendingTitleIds(snug.database, { staleBefore: 1, language: 'en' })).toEqual([
      await findTitleId(snug.database, 'Salt%'),
    ]);
  });

  test('the preview counts what will be restored, and changes nothing', async () => {
    const before = await snug.readUserData();
    const preview = await previewRestore(snug, await snug.receiveFile(backup));
    expect(preview.changeCounts).toMatchObject({ positions: 3, watchlist: 3, states: 1 });
    expect(await snug.readUserData()).toEqual(before);
  });

  test('the fixture of format 1 restores whole', async () => {
    await snug.scanDrive();
    const counts = await snug.restore(readFileSync(FIXTURE_PATH));
    expect(Object.values(counts)).not.toContain(0);
    expect(await readHome(snug)).toEqual(EXPECTED_HOME);
    expect(await getRecipe(snug.database, '52772')).toMatchObject({
      isFavourite: true,
      ingredients: [{ name: 'Leeks', measure: '3' }],
      instructions: 'Bake for 30 minutes.',
    });
    expect(await snug.readUserData()).toMatchObject({
      matches: [{ matchId: '603', matchType: 'film', status: 'manual' }],
      groceries: [{ name: 'Leeks', quantityText: '3', sourceName: 'Leek pie' }],
      fridge: ['Butter'],
      stations: [{ name: 'Harbour FM', streamUrl: 'http://radio.example/live', tags: ['jazz'] }],
      gameSettings: [{ gameId: GAME_ID, scaling: 'smooth' }],
      batterySaves: [{ text: 'world 2' }],
      earlierSaves: [{ text: 'world 1' }],
      states: [{ slot: 1, text: 'castle', thumbnail: 'picture of castle', coreName: 'snes9x' }],
    });
  });
});

describe('merging', () => {
  test('a second restore changes nothing more', async () => {
    await saveInGame(snug, 'new game');
    await snug.restore(backup);
    await snug.scanDrive();
    const before = await snug.readUserData();
    const counts = await snug.restore(backup);
    expect(new Set(Object.values(counts))).toEqual(new Set([0]));
    expect(await snug.readUserData()).toEqual(before);
  });

  test.each([
    ['newer', HOUR_MS, 2500],
    ['older', -HOUR_MS, 1200],
  ])(
    'a position that is %s on the device gives the newer one',
    async (_, offsetMs, expectedSec) => {
      await snug.scanDrive();
      shiftClock(offsetMs);
      const itemId = await findTitleId(snug.database, 'Salt%');
      await savePosition(snug.database, { itemId, positionSec: 2500, durationSec: 6000 });
      await snug.restore(backup);
      expect((await snug.readUserData()).positions).toContainEqual(
        expect.objectContaining({ itemId, positionSec: expectedSec }),
      );
    },
  );

  test.each([
    [true, '7'],
    [false, '603'],
  ])("the device's match with isManual %p leaves the id %s", async (isManual, matchId) => {
    await snug.scanDrive();
    const record = { id: 7, type: 'film', title: 'Salt Harbour II' };
    const titleId = await findTitleId(snug.database, 'Salt%');
    await saveMatch(snug.database, titleId, { record, language: 'en', isManual });
    await snug.restore(backup);
    expect((await snug.readUserData()).matches).toMatchObject([{ matchId }]);
  });

  test('an ingredient that is on the grocery list already keeps its amount', async () => {
    const recipe = { mealId: '52772', name: 'Leek pie' };
    await addGroceryItems(snug.database, {
      entries: [{ name: 'leek', quantityText: '1' }],
      recipe,
    });
    await snug.restore(backup);
    expect((await snug.readUserData()).groceries).toMatchObject([{ quantityText: '1' }]);
  });

  test.each([
    ['newer', HOUR_MS, 'own', ['world 1', 'world 2']],
    ['older', -HOUR_MS, 'world 2', ['world 1', 'own']],
  ])(
    'with a %s in-game save on the device, both are kept',
    async (_, offsetMs, current, earlier) => {
      shiftClock(offsetMs);
      await saveInGame(snug, 'own');
      await snug.restore(backup);
      const { batterySaves, earlierSaves } = await snug.readUserData();
      expect([listTexts(batterySaves), listTexts(earlierSaves)]).toEqual([[current], earlier]);
    },
  );

  test('an in-game save that lost its record with the database becomes an earlier save', async () => {
    await saveInGame(snug, 'world 3');
    await snug.database.write([], ({ run }) => run('DELETE FROM battery_saves'));
    await snug.restore(backup);
    expect(listTexts((await snug.readUserData()).earlierSaves)).toContain('world 3');
  });

  test.each([
    ['newer', HOUR_MS, 'own', 0],
    ['older', -HOUR_MS, 'castle', 1],
  ])(
    'a %s state is replaced only as the preview says',
    async (_, offsetMs, text, replacedCount) => {
      shiftClock(offsetMs);
      await saveState(snug, 1, 'own');
      const preview = await previewRestore(snug, await snug.receiveFile(backup));
      await snug.restore(backup);
      expect(preview.replacedStateCount).toBe(replacedCount);
      expect(listTexts((await snug.readUserData()).states)).toEqual([text]);
    },
  );

  test("a restored state counts as older than the device's newer saves", async () => {
    shiftClock(HOUR_MS);
    await saveInGame(snug, 'own');
    await saveState(snug, 2, 'own');
    await snug.restore(backup);
    expect(await listSaveStates(snug.database, GAME_ID)).toMatchObject([
      { slot: 2, isOlderThanBatterySave: false },
      { slot: 1, isOlderThanBatterySave: true },
    ]);
  });

  test('a film that two sources hold at one path is not paired', () => {
    const getId = (digit) => `film|clip||||${digit.repeat(8)}-0000-4000-8000-000000000000|`;
    expect(pairFilmIds([getId('1')], [getId('2')]).size).toBe(1);
    expect(pairFilmIds([getId('1')], [getId('2'), getId('3')]).size).toBe(0);
  });
});
