import { MAXIMUM_NFO_SIZE_BYTES } from '../../../services/media/readSidecars';
import { setUpMetadata } from '../../support/setUpMetadata';

const app = setUpMetadata();

const VIDEO_SIZE_BYTES = 900_000_000;
const FILM = { 'Film (2019)/Film (2019).mkv': VIDEO_SIZE_BYTES };
const NFO_PATH = 'Film (2019)/Film (2019).nfo';

const getLocation = (relativePath) => `${app.drive.location}/${relativePath}`;
const createNfo = (title) => `<movie><title>${title}</title></movie>`;
const getTitleName = async () => (await app.getFirstTitle()).title;
const listPosterPaths = async () => (await app.listTitles()).map((title) => title.posterPath);

test.each([
  ['poster.jpg', 'posterPath'],
  ['Folder.JPG', 'posterPath'],
  ['cover.png', 'posterPath'],
  ['film (2019)-poster.jpg', 'posterPath'],
  ['Film (2019).webp', 'posterPath'],
  ['fanart.jpg', 'backdropPath'],
  ['Film (2019)-fanart.jpg', 'backdropPath'],
])('%s beside a film is its %s', async (name, field) => {
  await app.scanFiles({ ...FILM, [`Film (2019)/${name}`]: 'image' });

  expect((await app.getFirstTitle())[field]).toBe(getLocation(`Film (2019)/${name}`));
});

test('an image named after the film wins over the directory’s', async () => {
  await app.scanFiles(['Film.mkv', 'poster.jpg', 'Film-poster.jpg', 'folder.jpg']);

  expect(await listPosterPaths()).toEqual([getLocation('Film-poster.jpg')]);
});

test.each([
  ['beside it', ['Alpha (2001).mkv', 'Beta (2002).mkv']],
  ['in a subdirectory', ['Alpha (2001).mkv', 'Beta (2002)/Beta (2002).mkv']],
  ['that is its remake', ['Alpha (2001).mkv', 'Alpha (2020).mkv']],
  ['that is another show', ['Alpha/Alpha S01E01.mkv', 'Beta/Beta S01E01.mkv']],
])('poster.jpg belongs to no title when there is a second one %s', async (_description, videos) => {
  await app.scanFiles([...videos, 'poster.jpg']);

  expect(await listPosterPaths()).toEqual([null, null]);
});

test('both parts of a split film share the directory’s poster', async () => {
  await app.scanFiles(['Film (2019) CD1.avi', 'Film (2019) CD2.avi', 'poster.jpg']);

  expect(await listPosterPaths()).toEqual(Array(2).fill(getLocation('poster.jpg')));
});

test('a show takes the poster and NFO above its seasons', async () => {
  await app.scanFiles({
    'Show/Season 1/Show S01E01.mkv': VIDEO_SIZE_BYTES,
    'Show/Season 1/folder.jpg': 'season image',
    'Show/folder.jpg': 'show image',
    'Show/tvshow.nfo': '<tvshow><title>The Show</title><premiered>2011-04-17</premiered></tvshow>',
  });

  expect(await app.getFirstTitle()).toMatchObject({
    title: 'The Show',
    year: 2011,
    posterPath: getLocation('Show/folder.jpg'),
  });
});

test('an episode takes its own NFO and thumbnail', async () => {
  await app.scanFiles({
    'Show S01E01.mkv': VIDEO_SIZE_BYTES,
    'Show S01E01.nfo':
      '<episodedetails><title>Pilot</title><plot>It begins.</plot></episodedetails>',
    'Show S01E01-thumb.jpg': 'image',
  });

  expect((await app.listEpisodes())[0]).toMatchObject({
    title: 'Show',
    episodeTitle: 'Pilot',
    overview: 'It begins.',
    stillPath: getLocation('Show S01E01-thumb.jpg'),
  });
});

test('the library is sorted by the NFO’s title', async () => {
  await app.scanFiles({ ...FILM, [NFO_PATH]: createNfo('Zebra'), 'Yak.mkv': VIDEO_SIZE_BYTES });

  expect((await app.listTitles()).map(({ title }) => title)).toEqual(['Yak', 'Zebra']);
});

test('an edited NFO is read again', async () => {
  await app.scanFiles({ ...FILM, [NFO_PATH]: createNfo('First') });
  await app.scanFiles({ [NFO_PATH]: createNfo('Second') });

  expect(await getTitleName()).toBe('Second');
});

test('a deleted NFO gives the file name’s title back', async () => {
  await app.scanFiles({ ...FILM, [NFO_PATH]: createNfo('First') });
  await app.drive.removeFile(NFO_PATH);
  await app.scanFiles();

  expect(await getTitleName()).toBe('Film');
});

test('a rescan reads no unchanged NFO', async () => {
  await app.scanFiles({ ...FILM, [NFO_PATH]: createNfo('First') });
  const readBytes = jest.spyOn(app.adapters.storage, 'readBytes');
  await app.scanFiles(['Another (2020).mkv']);

  expect(readBytes).not.toHaveBeenCalled();
});

test('an NFO that could not be read is read by the next scan', async () => {
  jest.spyOn(app.adapters.storage, 'readBytes').mockRejectedValueOnce(new Error('EIO'));
  await app.scanFiles({ ...FILM, [NFO_PATH]: createNfo('First') });
  expect(await getTitleName()).toBe('Film');

  await app.scanFiles();
  expect(await getTitleName()).toBe('First');
});

test('an oversized NFO is ignored', async () => {
  await app.scanFiles({
    ...FILM,
    [NFO_PATH]: createNfo('First').padEnd(MAXIMUM_NFO_SIZE_BYTES + 1),
  });

  expect(await getTitleName()).toBe('Film');
});

test('local images follow a drive to its new path', async () => {
  await app.scanFiles({ ...FILM, 'Film (2019)/poster.jpg': 'image' });
  await app.drive.unmount();
  await app.drive.mount('/storage/BBBB-BBBB');
  await app.restart();

  expect(await listPosterPaths()).toEqual(['/storage/BBBB-BBBB/Film (2019)/poster.jpg']);
});
