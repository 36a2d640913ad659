import {
  getFileExtension,
  getRelativePath,
  removeFileExtension,
  splitDirectory,
} from '../../../utils/filePaths';
import { groupBy } from '../../../utils/groupBy';
import { parseRomName } from '../../../utils/parseRomName';
import { getNameKey, identifyDiscGame, parseGamePath } from './identifyGame';

// A disc is `{ file, tracks, subchannel, parsedName, sizeBytes }`, where `file` launches it.

const findSibling = (pathIndex, file, extension) =>
  pathIndex.findFile(file.directory, `${removeFileExtension(file.name)}.${extension}`);

const findReferences = (pathIndex, sheet) =>
  sheet.details.references
    .map((reference) => pathIndex.findFile(sheet.directory, reference))
    .filter(Boolean);

const findTracks = (pathIndex, cueSheet) => {
  const tracks = findReferences(pathIndex, cueSheet);
  // People rename a .cue and its one .bin together, and leave the sheet's text as it was.
  return tracks.length > 0 ? tracks : [findSibling(pathIndex, cueSheet, 'bin')].filter(Boolean);
};

const createDisc = (pathIndex, file) => {
  const tracks = file.type === 'cue' ? findTracks(pathIndex, file) : [];
  return {
    file,
    tracks,
    subchannel: findSibling(pathIndex, file, 'sbi'),
    parsedName: parseGamePath(file),
    sizeBytes: (tracks[0] ?? file).sizeBytes,
  };
};

/** Returns the copy, for `saveGameCopies`, of one of a grouper's sets. */
export const createDiscCopy = ({ playlist, discs }) => {
  const launchFile = playlist ?? discs[0].file;
  const describeFile = (file, discNumber = null) => ({
    fileId: file.id,
    name: getRelativePath(launchFile.directory, file.directory + file.name),
    discNumber,
  });
  const isNumbered = !playlist && discs.length > 1;

  return {
    fileId: launchFile.id,
    game: identifyDiscGame({ title: parseGamePath(launchFile).title, firstDisc: discs[0] }),
    discFiles: [
      ...(playlist ? [describeFile(playlist)] : []),
      ...discs.flatMap(({ file, tracks, subchannel, parsedName }) => [
        describeFile(file, isNumbered ? parsedName.discNumber : null),
        ...[...new Set(tracks), subchannel].filter(Boolean).map((part) => describeFile(part)),
      ]),
    ],
  };
};

/** The discs of a set share a name, and a directory unless each disc has one of its own. */
const getSetKey = ({ file, parsedName: { title, tags, discTags } }) => {
  const directoryNames = splitDirectory(file.directory);
  if (parseRomName(directoryNames.at(-1) ?? '').discNumber !== null) {
    directoryNames.pop();
  }
  const sharedTags = tags.slice(0, tags.length - discTags.length);
  return [...directoryNames, getNameKey({ title, tags: sharedTags })].join('/');
};

const getVariant = ({ file, parsedName }) =>
  [getFileExtension(file.name), ...parsedName.discTags].join('/');

/** Each first disc, such as "(Disc 1)" and "(Disc 1) (Rev 1)", starts a set of its own. */
const splitIntoSets = (discs) => {
  const [firstDiscs, ...laterDiscs] = groupBy(discs, (disc) => disc.parsedName.discNumber).sort(
    ([first], [second]) => first.parsedName.discNumber - second.parsedName.discNumber,
  );
  return firstDiscs.map((firstDisc) => [
    firstDisc,
    ...laterDiscs.map(
      (choices) => choices.find((disc) => getVariant(disc) === getVariant(firstDisc)) ?? choices[0],
    ),
  ]);
};

/**
 * Collects the files of one source into PS1 games. Call `addFile` for every file, once they are all
 * in `pathIndex`. `listSets` then returns one `{ playlist, discs }` for each game.
 */
export const createDiscGrouper = (pathIndex) => {
  const discsByFileId = new Map();
  const playlists = [];

  const addFile = (file) => {
    if (file.type === 'playlist') {
      playlists.push(file);
    } else if (file.type === 'cue' || file.type === 'disc') {
      discsByFileId.set(file.id, createDisc(pathIndex, file));
    }
  };

  const listSets = () => {
    const playlistSets = playlists
      .map((playlist) => ({
        playlist,
        discs: findReferences(pathIndex, playlist)
          .map((file) => discsByFileId.get(file.id))
          .filter(Boolean),
      }))
      .filter(({ discs }) => discs.length > 0);
    const allDiscs = [...discsByFileId.values()];
    const usedFileIds = new Set([
      ...allDiscs.flatMap((disc) => disc.tracks.map((track) => track.id)),
      ...playlistSets.flatMap(({ discs }) => discs.map((disc) => disc.file.id)),
    ]);
    const looseDiscs = allDiscs.filter((disc) => !usedFileIds.has(disc.file.id));
    const isNumbered = (disc) => disc.parsedName.discNumber !== null;

    return [
      ...playlistSets,
      ...looseDiscs.filter((disc) => !isNumbered(disc)).map((disc) => ({ discs: [disc] })),
      ...groupBy(looseDiscs.filter(isNumbered), getSetKey)
        .flatMap(splitIntoSets)
        .map((discs) => ({ discs })),
    ];
  };

  return { addFile, listSets };
};
