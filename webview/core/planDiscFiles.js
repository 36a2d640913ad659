import {
  parseCueSheet,
  parsePlaylist,
  replaceCueReferences,
  replaceNonBreakingSpaces,
} from '../../utils/discSheets';
import { getFileExtension, getFileName, removeFileExtension } from '../../utils/filePaths';
import { PageError } from '../PageError';
import { checkFileSize, createInvalidRomError } from './gameFiles';

// A cue sheet with 99 tracks is a few kilobytes.
const MAXIMUM_SHEET_MEGABYTES = 1;
// A CD has at most 99 tracks, and no game has that many discs.
export const MAXIMUM_SHEET_REFERENCES = 99;

const normalizePath = (path) =>
  replaceNonBreakingSpaces(path.normalize()).toLowerCase().replace(/\\/g, '/').replace(/^\.\//, '');

// A sheet saved in a legacy code page keeps only its ASCII characters intact.
const getAsciiBaseName = (path) => getFileName(normalizePath(path)).replace(/[^ -~]/g, '');

/** Returns `findByPath` and `findByAsciiName`, which look a path up among `files`. */
const createFileIndex = (files) => {
  const filesByPath = new Map();
  const filesByAsciiName = new Map();
  for (const file of files) {
    const asciiName = getAsciiBaseName(file.name);
    filesByPath.set(normalizePath(file.name), file);
    // A name that several files have resolves to none: a guess could be the wrong track.
    filesByAsciiName.set(asciiName, filesByAsciiName.has(asciiName) ? null : file);
  }
  return {
    findByPath: (path) => filesByPath.get(normalizePath(path)),
    findByAsciiName: (path) => filesByAsciiName.get(getAsciiBaseName(path)),
  };
};

const checkReferenceCount = (sheet, references) => {
  if (references.length === 0 || references.length > MAXIMUM_SHEET_REFERENCES) {
    throw createInvalidRomError(sheet.name, `${sheet.name} refers to ${references.length} files`);
  }
};

/** Finds the file that a sheet means, whatever letter case, separators or old directory it gives. */
const resolveReference = (fileIndex, sheet, reference) => {
  const directory = sheet.name.slice(0, -getFileName(sheet.name).length);
  return (
    fileIndex.findByPath(directory + normalizePath(reference)) ??
    fileIndex.findByPath(directory + getFileName(reference)) ??
    fileIndex.findByAsciiName(reference)
  );
};

const throwMissingFile = (sheet, reference) => {
  throw new PageError('missingDiscFile', `${sheet.name} refers to the missing ${reference}`, {
    sheetName: getFileName(sheet.name),
    fileName: getFileName(reference),
  });
};

const planCueSheet = (fileIndex, sheet, text) => {
  const { references } = parseCueSheet(text);
  checkReferenceCount(sheet, references);
  // People rename a .cue and its one .bin together, and leave the sheet's text as it was.
  const renamedTrack =
    references.length === 1 && fileIndex.findByPath(`${removeFileExtension(sheet.name)}.bin`);

  const tracks = [];
  const rewrittenText = replaceCueReferences(text, (reference) => {
    const file =
      resolveReference(fileIndex, sheet, reference) ||
      renamedTrack ||
      throwMissingFile(sheet, reference);
    tracks.push({ path: getFileName(file.name), file });
    return getFileName(file.name);
  });
  return [{ path: getFileName(sheet.name), text: rewrittenText }, ...tracks];
};

/**
 * Returns the entries of a disc game for the core's file system, the one to launch first. Each is
 * `{ path, text }` for a rewritten sheet or `{ path, file }` for an image. `files[0]` is the game.
 */
export const planDiscFiles = async (files, readSheet) => {
  const fileIndex = createFileIndex(files);

  const readText = (sheet) => {
    checkFileSize(sheet, MAXIMUM_SHEET_MEGABYTES);
    return readSheet(sheet);
  };

  const planDisc = async (disc) => {
    if (getFileExtension(disc.name) === 'zip') {
      throw new PageError('zippedDisc', `${disc.name} is a zipped disc`, {
        fileName: getFileName(disc.name),
      });
    }
    const entries =
      getFileExtension(disc.name) === 'cue'
        ? planCueSheet(fileIndex, disc, await readText(disc))
        : [{ path: getFileName(disc.name), file: disc }];
    // Some European discs need the subchannel data in an .sbi file of the same name.
    const subchannel = fileIndex.findByPath(`${removeFileExtension(disc.name)}.sbi`);
    if (!subchannel) return entries;
    return [...entries, { path: `${removeFileExtension(entries[0].path)}.sbi`, file: subchannel }];
  };

  const [game] = files;
  if (getFileExtension(game.name) !== 'm3u') return planDisc(game);

  const references = parsePlaylist(await readText(game));
  checkReferenceCount(game, references);
  const discs = await Promise.all(
    references.map(async (reference, index) => {
      const disc =
        resolveReference(fileIndex, game, reference) ?? throwMissingFile(game, reference);
      const entries = await planDisc(disc);
      return entries.map((entry) => ({ ...entry, path: `disc${index + 1}/${entry.path}` }));
    }),
  );
  const text = `${discs.map(([{ path }]) => path).join('\n')}\n`;
  return [{ path: getFileName(game.name), text }, ...discs.flat()];
};
