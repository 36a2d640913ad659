import {
  deleteDiscCopiesExcept,
  listScannedFiles,
  saveBoxArt,
  saveGameCopies,
} from '../../../database/gameScanRepository';
import {
  clearSourceChange,
  isSourceChanged,
  listSources,
} from '../../../database/sourceRepository';
import { createBoxArtIndex } from './createBoxArtIndex';
import { createPathIndex } from './createPathIndex';
import { isImageName } from './gameFileTypes';
import { createDiscCopy, createDiscGrouper } from './groupDiscs';
import { listDirectoryNames } from './identifyGame';

// The JavaScript thread is free during the database call between two batches.
const BATCH_FILE_COUNT = 40;
const BATCH_LIST_ENTRY_COUNT = 250;

const splitIntoBatches = (elements, size) =>
  Array.from({ length: Math.ceil(elements.length / size) }, (_, index) =>
    elements.slice(index * size, (index + 1) * size),
  );

/** Calls `visitFiles(files)` with each batch of a source's present files, until a cancel. */
const visitSourceFiles = async ({ database, signal }, source, visitFiles) => {
  let rows = [];
  do {
    rows = await listScannedFiles(database, source.id, {
      after: rows.at(-1),
      limit: BATCH_FILE_COUNT,
    });
    await visitFiles(
      rows.map((row) => ({
        ...row,
        sourceId: source.id,
        directoryNames: listDirectoryNames(source, row.directory),
      })),
    );
  } while (rows.length === BATCH_FILE_COUNT && !signal.aborted);
};

const indexSource = async (context, source, boxArtIndex) => {
  const pathIndex = createPathIndex();
  const gameLists = [];
  await visitSourceFiles(context, source, (files) => {
    files.forEach(pathIndex.addFile);
    files.filter((file) => isImageName(file.name)).forEach(boxArtIndex.addImage);
    gameLists.push(...files.filter((file) => file.type === 'gameList'));
  });
  return { source, pathIndex, gameLists };
};

const saveDiscGames = async (context, { source, pathIndex }) => {
  const grouper = createDiscGrouper(pathIndex);
  await visitSourceFiles(context, source, (files) => files.forEach(grouper.addFile));
  if (context.signal.aborted) {
    return;
  }
  const launchFileIds = [];
  for (const sets of splitIntoBatches(grouper.listSets(), BATCH_FILE_COUNT)) {
    const copies = sets.map(createDiscCopy);
    launchFileIds.push(...copies.map((copy) => copy.fileId));
    await context.database.write(['games'], (transaction) => saveGameCopies(transaction, copies));
  }
  await deleteDiscCopiesExcept(context.database, source.id, launchFileIds);
};

/** Gives each ROM the image that a gamelist.xml names, and returns the file ids of those ROMs. */
const saveListedBoxArt = async ({ database, signal }, { pathIndex, gameLists }) => {
  const romIds = new Set();
  for (const { directory, details } of gameLists) {
    for (const entries of splitIntoBatches(details.games, BATCH_LIST_ENTRY_COUNT)) {
      if (signal.aborted) {
        return romIds;
      }
      const matches = entries
        .map((paths) => paths.map((path) => pathIndex.findFile(directory, path)?.id))
        .map(([romId, ...imageIds]) => [romId, imageIds.find(Boolean)])
        .filter(([romId, imageId]) => romId && imageId);
      await saveBoxArt(database, matches);
      matches.forEach(([romId]) => romIds.add(romId));
    }
  }
  return romIds;
};

const matchBoxArt = async (context, sourceIndex, boxArtIndex) => {
  const listedRomIds = await saveListedBoxArt(context, sourceIndex);
  return visitSourceFiles(context, sourceIndex.source, async (files) => {
    const changes = files
      .filter((file) => file.system !== null && !listedRomIds.has(file.id))
      .map((file) => ({ file, imageId: boxArtIndex.findBoxArtId(file) }))
      .filter(({ file, imageId }) => imageId !== file.boxArtFileId);
    if (changes.length > 0 && !context.signal.aborted) {
      await saveBoxArt(
        context.database,
        changes.map(({ file, imageId }) => [file.id, imageId]),
      );
    }
  });
};

/**
 * Does what needs a whole source: groups its discs into games, and matches box art. Images may be
 * in one source and their games in another, so box art is matched for all of them.
 */
export const linkGameFiles = async (context) => {
  const { database, source, signal } = context;
  if (!(await isSourceChanged(database, source.id))) {
    return;
  }
  const boxArtIndex = createBoxArtIndex();
  const sourceIndexes = [];
  for (const gameSource of (await listSources(database)).filter(({ kind }) => kind === 'games')) {
    const sourceIndex = await indexSource(context, gameSource, boxArtIndex);
    sourceIndexes.push(sourceIndex);
    if (gameSource.id === source.id) {
      await saveDiscGames(context, sourceIndex);
    }
  }
  for (const sourceIndex of sourceIndexes) {
    await matchBoxArt(context, sourceIndex, boxArtIndex);
  }
  if (!signal.aborted) {
    await clearSourceChange(database, source.id);
  }
};
