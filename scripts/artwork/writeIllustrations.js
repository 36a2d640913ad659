import path from 'node:path';

import { recreateDirectory, writeImageTable } from './files';
import { drawIllustration, ILLUSTRATIONS } from './illustrations';
import { rasterize } from './rasterize';

// 160 dp at a density of 3.
const ILLUSTRATION_SIZE_PX = 480;

export const writeIllustrations = async (directory) => {
  await recreateDirectory(directory);
  const table = {};
  for (const [name, shapes] of Object.entries(ILLUSTRATIONS)) {
    table[name] = `${name}.webp`;
    await rasterize(drawIllustration(shapes))
      .resize(ILLUSTRATION_SIZE_PX)
      .webp({ lossless: true })
      .toFile(path.join(directory, table[name]));
  }
  await writeImageTable(directory, table);
};
