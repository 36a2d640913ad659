// Prints the metadata of each file argument as JSON, keyed by path. It runs in its own process,
// because music-metadata loads its parsers with import(), which Jest's sandbox does not support.
import { parseFile } from 'music-metadata';

const metadataByPath = {};
for (const filePath of process.argv.slice(2)) {
  const { common, format } = await parseFile(filePath, { duration: true });
  const picture = common.picture?.map(({ data, ...description }) => description);
  metadataByPath[filePath] = { common: { ...common, picture }, format };
}
console.log(JSON.stringify(metadataByPath));
