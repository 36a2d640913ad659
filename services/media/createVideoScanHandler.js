import {
  listItemFiles,
  MEDIA_SCAN_TABLES,
  saveVideos,
  transferUserData,
} from '../../database/mediaScanRepository';
import { saveSidecars } from '../../database/sidecarRepository';
import { isHiddenName } from '../../utils/isIgnoredDirectory';
import { isIgnoredMediaFile } from '../../utils/isIgnoredMediaFile';
import { getSourceDirectoryNames } from '../sources/sourcePaths';
import { getLocalFilmId, identifyVideo } from './identifyVideo';
import { readSidecars } from './readSidecars';

const COMPANION_PATTERN = /\.(nfo|jpe?g|png|webp|srt|vtt)$/i;
// A source may be a season's directory, and then its parent names the show.
const SOURCE_DIRECTORY_NAME_COUNT = 2;

const isVideo = (file) => file.role === 'primary';

const getFileRole = ({ name, relativePath, sizeBytes }) => {
  if (COMPANION_PATTERN.test(name)) {
    return isHiddenName(name) ? null : 'companion';
  }
  return isIgnoredMediaFile(relativePath, sizeBytes) ? null : 'primary';
};

const identifyFiles = (files, source) => {
  const options = {
    sourceId: source.id,
    pathPrefix: getSourceDirectoryNames(source)
      .slice(-SOURCE_DIRECTORY_NAME_COUNT)
      .map((name) => `${name}/`)
      .join(''),
    currentYear: new Date().getFullYear(),
  };
  return files.map((file) =>
    isVideo(file) ? { ...file, media: identifyVideo(file, options) } : file,
  );
};

const isDifferentVideo = (first, second) =>
  first.directory !== second.directory &&
  (first.sizeBytes === null || first.sizeBytes !== second.sizeBytes);

/** Keeps "Holiday/clip 2019.mp4" apart from "Wedding/clip 2019.mp4", unless they are one size. */
const separateSameNamedFilms = async (transaction, files, source) => {
  const isFilm = (file) => file.media.type === 'film';
  const filmIds = files.filter(isFilm).map((file) => file.media.itemId);
  if (filmIds.length === 0) {
    return files;
  }
  const knownFiles = await listItemFiles(transaction, source.id, filmIds);
  const firstFiles = new Map(knownFiles.map((file) => [`${file.itemId}/${file.name}`, file]));

  return files.map((file) => {
    if (!isFilm(file)) {
      return file;
    }
    const key = `${file.media.itemId}/${file.name}`;
    if (!firstFiles.has(key)) {
      firstFiles.set(key, file);
    }
    if (!isDifferentVideo(firstFiles.get(key), file)) {
      return file;
    }
    const id = getLocalFilmId(file.media.itemId, source.id, file.directory);
    return { ...file, media: { ...file.media, titleId: id, itemId: id } };
  });
};

/** The scan handler for films and shows. See docs/scanning.md. */
export const createVideoScanHandler = ({ onScanCompleted } = {}) => ({
  tables: MEDIA_SCAN_TABLES,
  getFileRole,
  prepareBatch: async (files, { storage, source }) =>
    identifyFiles(await readSidecars(files, storage), source),
  writeBatch: async (transaction, files, { source }) => {
    const videos = await separateSameNamedFilms(transaction, files.filter(isVideo), source);
    await saveVideos(transaction, videos);
    await saveSidecars(
      transaction,
      files.filter((file) => file.sidecar),
    );
  },
  writeMoves: transferUserData,
  onScanCompleted,
});
