import { parseCueSheet, parsePlaylist, replaceCueReferences } from '../../utils/discSheets';
import { getFileExtension, getFileName, removeFileExtension } from '../../utils/filePaths';
import { PageError } from '../PageError';
import { checkFileSize, createInvalidRomError } from './gameFiles';

// A cue sheet with 99 tracks is a few kilobytes.
const MAX_SHEET_MEGABYTES = 1;

const normalizePath = (path) =>
  path.normalize().toLowerCase().replace(/\\/g, '/').replace(/^\.\//, '');

// A sheet saved in a legacy code page keeps only its ASCII characters intact.
const getAsciiBaseName = (path) => getFileName(normalizePath(path)).replace(/[^ -~]/g, '');

const findFile = (files, path) =>
  files.find(({ name }) => normalizePath(name) === normalizePath(path));

/** Finds the file that a sheet means, whatever letter case, separators or old directory it gives. */
const resolveReference = (files, sheet, reference) => {
  const directory = sheet.name.slice(0, -getFileName(sheet.name).length);
  return (
    findFile(files, directory + normalizePath(reference)) ??
    findFile(files, directory + getFileName(reference)) ??
    files.find(({ name }) => getAsciiBaseName(name) === getAsciiBaseName(reference))
  );
};

const throwMissingFile = (sheet, reference) => {
  throw new PageError('missingDiscFile', `${sheet.name} refers to the missing ${reference}`, {
    sheetName: getFileName(sheet.name),
    fileName: getFileName(reference),
  });
};

const planCueSheet = (files, sheet, text) => {
  const referenceCount = parseCueSheet(text).references.length;
  if (referenceCount === 0) throw createInvalidRomError(sheet.name, `${sheet.name} has no FILE`);
  // People rename a .cue and its one .bin together, and leave the sheet's text as it was.
  const renamedTrack =
    referenceCount === 1 && findFile(files, `${removeFileExtension(sheet.name)}.bin`);

  const tracks = [];
  const rewrittenText = replaceCueReferences(text, (reference) => {
    const file =
      resolveReference(files, sheet, reference) ||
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
  const readText = (sheet) => {
    checkFileSize(sheet, MAX_SHEET_MEGABYTES);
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
        ? planCueSheet(files, disc, await readText(disc))
        : [{ path: getFileName(disc.name), file: disc }];
    // Some European discs need the subchannel data in an .sbi file of the same name.
    const subchannel = findFile(files, `${removeFileExtension(disc.name)}.sbi`);
    if (!subchannel) return entries;
    return [...entries, { path: `${removeFileExtension(entries[0].path)}.sbi`, file: subchannel }];
  };

  const [game] = files;
  if (getFileExtension(game.name) !== 'm3u') return planDisc(game);

  const references = parsePlaylist(await readText(game));
  if (references.length === 0) throw createInvalidRomError(game.name, `${game.name} has no disc`);
  const discs = await Promise.all(
    references.map(async (reference, index) => {
      const disc = resolveReference(files, game, reference) ?? throwMissingFile(game, reference);
      const entries = await planDisc(disc);
      return entries.map((entry) => ({ ...entry, path: `disc${index + 1}/${entry.path}` }));
    }),
  );
  const text = `${discs.map(([{ path }]) => path).join('\n')}\n`;
  return [{ path: getFileName(game.name), text }, ...discs.flat()];
};
