import { savePosition, setWatched } from '../../../database/playbackRepository';
import { listWatchlist, setInWatchlist } from '../../../database/watchlistRepository';
import { setUpLibrary } from '../../support/setUpLibrary';

const library = setUpLibrary();

const playOnlyItem = async () => {
  const [item] = await library.listItems();
  await savePosition(library.database, { itemId: item.id, positionSec: 1800, durationSec: 6000 });
};

const moveAndRescan = async (fromPath, toPath) => {
  await library.drive.moveFile(fromPath, toPath);
  await library.service.scanAllSources();
};

test('a film takes its title and year from its name and is unmatched', async () => {
  await library.scanFiles(['Film.Name.2019.mkv']);
  expect(await library.listTitles()).toMatchObject([
    { type: 'film', title: 'Film Name', year: 2019, matchStatus: 'unmatched' },
  ]);
});

describe('one item', () => {
  test.each([
    ['an AppleDouble file', { 'Film.2019.mkv': 9e8, '._Film.2019.mkv': 4096 }],
    ['a sample', { 'name.s01e01.mkv': 9e8, 'name.s01e01-sample.mkv': 2e7 }],
    ['an episode called Free Sample', { 'Show - S01E02 - Free Sample.mkv': 9e8 }],
    ['two resolutions', ['Film.2019.720p.WEB.mkv', 'HD/Film (2019) [1080p].mp4']],
    ['two releases', ['Film.2019.PROPER.720p.WEB-DL.DD5.1-AB.mkv', 'Film.2019.BluRay.x264-CD.mkv']],
    ['two spellings of an accent', ['Am\u00e9lie.2001.mkv', 'Mac/Ame\u0301lie.2001.mkv']],
  ])('results from %s', async (_description, files) => {
    await library.scanFiles(files);
    expect(await library.listItems()).toHaveLength(1);
  });

  test('plays its highest resolution', async () => {
    await library.scanFiles({ 'Film.2019.1080p.mkv': 8e8, 'Film.2019.720p.mkv': 9e8 });
    expect(await library.listItems()).toMatchObject([{ relativePath: 'Film.2019.1080p.mkv' }]);
  });

  test('plays a reachable copy when its best one is unplugged', async () => {
    await library.scanFiles(['Film.2019.1080p.mkv']);
    const other = await library.addDrive(['Film.2019.720p.mkv'], { location: '/storage/BBBB' });
    await library.scanLocation(other.location);
    await library.drive.unmount();
    await library.service.refreshReachability();
    expect(await library.listItems()).toMatchObject([
      { relativePath: 'Film.2019.720p.mkv', isReachable: true },
    ]);
  });
});

test.each([
  ['same-named clips', ['Holiday/clip.mp4', 'Wedding/clip.mp4']],
  ['same-named clips of one year', { 'Holiday/clip 2019.mp4': 8e8, 'Wedding/clip 2019.mp4': 9e8 }],
  ['names that differ after the year', ['Christmas 2019 morning.mp4', 'Christmas 2019 night.mp4']],
  ['the parts of a split film', ['Film.2019.XviD.CD1.avi', 'Film.2019.XviD.CD2.avi']],
  ['parts in their own directories', ['Film (2019)/CD1/film.avi', 'Film (2019)/CD2/film.avi']],
  ['clips numbered after a tag', ['Drone 4K 60fps 001.mp4', 'Drone 4K 60fps 002.mp4']],
  ['names that differ after a tag', ['Holiday 2019 4K beach.mp4', 'Holiday 2019 4K hotel.mp4']],
  ['two editions', ['Film.2019.1080p.BluRay.mkv', 'Film.2019.1080p.BluRay.Extended.mkv']],
  ['a show and its remake abroad', ['The.Office.UK.S01E01.mkv', 'The.Office.US.S01E01.mkv']],
  ['a film and its remake', ['Dune.1984.mkv', 'Dune.2021.mkv']],
  ['same-named shows of different years', ['Who.1963.S01E01.mkv', 'Who.2005.S01E01.mkv']],
])('%s stay separate titles', async (_description, files) => {
  await library.scanFiles(files);
  expect(await library.listTitles()).toHaveLength(2);
});

test.each(['TV/Harbour Lights', 'TV/Harbour Lights/Season 2'])(
  'a source at %s names the show after its directory',
  async (directory) => {
    await library.drive.writeFiles(['TV/Harbour Lights/Season 2/S02E03.mkv']);
    await library.scanLocation(`${library.drive.location}/${directory}`);
    expect(await library.listItems()).toMatchObject([
      { title: 'Harbour Lights', season: 2, episode: 3 },
    ]);
  },
);

describe('what the user made', () => {
  test('a replaced episode is still finished', async () => {
    await library.scanFiles(['Show.S01E01.720p.mkv']);
    await setWatched(library.database, [(await library.listItems())[0].id], true);
    await library.drive.removeFile('Show.S01E01.720p.mkv');
    await library.scanFiles(['Show.S01E01.1080p.mkv']);
    expect(await library.listItems()).toMatchObject([
      { relativePath: 'Show.S01E01.1080p.mkv', isWatched: true },
    ]);
  });

  test.each([
    ['renamed to another title', 'Flim.2019.mkv', 'Film.2019.mkv'],
    ['moved out of a directory that is then empty', 'Inbox/clip.mp4', 'Holiday/clip.mp4'],
    ['renamed to decomposed accents', 'Caf\u00e9.mkv', 'Cafe\u0301.mkv'],
  ])('a file %s keeps its position', async (_description, fromPath, toPath) => {
    await library.scanFiles([fromPath]);
    await playOnlyItem();
    await moveAndRescan(fromPath, toPath);
    expect(await library.listItems()).toMatchObject([
      { location: `${library.drive.location}/${toPath}`, positionSec: 1800 },
    ]);
  });

  test('a file that disappears and returns keeps its position', async () => {
    await library.scanFiles(['Film.2019.mkv', 'notes.txt']);
    await playOnlyItem();
    await moveAndRescan('Film.2019.mkv', 'Film.2019.part');
    await moveAndRescan('Film.2019.part', 'Film.2019.mkv');
    expect(await library.listItems()).toMatchObject([{ positionSec: 1800 }]);
  });

  test('a new film does not inherit the position of a deleted one', async () => {
    await library.scanFiles(['Alpha.2019.mkv']);
    await playOnlyItem();
    await library.drive.removeFile('Alpha.2019.mkv');
    await library.scanFiles(['Beta.2019.mkv']);
    expect(await library.listItems()).toMatchObject([{ title: 'Beta', positionSec: 0 }]);
  });

  test('a renamed film stays in the watchlist', async () => {
    await library.scanFiles(['Flim.2019.mkv']);
    await setInWatchlist(library.database, (await library.listTitles())[0].id, true);
    await moveAndRescan('Flim.2019.mkv', 'Film.2019.mkv');
    expect(await listWatchlist(library.database)).toMatchObject([{ title: 'Film' }]);
  });

  test('a renamed film keeps its manual match', async () => {
    await library.scanFiles(['Flim.2019.mkv']);
    await library.database.write([], (transaction) =>
      transaction.run("UPDATE titles SET match_id = '603', match_status = 'manual'"),
    );
    await moveAndRescan('Flim.2019.mkv', 'Film.2019.mkv');
    expect(await library.listTitles({ category: 'films' })).toMatchObject([
      { title: 'Film', matchStatus: 'manual' },
    ]);
  });
});
