import { COVER_DIRECTORY, MAXIMUM_COVER_BYTES } from '../../../services/music/albumCovers';
import { buildAlbum, setUpMusicLibrary } from '../../support/setUpMusicLibrary';

const COVER = Buffer.from('picture');

const library = setUpMusicLibrary();
const { getAlbums, readTags, scanAndRead, scanPaths } = library;

const readCover = async () =>
  Buffer.from(await library.appFiles.readBytes((await getAlbums())[0].cover));
const getCoverNames = async () =>
  (await getAlbums()).map(({ cover }) => cover && cover.split('/').at(-1));

test('the picture in the tags is saved once for an album', async () => {
  const writeBytes = jest.spyOn(library.appFiles, 'writeBytes');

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

test('an album has its cover before the tags of later directories are read', async () => {
  await scanPaths({ 'A/1.mp3': {}, 'A/cover.jpg': COVER });
  await scanPaths(buildAlbum(80));
  library.music.tagStore.subscribe(
    ({ progress }) => progress?.readCount > 32 && library.music.stop(),
  );

  await readTags();

  expect((await getCoverNames())[0]).toBe('cover.jpg');
});

test("a directory's images are listed once for all of its albums", async () => {
  await scanPaths({ 'a.mp3': { album: 'A' }, 'b.mp3': { album: 'B' }, 'cover.jpg': COVER });
  const getAll = jest.spyOn(library.database, 'getAll');

  await readTags();

  expect(getAll.mock.calls.filter(([sql]) => sql.includes("'companion'"))).toHaveLength(1);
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
  expect(await library.appFiles.listPaths()).toEqual([]);
});

test('no picture is saved on a nearly full device', async () => {
  jest.spyOn(library.appFiles, 'getFreeBytes').mockResolvedValue(1_000_000);
  await scanAndRead(buildAlbum(1, { cover: COVER }));
  expect(await library.appFiles.listPaths()).toEqual([]);
});

test.each([
  ['cleared', () => library.music.clearCovers()],
  ['deleted', () => library.appFiles.remove(COVER_DIRECTORY)],
])('covers come back after the cache is %s', async (_case, emptyCache) => {
  await scanAndRead(buildAlbum(1, { cover: COVER }));
  await emptyCache();
  expect(await library.appFiles.listPaths()).toEqual([]);

  await readTags();

  expect(await readCover()).toEqual(COVER);
});
