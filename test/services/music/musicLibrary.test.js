import { listArtists, listDirectories } from '../../../database/musicQueries';
import { listReachableTrackIds, saveTrackDuration } from '../../../database/trackRepository';
import { loadTrackList } from '../../../services/music/loadTrackList';
import { loadTracks } from '../../../services/music/loadTracks';
import { buildMpegAudio } from '../../support/buildMp3';
import { ALL_ROWS, buildAlbum, setUpMusicLibrary } from '../../support/setUpMusicLibrary';

const COVER = Buffer.from('picture');

const library = setUpMusicLibrary();
const { getAlbums, readTags, scanAndRead, scanPaths } = library;

const listTitles = async (listId) => {
  const { trackIds } = await loadTrackList(library.database, listId);
  return (await loadTracks(library.database, trackIds)).map((track) => track.title);
};
/** Each album as [title, artist, track titles]. */
const describeAlbums = async () =>
  Promise.all(
    (await getAlbums()).map(async ({ id, title, artist }) => [
      title,
      artist,
      await listTitles({ albumId: id }),
    ]),
  );

describe('listing', () => {
  test('tracks are listed from their paths before any file is read', async () => {
    const readBytes = jest.spyOn(library.storage, 'readBytes');

    await scanPaths({ 'Boats/Live/10 Ten.mp3': {}, 'Boats/Live/9 Nine.MP3': {} });

    expect(await describeAlbums()).toEqual([['Live', 'Boats', ['Nine', 'Ten']]]);
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('macOS resource forks and other files are not tracks', async () => {
    await scanPaths({ 'A/._01.mp3': {}, 'A/list.m3u': {}, 'A/mp3': {}, 'A/cover.jpg': COVER });
    expect(await getAlbums()).toEqual([]);
  });

  test('an untagged or corrupt file keeps the names from its path', async () => {
    await scanAndRead({
      'Boats/Live/01 Broken.flac': Buffer.from('fLaC, then rubbish'),
      'Boats/Live/02 Plain.mp3': buildMpegAudio(),
      'Boats/Live/03 Empty.m4a': Buffer.alloc(0),
      'Boats/Live/04.mp3': { title: 'Tagged', artist: 'Boats', album: 'Live' },
    });
    expect(await describeAlbums()).toEqual([
      ['Live', 'Boats', ['Broken', 'Plain', 'Empty', 'Tagged']],
    ]);
  });

  test('an album opened before its tags were read is still found afterwards', async () => {
    await scanPaths(buildAlbum(1));
    const [{ id }] = await getAlbums();

    await readTags();

    expect(await listTitles({ albumId: id })).toEqual(['Song 1']);
  });

  test('a deleted album leaves the albums, artists and directories', async () => {
    await scanAndRead({ 'A/1.mp3': { artist: 'Gone' }, 'B/1.mp3': { artist: 'Kept' } });

    await library.drive.removeFile('A');
    await scanAndRead();

    expect(await getAlbums()).toMatchObject([{ title: 'B' }]);
    expect(await listArtists(library.database, ALL_ROWS)).toMatchObject([{ name: 'Kept' }]);
    expect(await listDirectories(library.database, ALL_ROWS)).toMatchObject([{ directory: 'B/' }]);
  });

  test('a directory of several albums plays in the order of its file names', async () => {
    const source = await scanPaths({
      'Mix/10 b.mp3': { title: 'Last', album: 'A', track: 1 },
      'Mix/2 a.mp3': { title: 'First', album: 'B', track: 9 },
    });
    await readTags();
    expect(await listTitles({ sourceId: source.id, directory: 'Mix/' })).toEqual(['First', 'Last']);
  });

  test('loadTracks keeps the order and repeats, and drops unknown ids', async () => {
    await scanAndRead(buildAlbum(1));
    const [trackId] = await listReachableTrackIds(library.database);

    const tracks = await loadTracks(library.database, [trackId, 'embers', '999', 'x', trackId]);

    expect(tracks.map((track) => track.title)).toEqual(['Song 1', 'Embers', 'Song 1']);
  });

  test("a later page of artists counts each one's own albums and tracks", async () => {
    await scanPaths({ 'Ann/A/1.mp3': {}, 'Bob/B/1.mp3': {}, 'Bob/C/1.mp3': {}, 'Cy/D/1.mp3': {} });

    const artists = await listArtists(library.database, { offset: 1, limit: 1 });

    expect(artists).toMatchObject([{ name: 'Bob', albumCount: 2, trackCount: 2 }]);
  });

  test('the reachable tracks are in the order of their albums', async () => {
    await scanAndRead({ 'A/Apple.mp3': { track: 2 }, 'A/Zebra.mp3': { track: 1 } });

    const tracks = await loadTracks(
      library.database,
      await listReachableTrackIds(library.database),
    );

    expect(tracks.map((track) => track.title)).toEqual(['Zebra', 'Apple']);
  });

  test('the reachable tracks leave out those on a missing drive', async () => {
    await scanPaths(buildAlbum(1));
    await library.drive.unmount();

    await library.service.refreshReachability();

    expect(await listReachableTrackIds(library.database)).toEqual([]);
  });

  test('a duration that the player measured is kept', async () => {
    await scanPaths(buildAlbum(1));
    const trackIds = await listReachableTrackIds(library.database);

    await saveTrackDuration(library.database, trackIds[0], 61.5);

    expect(await loadTracks(library.database, trackIds)).toMatchObject([{ durationSec: 61.5 }]);
  });
});

describe('albums', () => {
  test('track 1 "Zebra" plays before track 2 "Apple"', async () => {
    await scanAndRead({ 'A/Apple.mp3': { track: 2 }, 'A/Zebra.mp3': { track: 1 } });
    expect(await describeAlbums()).toEqual([['A', '', ['Zebra', 'Apple']]]);
  });

  test('track 9 on disc 1 plays before track 10 with no disc number', async () => {
    await scanAndRead({ 'A/Apple.mp3': { track: 10 }, 'A/Zebra.mp3': { track: 9, disc: 1 } });
    expect(await describeAlbums()).toEqual([['A', '', ['Zebra', 'Apple']]]);
  });

  test.each([
    ['Live/CD1', 'Live/CD2', 'Live', 'Live'],
    ['Live (Disc 1)', 'Live (Disc 2)', 'Live [Disc 1]', 'Live [Disc 2]'],
  ])('the directories %s and %s are one album', async (first, second, firstTag, secondTag) => {
    await scanAndRead({
      [`${first}/B.mp3`]: { artist: 'Boats', album: firstTag, track: 2 },
      [`${second}/A.mp3`]: { artist: 'Boats', album: secondTag, track: 1, disc: 1 },
    });
    expect(await describeAlbums()).toEqual([['Live', 'Boats', ['B', 'A']]]);
  });

  test.each([
    ['without an album artist', {}, 'Mix'],
    ['with an album artist', { albumArtist: 'Various Artists' }, 'Mix'],
    ['spread over directories', { albumArtist: 'Various Artists' }, 'Other'],
  ])('a compilation %s is one album', async (_case, tags, secondDirectory) => {
    await scanAndRead({
      'Mix/A.mp3': { artist: 'Ann', album: 'Sunday', track: 1, ...tags },
      [`${secondDirectory}/B.mp3`]: { artist: 'Bob', album: 'Sunday', track: 2, ...tags },
    });
    expect(await describeAlbums()).toEqual([['Sunday', null, ['A', 'B']]]);
  });

  test.each([
    ['their own directories', 'Bob'],
    ['one directory', 'Ann'],
  ])('two artists\' "Greatest Hits" in %s are two albums', async (_case, secondDirectory) => {
    await scanAndRead({
      'Ann/A.mp3': { artist: 'Ann', album: 'Greatest Hits', track: 1 },
      [`${secondDirectory}/B.mp3`]: { artist: 'Bob', album: 'Greatest Hits', track: 1 },
    });
    expect(await describeAlbums()).toEqual([
      ['Greatest Hits', 'Ann', ['A']],
      ['Greatest Hits', 'Bob', ['B']],
    ]);
  });

  test('guests and spelling do not split an artist', async () => {
    await scanAndRead({
      'A/1.mp3': { artist: 'The Boats' },
      'A/2.mp3': { artist: 'the boats feat. Ann' },
      'B/1.mp3': { artist: 'Boats' },
    });
    expect(await listArtists(library.database, ALL_ROWS)).toMatchObject([
      { albumCount: 2, trackCount: 3 },
    ]);
  });
});

describe('a directory of 300 untagged tracks', () => {
  beforeEach(() => {
    const paths = Array.from({ length: 300 }, (_, index) => [
      `Mix/${index < 280 ? 'Ann' : 'Bob'} - Song ${index}.mp3`,
      {},
    ]);
    return scanAndRead(Object.fromEntries(paths));
  });

  test('is one album', async () => {
    const albums = await describeAlbums();
    expect(albums.map(([title, , titles]) => [title, titles.length])).toEqual([['Mix', 300]]);
  });

  test('lists each track under its own artist', async () => {
    expect(await listArtists(library.database, ALL_ROWS)).toMatchObject([
      { name: 'Ann', trackCount: 280 },
      { name: 'Bob', trackCount: 20 },
    ]);
  });
});

describe('reading tags', () => {
  test('an unchanged rescan reads no file, not even a corrupt one', async () => {
    await scanAndRead({ ...buildAlbum(2, { cover: COVER }), 'B/1.ogg': Buffer.from('rubbish') });
    const readBytes = jest.spyOn(library.storage, 'readBytes');

    await scanAndRead();

    expect(readBytes).not.toHaveBeenCalled();
  });

  test('a retagged file moves to its new album', async () => {
    await scanAndRead({ 'A/1.mp3': { title: 'Old', album: 'Old' } });
    await scanAndRead({ 'A/1.mp3': { title: 'New', album: 'New' } });
    expect(await describeAlbums()).toEqual([['New', '', ['New']]]);
  });

  test('progress counts up and then ends', async () => {
    const reports = [];
    library.music.tagStore.subscribe(({ progress }) => reports.push(progress));

    await scanAndRead(buildAlbum(40));

    expect(reports).toEqual([
      { readCount: 0, totalCount: 40 },
      { readCount: 32, totalCount: 40 },
      { readCount: 40, totalCount: 40 },
      null,
    ]);
  });

  test('after a stop, the next launch reads only the remaining files', async () => {
    await scanPaths(buildAlbum(40));
    library.music.tagStore.subscribe(
      ({ progress }) => progress?.readCount > 0 && library.music.stop(),
    );
    await readTags();
    library.createMusic();
    const onProgress = jest.fn();
    library.music.tagStore.subscribe(({ progress }) => onProgress(progress));

    await readTags();

    expect(onProgress).toHaveBeenCalledWith({ readCount: 0, totalCount: 8 });
    expect(await getAlbums()).toMatchObject([{ title: 'Tagged' }]);
  });

  test('tags that a pulled drive interrupted are read when it returns', async () => {
    await scanPaths(buildAlbum(1));
    await library.drive.unmount();
    await readTags();

    await library.drive.mount();
    await scanAndRead();

    expect(await describeAlbums()).toEqual([['Tagged', '', ['Song 1']]]);
  });
});
