import { removeFileExtension } from '../../../utils/filePaths';
import { getDirectorySystem } from '../../../utils/gameSystems';
import { getNameKey, parseGamePath } from './identifyGame';

// The directories of RetroArch, ES-DE, Skraper and Batocera: fronts of boxes first, screens last.
const ART_DIRECTORY_NAMES = [
  'named_boxarts',
  'covers',
  'box2dfront',
  'boxart',
  'images',
  'imgs',
  'miximages',
  '3dboxes',
  'named_titles',
  'named_snaps',
];
// Batocera's "-thumb" is usually the box, and its "-image" a screenshot.
const SUFFIX_PATTERN = /-(thumb|image)$/i;

const getNameKeys = (file) => {
  const { title, tags } = parseGamePath(file);
  return { fullKey: getNameKey({ title, tags }), titleKey: getNameKey({ title, tags: [] }) };
};

// RetroArch writes "&" and other characters as "_", which name keys ignore like all punctuation.
const describeImage = (file) => {
  const baseName = removeFileExtension(file.name);
  const lowerCaseNames = file.directoryNames.map((name) => name.toLowerCase());
  return {
    id: file.id,
    directoryKey: file.sourceId + file.directory,
    system: getDirectorySystem(file.directoryNames),
    layoutIndex: ART_DIRECTORY_NAMES.findIndex((name) => lowerCaseNames.includes(name)),
    isThumb: /-thumb$/i.test(baseName),
    ...getNameKeys({ ...file, name: `${baseName.replace(SUFFIX_PATTERN, '')}.png` }),
  };
};

/** Matches games with images by name, in any source. */
export const createBoxArtIndex = () => {
  const imagesByTitle = new Map();

  const addImage = (file) => {
    const image = describeImage(file);
    if (!imagesByTitle.has(image.titleKey)) {
      imagesByTitle.set(image.titleKey, []);
    }
    imagesByTitle.get(image.titleKey).push(image);
  };

  /** Returns the file id of the best image for the file that launches a game, or null. */
  const findBoxArtId = (file) => {
    const { fullKey, titleKey } = getNameKeys(file);
    const isBeside = (image) => image.directoryKey === file.sourceId + file.directory;
    const isInLayout = (image) =>
      image.layoutIndex >= 0 && (image.system === null || image.system === file.system);
    const getRank = (image) => (isBeside(image) ? -1 : image.layoutIndex);

    const [best] = (imagesByTitle.get(titleKey) ?? [])
      .filter((image) => isBeside(image) || isInLayout(image))
      .sort(
        (first, second) =>
          (second.fullKey === fullKey) - (first.fullKey === fullKey) ||
          getRank(first) - getRank(second) ||
          second.isThumb - first.isThumb,
      );
    return best?.id ?? null;
  };

  return { addImage, findBoxArtId };
};
