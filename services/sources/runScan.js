import {
  findMovedFiles,
  hideFilesExcept,
  listFileIdsWithin,
  transferFiles,
} from '../../database/sourceFileRepository';
import {
  listSourcesWithRemoved,
  recordCompletedScan,
  recordScanEnd,
  setSourceStatus,
  updateFileCount,
} from '../../database/sourceRepository';
import { createFileRecorder } from './createFileRecorder';
import { listSourceRoot, locateSource } from './reachability';
import { areOverlapping, getNestedDirectory } from './sourcePaths';
import { traverseDirectories } from './traverseDirectories';

/**
 * A file belongs to the innermost source that contains it and is not removed. Takes over the rows
 * that are this source's by that rule, and returns the directories that belong to inner sources.
 */
const resolveOverlaps = async ({ database, source }) => {
  const others = (await listSourcesWithRemoved(database)).filter(
    (other) => other.id !== source.id && areOverlapping(source, other),
  );
  const innerSourceDirectories = new Set();
  for (const other of others) {
    const innerDirectory = getNestedDirectory(source, other);
    if (innerDirectory !== null && !other.isRemoved) {
      innerSourceDirectories.add(innerDirectory);
      continue;
    }
    await database.write(['sources', 'source_files'], async (transaction) => {
      await transferFiles(
        transaction,
        { sourceId: other.id, directory: getNestedDirectory(other, source) ?? '' },
        { sourceId: source.id, directory: innerDirectory ?? '' },
      );
      await updateFileCount(transaction, other.id);
    });
  }
  return innerSourceDirectories;
};

/** `unverifiedFileIds` are below a directory whose listing failed or was empty. */
const commitScan = ({ handler, context, seenFileIds, unverifiedFileIds }) => {
  const { database, source } = context;
  return database.write(['source_files', ...handler.tables], async (transaction) => {
    const moves = await findMovedFiles(transaction, source.id, seenFileIds);
    const movedFileIds = new Set(moves.map((move) => move.fromFileId));
    const keptFileIds = seenFileIds.concat(unverifiedFileIds.filter((id) => !movedFileIds.has(id)));
    await hideFilesExcept(transaction, source.id, keptFileIds);
    if (moves.length > 0) {
      await handler.writeMoves?.(transaction, moves, context);
    }
    await recordCompletedScan(transaction, source.id);
  });
};

const scanFiles = async ({ handler, context, rootEntries, onProgress }) => {
  const { database, storage, source, signal } = context;
  const recorder = createFileRecorder({ handler, context, onProgress });
  let unverifiedFileIds = [];

  await traverseDirectories(storage, {
    rootEntries,
    skippedDirectories: await resolveOverlaps(context),
    signal,
    visitListing: async (listing) => {
      if (listing.entries.length > 0) {
        await recorder.recordListing(listing);
      } else {
        const fileIds = await listFileIdsWithin(database, source.id, listing.directory);
        unverifiedFileIds = unverifiedFileIds.concat(fileIds);
      }
    },
  });
  if (signal.aborted) {
    return 'cancelled';
  }
  await recorder.flushFiles();

  // A drive that was pulled during the scan must not look like one whose files were deleted.
  const { failure } = await listSourceRoot(context, source);
  if (failure) {
    return failure;
  }
  await commitScan({ handler, context, seenFileIds: recorder.seenFileIds, unverifiedFileIds });
  return 'completed';
};

/** Scans one source with `handler`, keeps its status up to date, and returns the outcome. */
export const runScan = async ({
  database,
  storage,
  handler,
  source,
  signal,
  isAutomatic,
  onProgress,
}) => {
  const located = await locateSource({ database, storage }, source);
  if (located.failure) {
    await setSourceStatus(database, source.id, located.failure);
    return located.failure;
  }

  const context = { database, storage, source: located.source, signal, isAutomatic };
  let outcome;
  await setSourceStatus(database, source.id, 'scanning');
  try {
    outcome = await scanFiles({ handler, context, rootEntries: located.entries, onProgress });
  } finally {
    const isLost = outcome === 'unreachable' || outcome === 'accessNeeded';
    await recordScanEnd(database, source.id, isLost ? outcome : 'idle');
  }
  if (outcome === 'completed') {
    await handler.onScanCompleted?.(context);
  }
  return outcome;
};
