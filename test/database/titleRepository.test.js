import { setWatched } from '../../database/playbackRepository';
import {
  countTitles,
  getTitle,
  listGenres,
  listRecentlyAdded,
  listTitleInitials,
  listTitles,
} from '../../database/titleRepository';
import { setUpLibrary } from '../support/setUpLibrary';

const library = setUpLibrary();

const FILMS = { category: 'films', sort: 'title', genre: null, isUnwatchedOnly: false };

const updateTitle = (title, column, value) =>
  library.database.write(['titles'], (transaction) =>
    transaction.run(`UPDATE titles SET ${column} = ? WHERE title = ?`, [value, title]),
  );

const getNames = (titles) => titles.map(({ title }) => title);

beforeEach(() =>
  library.scanFiles([
    'The.Zebra.2001.mkv',
    'Éclair.2020.mkv',
    'Echo.1999.mkv',
    '9.Lives.2010.mkv',
    'Ёлки.mkv',
    'Show.S01E01.mkv',
    'Show.S01E02.mkv',
  ]),
);

test.each([
  ['title', ['9 Lives', 'Echo', 'Éclair', 'The Zebra', 'Ёлки']],
  ['year', ['Éclair', '9 Lives', 'The Zebra', 'Echo', 'Ёлки']],
])('films sort by %s', async (sort, expectedNames) => {
  expect(await library.listTitleNames({ ...FILMS, sort })).toEqual(expectedNames);
});

test('a page starts at its offset', async () => {
  const page = await listTitles(library.database, FILMS, { offset: 2, limit: 2 });
  expect(getNames(page)).toEqual(['Éclair', 'The Zebra']);
});

test('each initial has the offset of its first title', async () => {
  expect(await listTitleInitials(library.database, FILMS)).toEqual([
    { initial: '#', offset: 0 },
    { initial: 'E', offset: 1 },
    { initial: 'Z', offset: 3 },
    { initial: 'Ё', offset: 4 },
  ]);
});

test.each([
  ['films', 5],
  ['shows', 1],
  ['unmatched', 5],
])('the %s category holds %i titles when one film is matched', async (category, expectedCount) => {
  await updateTitle('Echo', 'match_id', '603');
  expect(await countTitles(library.database, { ...FILMS, category })).toBe(expectedCount);
});

test('a genre filters the titles', async () => {
  await updateTitle('Echo', 'genres', '["Drama","Comedy"]');
  expect(await library.listTitles({ ...FILMS, genre: 'Drama' })).toMatchObject([
    { title: 'Echo', genres: ['Drama', 'Comedy'] },
  ]);
});

test('a category lists the current genres of its own titles', async () => {
  await updateTitle('Echo', 'genres', '["Horror"]');
  await updateTitle('Echo', 'genres', '["Drama","Comedy"]');
  await updateTitle('Show', 'genres', '["News"]');
  expect(await listGenres(library.database, 'films')).toEqual(['Comedy', 'Drama']);
});

test('a show is unwatched until all of its episodes are watched', async () => {
  const query = { category: 'shows', isUnwatchedOnly: true };
  const [first, second] = (await library.listItems()).filter(({ kind }) => kind === 'episode');
  await setWatched(library.database, [first.id], true);
  expect(await library.listTitles(query)).toMatchObject([{ isWatched: false }]);
  await setWatched(library.database, [second.id], true);
  expect(await library.listTitles(query)).toEqual([]);
});

test('a new episode puts its show first in Recently Added', async () => {
  await library.database.write([], (transaction) =>
    transaction.run('UPDATE titles SET added_at = 1'),
  );
  await library.scanFiles(['Show.S01E03.mkv']);
  expect(getNames(await listRecentlyAdded(library.database))[0]).toBe('Show');
});

test('an unknown title is null', async () => {
  expect(await getTitle(library.database, 'unknown')).toBeNull();
});
