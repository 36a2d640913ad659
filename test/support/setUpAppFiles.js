import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeAppFiles } from '../../dev/standIns/createNodeAppFiles';

/** Call once in a test file. Returns `createAppFiles(storage)`, whose result also has `listPaths()`. */
export const setUpAppFiles = () => {
  let directory;
  beforeEach(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'snug-files-'));
  });
  afterEach(() => rm(directory, { recursive: true }));

  const listPaths = async () =>
    (await readdir(directory, { recursive: true, withFileTypes: true }))
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
      .sort();

  return (storage) => ({ ...createNodeAppFiles(directory, storage), listPaths });
};
