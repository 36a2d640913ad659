import {
  findUnchangedFileIds,
  saveFiles,
  SOURCE_FILE_TABLES,
} from '../../database/sourceFileRepository';
import { composeAccents } from '../../utils/titleKeys';

// The JavaScript for one batch must fit in a frame. The thread is free during each native call.
const BATCH_ENTRY_COUNT = 48;
// On a slow drive a part-filled batch is written after this time, so that titles keep appearing.
const MAX_BATCH_AGE_MS = 1000;

/**
 * Collects the listings of one scan, and writes their new and changed files in batches.
 * `seenFileIds` gains the id of every file that the handler accepts, changed or not.
 */
export const createFileRecorder = ({ handler, context, onProgress }) => {
  const { database, source, signal } = context;
  const seenFileIds = [];
  let primaryFileCount = 0;
  let batch = { files: [], entryCount: 0, startedAt: Date.now() };

  const writeFiles = async (files) => {
    const preparedFiles = handler.prepareBatch ? await handler.prepareBatch(files, context) : files;
    await database.write([...SOURCE_FILE_TABLES, ...handler.tables], async (transaction) => {
      const savedFiles = await saveFiles(transaction, source.id, preparedFiles);
      await handler.writeBatch(transaction, savedFiles, context);
      seenFileIds.push(...savedFiles.map((file) => file.id));
    });
  };

  const flushBatch = async () => {
    const { files } = batch;
    const unchangedIds = await findUnchangedFileIds(database, source.id, files);
    seenFileIds.push(...unchangedIds.values());
    if (unchangedIds.size < files.length) {
      await writeFiles(files.filter((_file, index) => !unchangedIds.has(index)));
    }
    primaryFileCount += files.filter((file) => file.role === 'primary').length;
    onProgress(primaryFileCount);
    batch = { files: [], entryCount: 0, startedAt: Date.now() };
  };

  const addEntry = (entry, { directory, entries }) => {
    const name = composeAccents(entry.name);
    const file = {
      directory,
      name,
      relativePath: directory + name,
      location: entry.location,
      sizeBytes: entry.sizeBytes,
      modifiedMs: entry.modifiedMs,
      siblings: entries,
    };
    file.role = handler.getFileRole(file);
    if (file.role) {
      batch.files.push(file);
    }
    batch.entryCount += 1;
  };

  const recordListing = async (listing) => {
    for (const entry of listing.entries) {
      if (signal.aborted) {
        return;
      }
      if (!entry.isDirectory) {
        addEntry(entry, listing);
      }
      if (batch.entryCount >= BATCH_ENTRY_COUNT) {
        await flushBatch();
      }
    }
    if (batch.files.length > 0 && Date.now() - batch.startedAt >= MAX_BATCH_AGE_MS) {
      await flushBatch();
    }
  };

  return { seenFileIds, recordListing, flushBatch };
};
