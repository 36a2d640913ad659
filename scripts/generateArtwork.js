// Renders every image under assets/branding, assets/illustrations and assets/tiles.
// Usage: npx tsx scripts/generateArtwork.js
import path from 'node:path';

import { writeBranding } from './artwork/writeBranding';
import { writeIllustrations } from './artwork/writeIllustrations';
import { writeTiles } from './artwork/writeTiles';

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');

const generateArtwork = async () => {
  await writeBranding(path.join(ASSETS_DIRECTORY, 'branding'));
  await writeIllustrations(path.join(ASSETS_DIRECTORY, 'illustrations'));
  await writeTiles(path.join(ASSETS_DIRECTORY, 'tiles'));
};

generateArtwork();
