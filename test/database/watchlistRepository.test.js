import { getTitle } from '../../database/titleRepository';
import {
  listWatchlist,
  moveWatchlistEntry,
  setInWatchlist,
} from '../../database/watchlistRepository';
import { setUpLibrary } from '../support/setUpLibrary';

const library = setUpLibrary();

let alpha;
let beta;
let gamma;

const listNames = async (options) =>
  (await listWatchlist(library.database, options)).map(({ title }) => title);

beforeEach(async () => {
  await library.scanFiles(['Alpha.2019.mkv', 'Beta.S01E01.mkv', 'Gamma.2019.mkv']);
  [alpha, beta, gamma] = await library.listTitles();
  for (const title of [gamma, alpha, beta]) {
    await setInWatchlist(library.database, title.id, true);
  }
});

test('a limit returns the first entries in the order of adding', async () => {
  expect(await listNames({ limit: 2 })).toEqual(['Gamma', 'Alpha']);
});

test('adding a title again changes nothing', async () => {
  await setInWatchlist(library.database, gamma.id, true);
  expect(await listNames()).toEqual(['Gamma', 'Alpha', 'Beta']);
});

test('a title reports whether it is in the watchlist', async () => {
  await setInWatchlist(library.database, alpha.id, false);
  expect(await getTitle(library.database, alpha.id)).toMatchObject({ isInWatchlist: false });
  expect(await getTitle(library.database, beta.id)).toMatchObject({ isInWatchlist: true });
});

test.each([
  [-1, ['Alpha', 'Gamma', 'Beta']],
  [0, ['Alpha', 'Gamma', 'Beta']],
  [2, ['Gamma', 'Beta', 'Alpha']],
  [9, ['Gamma', 'Beta', 'Alpha']],
])('an entry moves to index %i, within the list', async (toIndex, expectedNames) => {
  await moveWatchlistEntry(library.database, alpha.id, toIndex);
  expect(await listNames()).toEqual(expectedNames);
});

test('an index does not count entries whose files have gone', async () => {
  await library.drive.removeFile('Gamma.2019.mkv');
  await library.service.scanAllSources();
  await moveWatchlistEntry(library.database, alpha.id, 1);
  expect(await listNames()).toEqual(['Beta', 'Alpha']);
});
