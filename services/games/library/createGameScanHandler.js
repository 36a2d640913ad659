import PQueue from 'p-queue';

import {
  GAME_SCAN_TABLES,
  saveGameCopies,
  saveInspections,
  transferGames,
} from '../../../database/gameScanRepository';
import { getDirectorySystem } from '../../../utils/gameSystems';
import { getFileRole, isImageName } from './gameFileTypes';
import { identifyCartridge, listDirectoryNames } from './identifyGame';
import { linkGameFiles } from './linkGameFiles';

// Hides the latency of a native call without making a USB disk seek for many files at once.
const CONCURRENT_READ_COUNT = 4;

/** Returns null for a file that cannot be read. It stays unrecorded, so the next scan retries it. */
const prepareFile = async (file, { storage, source, signal }) => {
  if (signal.aborted) {
    return null;
  }
  if (isImageName(file.name)) {
    return file;
  }
  // Loaded here, to keep the text decoders and the XML parser off the startup path.
  const { inspectGameFile } = require('./inspectGameFile');
  const directoryNames = listDirectoryNames(source, file.directory);
  const directorySystem = getDirectorySystem(directoryNames);
  const inspection = await inspectGameFile(storage, { ...file, directorySystem }).catch(() => null);
  if (!inspection) {
    return null;
  }
  const game =
    inspection.type === 'cartridge' &&
    identifyCartridge({ name: file.name, directoryNames, details: inspection.details });
  return { ...file, inspection, game };
};

const prepareBatch = async (files, context) => {
  const queue = new PQueue({ concurrency: CONCURRENT_READ_COUNT });
  const preparedFiles = await queue.addAll(files.map((file) => () => prepareFile(file, context)));
  return preparedFiles.filter(Boolean);
};

const writeBatch = async (transaction, files) => {
  await saveInspections(
    transaction,
    files.filter((file) => file.inspection),
  );
  await saveGameCopies(
    transaction,
    files.filter((file) => file.game).map(({ id, game }) => ({ fileId: id, game })),
  );
};

/** The scan handler for games. Cartridges appear as they are found, and discs at the end. */
export const createGameScanHandler = () => {
  // Linking writes the box art of every source, so two scans must not do it at once.
  const linkQueue = new PQueue({ concurrency: 1 });

  return {
    tables: GAME_SCAN_TABLES,
    getFileRole,
    prepareBatch,
    writeBatch,
    writeMoves: transferGames,
    onScanCompleted: (context) => linkQueue.add(() => linkGameFiles(context)),
  };
};
