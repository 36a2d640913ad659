import * as fs from 'node:fs/promises';
import path from 'node:path';

import { runExpo } from './runExpo';

const readJson = async (filePath) => JSON.parse(await fs.readFile(filePath, 'utf8'));

/** Exports the release Hermes bundle to `outputDirectory`; returns its size and modules. */
export const exportBundle = async (projectDirectory, outputDirectory) => {
  await runExpo(projectDirectory, [
    'export',
    '--platform=android',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
  ]);
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, fileMetadata.android.bundle);
  const { size } = await fs.stat(bundlePath);
  const { sources, sourcesContent } = await readJson(`${bundlePath}.map`);
  return { sizeBytes: size, sources, sourcesContent };
};
