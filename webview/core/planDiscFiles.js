import { PageError } from '../PageError';
import {
  checkFileSize,
  createInvalidRomError,
  getBaseName,
  getExtension,
  removeExtension,
} from './gameFiles';

// A cue sheet with 99 tracks is a few kilobytes.
const MAX_SHEET_MEGABYTES = 1;
const CUE_FILE_COMMAND = /^FILE\s+(?:"([^"]*)"|(\S+))/i;

const normalizePath = (path) =>
  path.normalize().toLowerCase().replace(/\\/g, '/').replace(/^\.\//, '');

// A sheet saved in a legacy code page keeps only its ASCII characters intact.
const getAsciiBaseName = (path) => getBaseName(normalizePath(path)).replace(/[^ -~]/g, '');

const splitLines = (text) =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);

const findFile = (files, path) =>
  files.find(({ name }) => normalizePath(name) === normalizePath(path));

/** Finds the file that a sheet means, whatever letter case, separators or old directory it gives. */
const resolveReference = (files, sheet, reference) => {
  const directory = sheet.name.slice(0, -getBaseName(sheet.name).length);
  return (
    findFile(files, directory + normalizePath(reference)) ??
    findFile(files, directory + getBaseName(reference)) ??
    files.find(({ name }) => getAsciiBaseName(name) === getAsciiBaseName(reference))
  );
};

const throwMissingFile = (sheet, reference) => {
  throw new PageError('missingDiscFile', `${sheet.name} refers to the missing ${reference}`, {
    sheetName: getBaseName(sheet.name),
    fileName: getBaseName(reference),
  });
};

const planCueSheet = (files, sheet, lines) => {
  const references = lines.map((line) => CUE_FILE_COMMAND.exec(line));
  const referenceCount = references.filter(Boolean).length;
  if (referenceCount === 0) throw createInvalidRomError(sheet.name, `${sheet.name} has no FILE`);
  // People rename a .cue and its one .bin together, and leave the sheet's text as it was.
  const renamedTrack =
    referenceCount === 1 && findFile(files, `${removeExtension(sheet.name)}.bin`);

  const tracks = [];
  const rewrittenLines = lines.map((line, index) => {
    if (!references[index]) return line;
    const reference = references[index][1] ?? references[index][2];
    const file =
      resolveReference(files, sheet, reference) ||
      renamedTrack ||
      throwMissingFile(sheet, reference);
    tracks.push({ path: getBaseName(file.name), file });
    return line.replace(CUE_FILE_COMMAND, () => `FILE "${getBaseName(file.name)}"`);
  });
  return [{ path: getBaseName(sheet.name), text: `${rewrittenLines.join('\n')}\n` }, ...tracks];
};

/**
 * Returns the entries of a disc game for the core's file system, the one to launch first. Each is
 * `{ path, text }` for a rewritten sheet or `{ path, file }` for an image. `files[0]` is the game.
 */
export const planDiscFiles = async (files, readSheet) => {
  const readLines = async (sheet) => {
    checkFileSize(sheet, MAX_SHEET_MEGABYTES);
    return splitLines(await readSheet(sheet));
  };

  const planDisc = async (disc) => {
    if (getExtension(disc.name) === 'zip') {
      throw new PageError('zippedDisc', `${disc.name} is a zipped disc`, {
        fileName: getBaseName(disc.name),
      });
    }
    const entries =
      getExtension(disc.name) === 'cue'
        ? planCueSheet(files, disc, await readLines(disc))
        : [{ path: getBaseName(disc.name), file: disc }];
    // Some European discs need the subchannel data in an .sbi file of the same name.
    const subchannel = findFile(files, `${removeExtension(disc.name)}.sbi`);
    if (!subchannel) return entries;
    return [...entries, { path: `${removeExtension(entries[0].path)}.sbi`, file: subchannel }];
  };

  const [game] = files;
  if (getExtension(game.name) !== 'm3u') return planDisc(game);

  const references = (await readLines(game)).filter((line) => !line.startsWith('#'));
  if (references.length === 0) throw createInvalidRomError(game.name, `${game.name} has no disc`);
  const discs = await Promise.all(
    references.map(async (line, index) => {
      // RetroArch playlists may add "|label" to a path.
      const [reference] = line.split('|');
      const disc = resolveReference(files, game, reference) ?? throwMissingFile(game, reference);
      const entries = await planDisc(disc);
      return entries.map((entry) => ({ ...entry, path: `disc${index + 1}/${entry.path}` }));
    }),
  );
  const text = `${discs.map(([{ path }]) => path).join('\n')}\n`;
  return [{ path: getBaseName(game.name), text }, ...discs.flat()];
};
