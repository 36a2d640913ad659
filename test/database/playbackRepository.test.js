import { getItem } from '../../database/mediaItemRepository';
import {
  dismissFromContinueWatching,
  listContinueWatching,
  listNextUp,
  savePosition,
  setWatched,
} from '../../database/playbackRepository';
import { setUpLibrary } from '../support/setUpLibrary';

const library = setUpLibrary();

const DURATION_SEC = 6000;

let film;
let episodes;

const play = (item, positionSec, durationSec = DURATION_SEC) =>
  savePosition(library.database, { itemId: item.id, positionSec, durationSec });

const listIds = async (listItems) => (await listItems(library.database)).map(({ id }) => id);

beforeEach(async () => {
  await library.scanFiles([
    'Film.2019.mkv',
    'Show.S01E01.mkv',
    'Show.S01E02.mkv',
    'Show.S01E03.mkv',
  ]);
  [film, ...episodes] = await library.listItems();
});

afterEach(() => jest.restoreAllMocks());

describe('savePosition', () => {
  test.each([
    [60, false],
    [61, true],
    [5699, true],
    [5700, false],
  ])('at %i of 6000 s, being in Continue Watching is %s', async (positionSec, isListed) => {
    await play(film, positionSec);
    expect(await listIds(listContinueWatching)).toEqual(isListed ? [film.id] : []);
  });

  test('95% of the duration marks the item watched', async () => {
    await play(film, 5700);
    expect(await getItem(library.database, film.id)).toMatchObject({ isWatched: true });
  });

  test.each([
    [0, 0],
    [0, -1],
    [NaN, DURATION_SEC],
    [10, Infinity],
  ])('position %p of %p keeps the saved position', async (positionSec, durationSec) => {
    await play(film, 1800);
    await play(film, positionSec, durationSec);
    expect(await getItem(library.database, film.id)).toMatchObject({ positionSec: 1800 });
  });

  test('restarting a watched item for a few seconds leaves it watched', async () => {
    await play(film, DURATION_SEC);
    await play(film, 10);
    expect(await getItem(library.database, film.id)).toMatchObject({ isWatched: true });
  });

  test('watching an item again returns it to Continue Watching', async () => {
    await play(film, DURATION_SEC);
    await play(film, 600);
    expect(await listIds(listContinueWatching)).toEqual([film.id]);
  });
});

describe('Continue Watching', () => {
  test('is newest first even after the clock goes back', async () => {
    await play(film, 600);
    jest.spyOn(Date, 'now').mockReturnValue(0);
    await play(episodes[0], 600);
    expect(await listIds(listContinueWatching)).toEqual([episodes[0].id, film.id]);
  });

  test('holds at most 20 items', async () => {
    await library.scanFiles(Array.from({ length: 21 }, (_, index) => `Long.S01E${index + 10}.mkv`));
    await Promise.all((await library.listItems()).map((item) => play(item, 600)));
    expect(await listContinueWatching(library.database)).toHaveLength(20);
  });

  test('a dismissed item leaves and keeps its position', async () => {
    await play(film, 1800);
    await dismissFromContinueWatching(library.database, film.id);
    expect(await listIds(listContinueWatching)).toEqual([]);
    expect(await getItem(library.database, film.id)).toMatchObject({ positionSec: 1800 });
  });

  test('a dismissed item returns when it is played again', async () => {
    await play(film, 1800);
    await dismissFromContinueWatching(library.database, film.id);
    await play(film, 1810);
    expect(await listIds(listContinueWatching)).toEqual([film.id]);
  });

  test('an item marked watched leaves', async () => {
    await play(film, 1800);
    await setWatched(library.database, [film.id], true);
    expect(await listIds(listContinueWatching)).toEqual([]);
  });
});

describe('Next Up', () => {
  test('offers the episode after the finished one', async () => {
    await play(film, DURATION_SEC);
    await play(episodes[0], DURATION_SEC);
    expect(await listIds(listNextUp)).toEqual([episodes[1].id]);
  });

  test('skips episodes that are already watched', async () => {
    await play(episodes[1], DURATION_SEC);
    await play(episodes[0], DURATION_SEC);
    expect(await listIds(listNextUp)).toEqual([episodes[2].id]);
  });

  test('leaves out a show that is in Continue Watching', async () => {
    await play(episodes[0], DURATION_SEC);
    await play(episodes[1], 600);
    expect(await listIds(listNextUp)).toEqual([]);
  });

  test('leaves out a dismissed episode', async () => {
    await play(episodes[0], DURATION_SEC);
    await dismissFromContinueWatching(library.database, episodes[1].id);
    expect(await listIds(listNextUp)).toEqual([]);
  });

  test('offers an episode again after it is marked unwatched', async () => {
    await setWatched(library.database, [episodes[0].id, episodes[1].id], true);
    await setWatched(library.database, [episodes[1].id], false);
    expect(await listIds(listNextUp)).toEqual([episodes[1].id]);
  });
});
