import fs from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { getLuminance } from '../support/getContrastRatio';

const ASSETS_DIRECTORY = path.join(__dirname, '..', '..', 'assets');
const CREAM_CHANNELS = [0xff, 0xf5, 0xe8];
const TITLE_HEIGHT_RATIO = 0.45;
const MINIMUM_CONTRAST_RATIO = 4.5;

/** Returns the lowest contrast ratio of cream with the title area of the tile at `filePath`. */
const measureTitleContrast = async (filePath) => {
  const height = 100;
  const { data } = await sharp(filePath)
    .resize({ height })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const titleOffset = (data.length / height) * Math.round(height * (1 - TITLE_HEIGHT_RATIO));
  let maximumLuminance = 0;
  for (let offset = titleOffset; offset < data.length; offset += 3) {
    const luminance = getLuminance(data[offset], data[offset + 1], data[offset + 2]);
    maximumLuminance = luminance > maximumLuminance ? luminance : maximumLuminance;
  }
  return (getLuminance(...CREAM_CHANNELS) + 0.05) / (maximumLuminance + 0.05);
};

test.each(['film', 'filmPosters', 'game', 'music', 'radio'])(
  'a cream title is legible on every tile in %s',
  async (setName) => {
    const directory = path.join(ASSETS_DIRECTORY, 'tiles', setName);
    const fileNames = fs.readdirSync(directory).filter((fileName) => fileName.endsWith('.webp'));
    const ratios = await Promise.all(
      fileNames.map((fileName) => measureTitleContrast(path.join(directory, fileName))),
    );

    expect(fileNames).not.toHaveLength(0);
    expect(fileNames.filter((_, index) => ratios[index] < MINIMUM_CONTRAST_RATIO)).toEqual([]);
  },
);

test.each([
  ['adaptive-icon-foreground.png', 66 / 108],
  ['adaptive-icon-monochrome.png', 66 / 108],
  ['splash-icon.png', 2 / 3],
])('%s stays inside the circle that Android never masks', async (fileName, diameterRatio) => {
  const size = 256;
  const alphaValues = await sharp(path.join(ASSETS_DIRECTORY, 'branding', fileName))
    .resize(size)
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  const radii = [...alphaValues.keys()]
    .filter((index) => alphaValues[index] > 127)
    .map((index) => Math.hypot((index % size) - size / 2, Math.floor(index / size) - size / 2));

  expect(radii).not.toHaveLength(0);
  expect(Math.max(...radii)).toBeLessThanOrEqual((size * diameterRatio) / 2);
});
