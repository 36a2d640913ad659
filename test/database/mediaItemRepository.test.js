import { getItem, getNextEpisode } from '../../database/mediaItemRepository';
import { setUpLibrary } from '../support/setUpLibrary';

const library = setUpLibrary();

const PLAY_ORDER = ['S04E02', 'S04E11-12', 'S04E13', 'S04E14', 'S10E01', 'S00E01'];

const toFileName = (marker) => `Show.${marker}.mkv`;

const getNextPath = async (marker) => {
  const items = await library.listItems();
  const { id } = items.find((item) => item.relativePath === toFileName(marker));
  return (await getNextEpisode(library.database, id))?.relativePath ?? null;
};

beforeEach(() => library.scanFiles(PLAY_ORDER.map(toFileName)));

test('episodes are listed in play order with specials last', async () => {
  const items = await library.listItems();
  expect(items.map((item) => item.relativePath)).toEqual(PLAY_ORDER.map(toFileName));
});

test.each([
  ['S04E02', 'S04E11-12'],
  ['S04E11-12', 'S04E13'],
  ['S04E13', 'S04E14'],
  ['S04E14', 'S10E01'],
])('%s is followed by %s', async (marker, expectedMarker) => {
  expect(await getNextPath(marker)).toBe(toFileName(expectedMarker));
});

test('an episode that a multi-episode file covers is not played again', async () => {
  await library.scanFiles([toFileName('S04E12')]);
  expect(await getNextPath('S04E11-12')).toBe(toFileName('S04E13'));
});

test('a finale does not lead into the specials', async () => {
  expect(await getNextPath('S10E01')).toBeNull();
});

test('an item holds what the player needs', async () => {
  const [, { id }] = await library.listItems();
  expect(await getItem(library.database, id)).toMatchObject({
    kind: 'episode',
    title: 'Show',
    season: 4,
    episode: 11,
    lastEpisode: 12,
    location: `${library.drive.location}/Show.S04E11-12.mkv`,
    isReachable: true,
    isWatched: false,
    positionSec: 0,
  });
});
