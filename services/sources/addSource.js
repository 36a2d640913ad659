import {
  getSource,
  listSourcesWithRemoved,
  rebindSource,
  saveSource,
} from '../../database/sourceRepository';
import { getPathInVolume, hasKnownFilesAt, listSourceRoot } from './reachability';
import { getCanonicalPath } from './sourcePaths';

/** Finds the source whose drive has come back with the source's directory at `location`. */
const findRemountedSource = async (context, sources, { location, pathInVolume }) => {
  for (const source of sources) {
    if (
      pathInVolume !== null &&
      source.pathInVolume === pathInVolume &&
      (await listSourceRoot(context, source)).failure === 'unreachable' &&
      (await hasKnownFilesAt(context, source, location))
    ) {
      return source;
    }
  }
  return null;
};

/** Returns the source for a directory. One that was known before keeps its id and its files. */
export const addSource = async (context, { kind, location, label }) => {
  const { database, storage } = context;
  const pathInVolume = await getPathInVolume(storage, location);
  const sources = (await listSourcesWithRemoved(database)).filter((source) => source.kind === kind);

  let knownSource = sources.find(
    (source) => getCanonicalPath(source.path) === getCanonicalPath(location),
  );
  if (!knownSource) {
    knownSource = await findRemountedSource(context, sources, { location, pathInVolume });
    if (knownSource) {
      await rebindSource(database, knownSource, location);
    }
  }
  const id = await saveSource(database, {
    id: knownSource?.id,
    kind,
    path: location,
    pathInVolume,
    label,
  });
  return getSource(database, id);
};
