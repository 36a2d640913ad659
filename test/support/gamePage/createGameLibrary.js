import { mkdir, mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { buildGamePage } from '../../../scripts/buildGamePage';
import { openGamePage } from './openGamePage';

/** Returns the protocol's description of a file on disk. */
export const describeFile = async (filePath, name = path.basename(filePath)) => ({
  name,
  uri: pathToFileURL(filePath).href,
  sizeBytes: (await stat(filePath)).size,
});

/** `variant` is `-legacy`, `-thread` or the empty string. */
export const getCoreArchivePath = (coreName, variant = '-legacy') =>
  path.resolve(`node_modules/@emulatorjs/core-${coreName}/${coreName}${variant}-wasm.data`);

/** Returns a temporary directory with a freshly built game page, to hold cores, games and saves. */
export const createGameLibrary = async (browser) => {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'snug-game-page-'));
  const pagePath = await buildGamePage(path.join(rootDirectory, 'game-page.html'));
  const cores = new Map();

  /** Writes an object of relative path to content in a new directory, and describes each file. */
  const writeFiles = async (contents) => {
    const directory = await mkdtemp(path.join(rootDirectory, 'files-'));
    return Promise.all(
      Object.entries(contents).map(async ([name, content]) => {
        const filePath = path.join(directory, name);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, content);
        return describeFile(filePath, name);
      }),
    );
  };

  const installCore = async (name) => {
    const page = await browser.newPage();
    const { client } = await openGamePage(page, pagePath);
    const core = await client.extractCore({ file: await describeFile(getCoreArchivePath(name)) });
    await page.close();
    const [script, wasm] = await writeFiles({ 'core.js': core.script, 'core.wasm': core.wasm });
    return { name, scriptUri: script.uri, wasmUri: wasm.uri };
  };

  return {
    pagePath,
    writeFiles,
    storeBytes: async (bytes) => (await writeFiles({ 'stored.bin': bytes }))[0].uri,
    /** Extracts a core through the page, once, and returns the `core` of a start command. */
    getCore: (name) => {
      if (!cores.has(name)) cores.set(name, installCore(name));
      return cores.get(name);
    },
    remove: () => rm(rootDirectory, { recursive: true, force: true }),
  };
};
