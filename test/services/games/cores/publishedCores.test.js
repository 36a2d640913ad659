import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { PUBLISHED_CORE_HASHES } from '../../../../services/games/cores/publishedCores';
import { CORES } from '../../../../services/games/page/cores';

test('the published hashes are those of the single-threaded builds in the npm packages', () => {
  const expectedHashes = Object.keys(CORES).flatMap((name) =>
    [`${name}-wasm.data`, `${name}-legacy-wasm.data`].map((fileName) => {
      const bytes = readFileSync(`node_modules/@emulatorjs/core-${name}/${fileName}`);
      return [fileName, createHash('sha256').update(bytes).digest('hex')];
    }),
  );

  expect(PUBLISHED_CORE_HASHES).toEqual(Object.fromEntries(expectedHashes));
});
