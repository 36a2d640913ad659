import { saveRecipes } from '../../../database/recipeRepository';
import { INDEX_BATCH_SIZE } from '../../../database/searchIndex';
import { addFavouriteStation } from '../../../database/stationRepository';
import {
  createSearchIndexer,
  MAXIMUM_DELAY_MS,
  QUIET_INTERVAL_MS,
} from '../../../services/search/createSearchIndexer';
import {
  clearScanFileCount,
  createScanStore,
  setScanFileCount,
} from '../../../stores/createScanStore';
import { openTestDatabase } from '../../support/openTestDatabase';
import { buildRecipe, buildStation } from '../../support/searchActions';

let database;
let scanStore;
let indexer;

beforeEach(async () => {
  // p-queue schedules with queueMicrotask.
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  database = await openTestDatabase();
  scanStore = createScanStore();
  indexer = createSearchIndexer({ database, scanStore });
});

afterEach(async () => {
  await indexer.stop();
  await database.close();
  jest.useRealTimers();
});

const addRecipes = (recipeCount, name = 'Tart') =>
  saveRecipes(
    database,
    Array.from({ length: recipeCount }, (_, index) => buildRecipe(`${name} ${index}`)),
  );

const countRows = async (rows) => (await database.getAll(`SELECT 1 FROM ${rows}`, [])).length;

const countStaleEntries = () => countRows('search_entries WHERE is_stale');

const startScan = () => setScanFileCount(scanStore, 'drive', 0);

const waitForQuietInterval = () => jest.advanceTimersByTimeAsync(QUIET_INTERVAL_MS);

const runAfterFirstBatch = (action) => {
  const unsubscribe = database.subscribe((tables) => {
    if (tables.includes('search_index')) {
      unsubscribe();
      action();
    }
  });
};

const addRecipesEachSecond = async (durationMs) => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
    await addRecipes(1, `Tart at ${elapsedMs}`);
    await jest.advanceTimersByTimeAsync(1000);
  }
};

test('nothing is indexed before start', async () => {
  await addRecipes(1);
  await waitForQuietInterval();
  expect(await countStaleEntries()).toBe(1);
});

test('entries that an earlier run left stale are indexed after start', async () => {
  await addRecipes(1);
  indexer.start();
  await waitForQuietInterval();
  expect(await countStaleEntries()).toBe(0);
});

describe('once started', () => {
  beforeEach(async () => {
    indexer.start();
    await waitForQuietInterval();
  });

  test('a write is indexed after the quiet interval', async () => {
    await addRecipes(INDEX_BATCH_SIZE * 2 + 1);
    await waitForQuietInterval();
    expect(await countStaleEntries()).toBe(0);
  });

  test('continuous writes postpone indexing', async () => {
    await addRecipesEachSecond(10_000);
    expect(await countStaleEntries()).toBe(10);
  });

  test('continuous writes are indexed after the maximum delay', async () => {
    await addRecipesEachSecond(MAXIMUM_DELAY_MS);
    expect(await countStaleEntries()).toBe(0);
  });

  test('recording a played game schedules nothing', async () => {
    await database.writeStatement(['games'], 'UPDATE games SET last_played_at = 1', []);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a scan that starts ends indexing after the current batch', async () => {
    await addRecipes(INDEX_BATCH_SIZE * 3);
    runAfterFirstBatch(startScan);
    await jest.advanceTimersByTimeAsync(MAXIMUM_DELAY_MS * 2);
    expect(await countStaleEntries()).toBe(INDEX_BATCH_SIZE * 2);
  });

  test('indexing resumes when the scan ends', async () => {
    await addRecipes(INDEX_BATCH_SIZE * 3);
    runAfterFirstBatch(startScan);
    await waitForQuietInterval();

    clearScanFileCount(scanStore, 'drive');
    await waitForQuietInterval();

    expect(await countStaleEntries()).toBe(0);
  });

  test('another write waits for one batch at most', async () => {
    const writtenTables = [];
    await addRecipes(INDEX_BATCH_SIZE * 3);
    database.subscribe((tables) => writtenTables.push(...tables));
    runAfterFirstBatch(() => addFavouriteStation(database, buildStation('Jazz FM')));

    await waitForQuietInterval();

    expect(writtenTables.slice(0, 3)).toEqual([
      'search_index',
      'favourite_stations',
      'search_index',
    ]);
  });

  test('updateIndex completes a background update that a scan has ended', async () => {
    let update;
    await addRecipes(INDEX_BATCH_SIZE * 3);
    runAfterFirstBatch(() => {
      startScan();
      update = indexer.updateIndex();
    });

    await waitForQuietInterval();
    await update;

    expect(await countStaleEntries()).toBe(0);
  });

  test('updateIndex does not wait for entries that are added while it runs', async () => {
    await addRecipes(INDEX_BATCH_SIZE * 2);
    runAfterFirstBatch(() => addRecipes(5, 'Pie'));
    await indexer.updateIndex();
    expect(await countStaleEntries()).toBe(5);
  });

  test('a large update leaves the index in one segment', async () => {
    await addRecipes(INDEX_BATCH_SIZE * 30);
    await indexer.updateIndex();
    expect(await countRows('search_index_idx GROUP BY segid')).toBe(1);
  });

  test('stop ends indexing after the current batch', async () => {
    await addRecipes(INDEX_BATCH_SIZE * 3);
    runAfterFirstBatch(indexer.stop);
    await waitForQuietInterval();
    expect(await countStaleEntries()).toBe(INDEX_BATCH_SIZE * 2);
  });
});
