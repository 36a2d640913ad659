import { getFirstPresentFile, listSampleFiles } from '../../database/sourceFileRepository';
import { getSource, listSources, rebindSource } from '../../database/sourceRepository';
import { isPickedLocation } from './sourcePaths';

// Enough to tell one drive from another, and few enough to check every few seconds.
const SAMPLE_FILE_COUNT = 7;

const hasAccess = async (storage, source) =>
  isPickedLocation(source.path) || storage.hasAccess(source.kind);

/** Returns `{ entries }` for a readable source, or `{ failure }` with the status that it earns. */
export const listSourceRoot = async ({ database, storage }, source) => {
  if (!(await hasAccess(storage, source))) {
    return { failure: 'accessNeeded' };
  }
  const entries = await storage.listDirectory(source.path).catch(() => null);
  // Some boxes leave an empty mount point behind when a drive is pulled.
  const isMissing =
    entries === null ||
    (entries.length === 0 && (await getFirstPresentFile(database, source.id)) !== null);
  return isMissing ? { failure: 'unreachable' } : { entries };
};

/** Returns 'unreachable' or 'accessNeeded' if the source cannot be read now, and otherwise null. */
export const findSourceFailure = async (context, sourceId) =>
  (await listSourceRoot(context, await getSource(context.database, sourceId))).failure ?? null;

const getFileInfo = (storage, location) => storage.getFileInfo(location).catch(() => null);

/** Checks one known file, which is much cheaper than listing a root with thousands of entries. */
export const isKnownFileReadable = async (storage, source) =>
  source.knownFileLocation !== null &&
  (await hasAccess(storage, source)) &&
  (await getFileInfo(storage, source.knownFileLocation)) !== null;

/** Whether most of a sample of the source's files are below `path`, with their recorded sizes. */
export const hasKnownFilesAt = async ({ database, storage }, source, path) => {
  const files = await listSampleFiles(database, source.id, SAMPLE_FILE_COUNT);
  const matches = await Promise.all(
    files.map(async (file) => {
      const info = await getFileInfo(storage, path + file.location.slice(source.path.length));
      return info !== null && info.sizeBytes === file.sizeBytes;
    }),
  );
  return files.length > 0 && matches.filter(Boolean).length >= files.length / 2;
};

/** Returns what follows the mount point in `location`, or null if it is on no listed volume. */
export const getPathInVolume = async (storage, location) => {
  const volumes = isPickedLocation(location) ? [] : await storage.listVolumes();
  const volume = volumes.find((candidate) => `${location}/`.startsWith(`${candidate.location}/`));
  return volume ? location.slice(volume.location.length) : null;
};

const findRemountedPath = async (context, source) => {
  const { database, storage } = context;
  const otherSources = (await listSources(database)).filter(({ kind }) => kind === source.kind);
  for (const volume of await storage.listVolumes()) {
    const path = volume.location + source.pathInVolume;
    if (
      otherSources.every((other) => other.path !== path) &&
      (await storage.listDirectory(path).catch(() => [])).length > 0 &&
      (await hasKnownFilesAt(context, source, path))
    ) {
      return path;
    }
  }
  return null;
};

/** Like `listSourceRoot`, but follows a drive to a new mount point and also returns `source`. */
export const locateSource = async (context, source) => {
  const root = await listSourceRoot(context, source);
  const canBeRemounted = root.failure === 'unreachable' && source.pathInVolume !== null;
  const path = canBeRemounted ? await findRemountedPath(context, source) : null;
  if (path === null) {
    return { ...root, source };
  }
  await rebindSource(context.database, source, path);
  const reboundSource = { ...source, path };
  return { ...(await listSourceRoot(context, reboundSource)), source: reboundSource };
};
