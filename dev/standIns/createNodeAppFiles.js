import { createHash, randomUUID } from 'node:crypto';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const getTreeSizeBytes = async (hostPath) => {
  const stats = await fs.stat(hostPath);
  if (!stats.isDirectory()) {
    return stats.size;
  }
  const names = await fs.readdir(hostPath);
  const sizes = await Promise.all(names.map((name) => getTreeSizeBytes(path.join(hostPath, name))));
  return sizes.reduce((total, size) => total + size, 0);
};

/** The `appFiles` adapter in `rootDirectory`. `storage` comes from `createNodeStorage`. */
export const createNodeAppFiles = (rootDirectory, storage) => {
  // Normalising against "/" first keeps `..` segments inside rootDirectory.
  const resolveHostPath = (relativePath) => path.join(rootDirectory, path.join('/', relativePath));

  const replaceFile = async (relativePath, writeTemporaryFile) => {
    const hostPath = resolveHostPath(relativePath);
    const temporaryPath = `${hostPath}.${randomUUID()}.tmp`;
    await fs.mkdir(path.dirname(hostPath), { recursive: true });
    try {
      await writeTemporaryFile(temporaryPath);
      await fs.rename(temporaryPath, hostPath);
    } catch (error) {
      await fs.rm(temporaryPath, { force: true });
      throw error;
    }
  };

  const exists = (relativePath) =>
    fs.access(resolveHostPath(relativePath)).then(
      () => true,
      () => false,
    );

  const readBytes = async (relativePath) =>
    new Uint8Array(await fs.readFile(resolveHostPath(relativePath)));

  return {
    resolveHostPath,
    exists,
    readBytes,
    writeBytes: (relativePath, bytes) =>
      replaceFile(relativePath, (temporaryPath) => fs.writeFile(temporaryPath, bytes)),
    copyFromStorage: (location, relativePath) =>
      replaceFile(relativePath, async (temporaryPath) =>
        fs.copyFile(await storage.resolveHostPath(location), temporaryPath),
      ),
    remove: (relativePath) =>
      fs.rm(resolveHostPath(relativePath), { recursive: true, force: true }),
    getSizeBytes: async (relativePath) =>
      (await exists(relativePath)) ? getTreeSizeBytes(resolveHostPath(relativePath)) : 0,
    getFreeBytes: async () => {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    computeSha256: async (relativePath) =>
      createHash('sha256')
        .update(await readBytes(relativePath))
        .digest('hex'),
    getUri: (relativePath) => pathToFileURL(resolveHostPath(relativePath)).href,
  };
};
