import { getFileExtension, splitDirectory } from '../../../utils/filePaths';
import { isHiddenName } from '../../../utils/isIgnoredDirectory';

/** The extensions that only one system's cartridges have. */
export const CARTRIDGE_SYSTEMS = new Map([
  ...['nes', 'unf', 'unif'].map((extension) => [extension, 'nes']),
  ...['sfc', 'smc', 'fig', 'swc'].map((extension) => [extension, 'snes']),
  ...['gen', 'smd'].map((extension) => [extension, 'genesis']),
  ...['z64', 'n64', 'v64'].map((extension) => [extension, 'n64']),
]);

export const CARTRIDGE_EXTENSIONS = [...CARTRIDGE_SYSTEMS.keys(), 'md', 'bin'];
export const DISC_EXTENSIONS = ['cue', 'chd', 'pbp', 'iso', 'img'];

const PRIMARY_EXTENSIONS = new Set([...CARTRIDGE_EXTENSIONS, ...DISC_EXTENSIONS, 'zip', 'm3u']);
const TRACK_EXTENSIONS = ['bin', 'img', 'iso'];
const IMAGE_PATTERN = /\.(png|jpe?g|webp)$/i;
const SUPPORT_FILE_PATTERN = /^gamelist\.xml$|\.sbi$/i;
// Firmware can have a cartridge's header.
const NON_GAME_PATTERN = /^(readme|licen[cs]e|changelog)\b.*\.md$|^(bios|scph)[-_ .\d]|\[bios\]/i;

// Each file of a directory comes with the same listing, which is searched once.
const cueSheetPresence = new WeakMap();

const hasCueSheet = (siblings) => {
  if (!cueSheetPresence.has(siblings)) {
    cueSheetPresence.set(
      siblings,
      siblings.some(({ name }) => getFileExtension(name) === 'cue'),
    );
  }
  return cueSheetPresence.get(siblings);
};

export const isImageName = (name) => IMAGE_PATTERN.test(name);

export const getFileRole = ({ name, directory, siblings }) => {
  if (isHiddenName(name)) {
    return null;
  }
  if (isImageName(name) || SUPPORT_FILE_PATTERN.test(name)) {
    return 'companion';
  }
  const extension = getFileExtension(name);
  if (
    !PRIMARY_EXTENSIONS.has(extension) ||
    NON_GAME_PATTERN.test(name) ||
    splitDirectory(directory.toLowerCase()).includes('bios')
  ) {
    return null;
  }
  return TRACK_EXTENSIONS.includes(extension) && hasCueSheet(siblings) ? 'companion' : 'primary';
};
