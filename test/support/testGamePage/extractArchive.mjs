// Usage: node extractArchive.mjs <archive> <output directory>. libarchive.js needs a worker thread
// and ES modules, which Jest does not provide.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Archive } from 'libarchive.js/dist/libarchive-node.mjs';

const [archivePath, outputDirectory] = process.argv.slice(2);
const archive = await Archive.open(new File([await readFile(archivePath)], 'archive'));
await archive.extractFiles();
for (const { file } of await archive.getFilesArray()) {
  const outputPath = path.join(outputDirectory, path.basename(file.name));
  await writeFile(outputPath, new Uint8Array(await file.arrayBuffer()));
}
process.exit();
