import { removeFileExtension, splitDirectory } from '../../../utils/filePaths';
import { parseRomName } from '../../../utils/parseRomName';
import { getComparableTitle, getSortTitle } from '../../../utils/titleKeys';
import { getSourceDirectoryNames } from '../../sources/sourcePaths';

// A file with such a name is known by its directory, as in "Title/EBOOT.PBP" or "Title/cover.jpg".
const GENERIC_TITLE_PATTERN = /^(eboot|game|rom|dis[ck]|track ?\d*|cover|folder|boxart|front)?$/i;
const REGION_PATTERN = /^(usa?|eu(r|rope)?|jp|japan|world|pal|ntsc(-[uj])?|rev ?\w)$/i;

/** Returns the names of the directories from a file's volume down to the file. */
export const listDirectoryNames = (source, directory) => [
  ...getSourceDirectoryNames(source),
  ...splitDirectory(directory),
];

/** Returns `parseRomName` of a file, with what its `directoryNames` add to a bare name. */
export const parseGamePath = ({ name, directoryNames }) => {
  const baseName = removeFileExtension(name);
  const own = parseRomName(baseName);
  const parent = GENERIC_TITLE_PATTERN.test(own.title) && parseRomName(directoryNames.at(-1) ?? '');
  const tags = parent ? [...parent.tags, ...own.tags] : own.tags;
  return {
    ...own,
    title: (parent && parent.title) || own.title || baseName,
    discNumber: own.discNumber ?? (parent ? parent.discNumber : null),
    tags:
      tags.length > 0
        ? tags
        : directoryNames.filter((directoryName) => REGION_PATTERN.test(directoryName)),
  };
};

/** Returns a title and its tags without case or punctuation. */
export const getNameKey = ({ title, tags }) => [title, ...tags].map(getComparableTitle).join('/');

const describeGame = ({ id, system, title, tags }) => ({
  id,
  system,
  title,
  sortTitle: getSortTitle(title),
  edition: tags.join(', '),
});

// Saves are keyed on a game's id, so these two functions must give the same ids in every release.

/** A cartridge is its name, tags and fingerprint, whether zipped or not. */
export const identifyCartridge = (file) => {
  const { system, fingerprint } = file.details;
  const name = parseGamePath(file);
  return describeGame({ ...name, system, id: `${system}:${getNameKey(name)}:${fingerprint}` });
};

/**
 * A disc game is the name and tags of its first disc, so it survives a conversion to .chd or a new
 * .m3u. Without tags, only the disc's size tells two regions apart.
 */
export const identifyDiscGame = ({ title, firstDisc }) => {
  const { parsedName, sizeBytes } = firstDisc;
  const suffix = parsedName.tags.length > 0 ? '' : `:${sizeBytes}`;
  const id = `ps1:${getNameKey(parsedName)}${suffix}`;
  return describeGame({ id, system: 'ps1', title, tags: parsedName.tags });
};
