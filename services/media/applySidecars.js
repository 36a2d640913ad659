import {
  countDirectoryContents,
  listChangedTitleIds,
  listDirectorySidecars,
  listVideoDirectories,
  listVideoSidecars,
  saveLocalMetadata,
} from '../../database/sidecarRepository';
import { clearSourceChange } from '../../database/sourceRepository';
import { omitEmptyValues } from '../../utils/omitEmptyValues';
import { parseNameIds } from '../../utils/providerIds';

// The JavaScript for one batch should fit in a frame.
const BATCH_TITLE_COUNT = 32;

const getParentDirectory = (directory) => directory.replace(/[^/]+\/$/, '');
const getDirectoryName = (directory) => directory.split('/').at(-2) ?? '';
const getDirectoryKey = ({ sourceId, directory }) => `${sourceId}/${directory}`;

/** A show's own directory is the one above its seasons, or else the one with its episodes. */
const listCandidateDirectories = (video) =>
  video.type === 'show' && video.directory !== ''
    ? [{ ...video, directory: getParentDirectory(video.directory) }, video]
    : [video];

/** A show's directory may also hold a few extras that were taken for films. */
const holdsOnlyOneTitle = (type, { filmCount, showCount, episodeCount }) =>
  type === 'film'
    ? filmCount === 1 && showCount === 0
    : showCount === 1 && episodeCount > filmCount;

/** Returns the directories around `videos` that have `sidecars`, or `nameIds` in their own name. */
const listDescribedDirectories = async (database, videos) => {
  const directories = videos.flatMap(listCandidateDirectories).map((entry) => ({
    ...entry,
    sidecars: [],
    nameIds: omitEmptyValues(parseNameIds(getDirectoryName(entry.directory))),
  }));
  for (const sidecar of await listDirectorySidecars(database, directories)) {
    directories[sidecar.directoryIndex].sidecars.push(sidecar);
  }
  return directories.filter(
    ({ sidecars, nameIds }) => sidecars.length > 0 || Object.keys(nameIds).length > 0,
  );
};

/** Returns the `candidates` that hold one title alone. `contentsByKey` caches the counts. */
const listOwnDirectories = async (database, candidates, contentsByKey) => {
  if (candidates.length === 0) {
    return [];
  }
  const candidatesByKey = new Map(candidates.map((entry) => [getDirectoryKey(entry), entry]));
  const uncountedKeys = [...candidatesByKey.keys()].filter((key) => !contentsByKey.has(key));
  const contents = await countDirectoryContents(
    database,
    uncountedKeys.map((key) => candidatesByKey.get(key)),
  );
  uncountedKeys.forEach((key, index) => contentsByKey.set(key, contents[index]));
  return candidates.filter((entry) =>
    holdsOnlyOneTitle(entry.type, contentsByKey.get(getDirectoryKey(entry))),
  );
};

/** Returns what a sidecar says about a 'film', a 'show' or an 'episode'. */
const getSidecarFields = ({ kind, nfo, location }, ownerType) => {
  if (kind === 'nfo') {
    const { type = ownerType, ...fields } = nfo;
    return type === ownerType ? fields : {};
  }
  // An episode's only picture is its still, which is often saved as "<name>.jpg".
  const isEpisodeStill = ownerType === 'episode' && kind === 'poster';
  return { [isEpisodeStill ? 'stillPath' : `${kind}Path`]: location };
};

/** Gathers fields by id. The first value of a field wins. */
const createFieldCollector = (ids = []) => {
  const fieldsById = new Map(ids.map((id) => [id, {}]));
  return {
    addFields: (id, fields) => fieldsById.set(id, { ...fields, ...fieldsById.get(id) }),
    listRecords: () => Array.from(fieldsById, ([id, fields]) => ({ id, fields })),
  };
};

const applyToTitles = async (database, titleIds, contentsByKey) => {
  const videos = await listVideoDirectories(database, titleIds);
  const describedDirectories = await listDescribedDirectories(database, videos);
  const ownDirectories = await listOwnDirectories(database, describedDirectories, contentsByKey);
  const films = videos.filter((video) => video.type === 'film');
  const filmIds = new Set(films.map((film) => film.titleId));
  const titles = createFieldCollector(videos.map((video) => video.titleId));
  const episodes = createFieldCollector();

  for (const sidecar of await listVideoSidecars(database, titleIds)) {
    if (filmIds.has(sidecar.titleId)) {
      titles.addFields(sidecar.titleId, getSidecarFields(sidecar, 'film'));
    } else {
      episodes.addFields(sidecar.itemId, getSidecarFields(sidecar, 'episode'));
    }
  }
  for (const { titleId, type, sidecars } of ownDirectories) {
    sidecars.forEach((sidecar) => titles.addFields(titleId, getSidecarFields(sidecar, type)));
  }
  // An id in an episode's name may be the episode's own, so a show takes it from a directory only.
  for (const { titleId, name } of films) {
    titles.addFields(titleId, omitEmptyValues(parseNameIds(name)));
  }
  for (const { titleId, nameIds } of ownDirectories) {
    titles.addFields(titleId, nameIds);
  }

  await saveLocalMetadata(database, {
    titles: titles.listRecords(),
    episodes: episodes.listRecords(),
  });
};

/**
 * Gives the titles of a scanned source the text, ids and images of the files beside them. It reads
 * no file, and does nothing if the source has not changed.
 */
export const applySidecars = async ({ database, source, signal }) => {
  const titleIds = await listChangedTitleIds(database, source.id);
  const contentsByKey = new Map();
  for (let offset = 0; offset < titleIds.length; offset += BATCH_TITLE_COUNT) {
    if (signal.aborted) {
      return;
    }
    await applyToTitles(
      database,
      titleIds.slice(offset, offset + BATCH_TITLE_COUNT),
      contentsByKey,
    );
  }
  await clearSourceChange(database, source.id);
};
