import iconv from 'iconv-lite';

import { setUpGameLibrary } from '../../../support/setUpGameLibrary';

const library = setUpGameLibrary();

const ROM_PATH = 'snes/Cat & Dog (USA).sfc';
const RETROARCH_DIRECTORY = 'thumbnails/Nintendo - Super Nintendo Entertainment System';

const buildGameList = (fields) =>
  `<?xml version="1.0"?>\r\n<gameList><game><path>./Cat &amp; Dog (USA).sfc</path>${fields}</game></gameList>`;

/** Scans the ROM with `imagePaths` and `files`, and returns the relative path of its box art. */
const findBoxArt = async (imagePaths, files = {}) => {
  const images = Object.fromEntries(imagePaths.map((path) => [path, 'image']));
  const [{ boxArt }] = await library.scanGames({ [ROM_PATH]: 4096, ...images, ...files });
  return boxArt?.slice(library.drive.location.length + 1) ?? null;
};

test.each([
  'snes/cat & dog (usa).JPG',
  `${RETROARCH_DIRECTORY}/Named_Boxarts/Cat _ Dog (USA).png`,
  `${RETROARCH_DIRECTORY}/Named_Snaps/Cat _ Dog.png`,
  'ES-DE/downloaded_media/snes/covers/Cat & Dog (USA).webp',
  'ES-DE/downloaded_media/snes/miximages/Cat & Dog (USA).png',
  'snes/images/Cat & Dog (USA)-thumb.png',
  'snes/images/Cat & Dog (USA)-image.jpg',
  'snes/media/box2dfront/Cat & Dog (USA).png',
  'snes/media/images/Cat & Dog (USA).png',
])('%s is box art', async (imagePath) => {
  expect(await findBoxArt([imagePath])).toBe(imagePath);
});

test.each(['nes/images/Cat & Dog (USA).png', 'Photos/Cat & Dog.jpg', 'snes/Cat & Dog 2 (USA).png'])(
  '%s is not box art',
  async (imagePath) => {
    expect(await findBoxArt([imagePath])).toBeNull();
  },
);

test.each([
  ['snes/images/Cat & Dog (USA)-thumb.png', 'snes/images/Cat & Dog (USA)-image.png'],
  ['snes/media/box2dfront/Cat & Dog (USA).png', 'snes/images/Cat & Dog (USA).png'],
  ['snes/Cat & Dog (USA).png', 'snes/Cat & Dog (Japan).png'],
])('%s is preferred to %s', async (expectedPath, otherPath) => {
  expect(await findBoxArt([otherPath, expectedPath])).toBe(expectedPath);
});

test.each(['utf-8', 'utf-16', 'windows-1252'])(
  'a gamelist.xml in %s comes before every other layout',
  async (encoding) => {
    const text = buildGameList('<image>./b.png</image><thumbnail>.\\Art\\Boîte.png</thumbnail>');
    const images = ['snes/art/boîte.png', 'snes/b.png', 'snes/Cat & Dog (USA).png'];

    expect(await findBoxArt(images, { 'snes/gamelist.xml': iconv.encode(text, encoding) })).toBe(
      images[0],
    );
  },
);

test('the last game of a long gamelist.xml gets its image', async () => {
  const otherGames = '<game><path>./Other.sfc</path><image>./c.png</image></game>'.repeat(600);
  const text = buildGameList('<image>./b.png</image>').replace('<game>', `${otherGames}<game>`);

  expect(await findBoxArt(['snes/b.png'], { 'snes/gamelist.xml': text })).toBe('snes/b.png');
});

test('a damaged gamelist.xml leaves the other layouts working', async () => {
  const images = ['snes/Cat & Dog (USA).png'];
  expect(await findBoxArt(images, { 'snes/gamelist.xml': '<gameList><game><pa' })).toBe(images[0]);
});

test('an image that is added later is found by a rescan', async () => {
  await findBoxArt([]);
  const [game] = await library.scanGames({ 'snes/Cat & Dog.png': 'image' });

  expect(game.boxArt).toMatch(/Cat & Dog\.png$/);
});

test('images in one source serve the games of another', async () => {
  await library.drive.writeFiles({
    [ROM_PATH]: 4096,
    [`${RETROARCH_DIRECTORY}/Named_Boxarts/Cat _ Dog (USA).png`]: 'image',
  });
  await library.scanLocation(`${library.drive.location}/snes`, 'games');
  await library.scanLocation(`${library.drive.location}/thumbnails`, 'games');

  expect((await library.listGames())[0].boxArt).toMatch(/Named_Boxarts/);
});
