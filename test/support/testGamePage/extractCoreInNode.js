import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { inspectCore } from '../../../webview/core/inspectCore';
import { PageError, rethrowAs } from '../../../webview/PageError';

const SCRIPT_PATH = require.resolve('./extractArchive.mjs');

/** The page's `extractCore`, with Node's build of the archive library. */
export const extractCoreInNode = async ({ file }) => {
  if (file.name.endsWith('.so')) throw new PageError('androidCore', `${file.name} is ELF`);

  const directory = await mkdtemp(path.join(tmpdir(), 'snug-core-'));
  try {
    const commandArguments = [SCRIPT_PATH, fileURLToPath(file.uri), directory];
    await promisify(execFile)(process.execPath, commandArguments).catch(
      rethrowAs('corruptArchive'),
    );
    const members = new Map();
    for (const name of await readdir(directory)) {
      members.set(name, new Uint8Array(await readFile(path.join(directory, name))));
    }
    if (members.size === 0) throw new PageError('corruptArchive', `${file.name} has no member`);
    return inspectCore(members);
  } finally {
    await rm(directory, { recursive: true });
  }
};
