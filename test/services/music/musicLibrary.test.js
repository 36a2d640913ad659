import { listAlbums, listArtists, listDirectories } from '../../../database/musicQueries';
import { listReachableTrackIds, saveTrackDuration } from '../../../database/trackRepository';
import { COVER_DIRECTORY, MAXIMUM_COVER_BYTES } from '../../../services/music/albumCovers';
import { createMusicScanHandler } from '../../../services/music/createMusicScanHandler';
import { createMusicServices } from '../../../services/music/createMusicServices';
import { loadTrackList } from '../../../services/music/loadTrackList';
import { loadTracks } from '../../../services/music/loadTracks';
import { buildMp3, buildMpegAudio } from '../../support/buildMp3';
import { setUpAppFiles } from '../../support/setUpAppFiles';
import { setUpLibrary } from '../../support/setUpLibrary';

const ALL_ROWS = { offset: 0, limit: 100 };
const COVER = Buffer.from('picture');

const library = setUpLibrary(() => ({ music: createMusicScanHandler() }));
const createAppFiles = setUpAppFiles();
const showError = jest.fn();
let appFiles;
let music;

const createServices = () =>
  createMusicServices({
    adapters: { storage: library.storage, appFiles },
    database: library.database,
    toastStore: { getState: () => ({ showError }) },
  });

beforeEach(() => {
  showError.mockClear();
  appFiles = { ...createAppFiles(library.storage), getFreeBytes: async () => 1e10 };
  music = createServices();
});
afterEach(() => expect(showError).not.toHaveBeenCalled());

const buildFiles = (tagsByPath) =>
  Object.fromEntries(
    Object.entries(tagsByPath).map(([path, tags]) => [
      path,
      Buffer.isBuffer(tags) ? tags : buildMp3(tags),
    ]),
  );
const scanPaths = (tagsByPath = {}) => library.scanFiles(buildFiles(tagsByPath), 'music');
const readTags = () => {
  music.start();
  return music.waitForTags();
};
const scanAndRead = (tagsByPath) => scanPaths(tagsByPath).then(readTags);

const buildAlbum = (trackCount, tags = {}) =>
  Object.fromEntries(
    Array.from({ length: trackCount }, (_, index) => [
      `Album/${index + 1}.mp3`,
      { title: `Song ${index + 1}`, album: 'Tagged', ...tags },
    ]),
  );

const getAlbums = () => listAlbums(library.database, ALL_ROWS);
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
    music.tagStore.subscribe(({ progress }) => reports.push(progress));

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
    music.tagStore.subscribe(({ progress }) => progress?.readCount > 0 && music.stop());
    await readTags();
    music = createServices();
    const onProgress = jest.fn();
    music.tagStore.subscribe(({ progress }) => onProgress(progress));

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

describe('covers', () => {
  const readCover = async () => Buffer.from(await appFiles.readBytes((await getAlbums())[0].cover));
  const getCoverNames = async () =>
    (await getAlbums()).map(({ cover }) => cover && cover.split('/').at(-1));

  test('the picture in the tags is saved once for an album', async () => {
    const writeBytes = jest.spyOn(appFiles, 'writeBytes');

    await scanAndRead(buildAlbum(40, { cover: COVER }));

    expect(await readCover()).toEqual(COVER);
    expect(writeBytes).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['its directory', { 'A/1.mp3': {}, 'A/Back cover.jpg': COVER, 'A/Folder.JPG': COVER }],
    ['above its discs', { 'A/CD1/1.mp3': {}, 'A/Folder.JPG': COVER }],
  ])('an album takes the front cover from %s', async (_case, files) => {
    await scanAndRead(files);
    expect(await getCoverNames()).toEqual(['Folder.JPG']);
  });

  test('an image that is added later becomes the cover', async () => {
    await scanAndRead(buildAlbum(1));
    await scanAndRead({ 'Album/cover.png': COVER });
    expect(await getCoverNames()).toEqual(['cover.png']);
  });

  test('the tags take over from a deleted image', async () => {
    await scanAndRead({ ...buildAlbum(1, { cover: COVER }), 'Album/cover.png': COVER });

    await library.drive.removeFile('Album/cover.png');
    await scanAndRead();

    expect(await readCover()).toEqual(COVER);
  });

  test('albums that share a directory keep their own pictures', async () => {
    await scanAndRead({
      'a.mp3': { album: 'A', cover: COVER },
      'b.mp3': { album: 'B' },
      'cover.jpg': Buffer.from('shared'),
    });
    expect(await readCover()).toEqual(COVER);
  });

  test('an oversized picture is not saved', async () => {
    await scanAndRead(buildAlbum(1, { cover: Buffer.alloc(MAXIMUM_COVER_BYTES + 1, 1) }));
    expect(await appFiles.listPaths()).toEqual([]);
  });

  test('no picture is saved on a nearly full device', async () => {
    jest.spyOn(appFiles, 'getFreeBytes').mockResolvedValue(1_000_000);
    await scanAndRead(buildAlbum(1, { cover: COVER }));
    expect(await appFiles.listPaths()).toEqual([]);
  });

  test.each([
    ['cleared', () => music.clearCovers()],
    ['deleted', () => appFiles.remove(COVER_DIRECTORY)],
  ])('covers come back after the cache is %s', async (_case, emptyCache) => {
    await scanAndRead(buildAlbum(1, { cover: COVER }));
    await emptyCache();
    expect(await appFiles.listPaths()).toEqual([]);

    await readTags();

    expect(await readCover()).toEqual(COVER);
  });
});
