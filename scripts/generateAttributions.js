// Writes assets/attributions/: the licences of the shipped npm and Android libraries, and TMDB's logo.
// Run `npx tsx scripts/generateAttributions.js` after changing the dependencies.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';
import { siThemoviedatabase } from 'simple-icons';

import { recreateDirectory } from './artwork/files';
import { createLicenceList } from './attributions/createLicenceList';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/attributions');
const LOGO_SIZE_PIXELS = 160;

const writeLicenceList = async (filepath) => {
  const text = JSON.stringify(createLicenceList(PROJECT_DIRECTORY));
  await writeFile(filepath, await format(text, { ...(await resolveConfig(filepath)), filepath }));
};

const writeTmdbLogo = (filePath) => {
  const { svg, hex } = siThemoviedatabase;
  const attributes = `width="${LOGO_SIZE_PIXELS}" height="${LOGO_SIZE_PIXELS}" fill="#${hex}"`;
  return sharp(Buffer.from(svg.replace('<svg', `<svg ${attributes}`))).toFile(filePath);
};

const generateAttributions = async () => {
  await recreateDirectory(OUTPUT_DIRECTORY);
  await writeLicenceList(path.join(OUTPUT_DIRECTORY, 'licences.json'));
  await writeTmdbLogo(path.join(OUTPUT_DIRECTORY, 'tmdb-logo.png'));
};

generateAttributions();
