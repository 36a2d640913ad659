import { cp } from 'node:fs/promises';
import path from 'node:path';

import { writeSampleGames } from './writeSampleGames';

/** Fills `driveDirectory` with the sample files, and returns it. */
export const writeSampleDrive = async (driveDirectory) => {
  await cp(path.join(__dirname, '../sampleDrive'), driveDirectory, { recursive: true });
  await writeSampleGames(driveDirectory);
  return driveDirectory;
};
