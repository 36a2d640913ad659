import {
  findUnchangedFileIds,
  saveFiles,
  SOURCE_FILE_TABLES,
} from '../../database/sourceFileRepository';
import { markSourceChanged } from '../../database/sourceRepository';
import { composeAccents } from '../../utils/titleKeys';

// The JavaScript for one batch must fit in a frame. The thread is free during each native call.
const BATCH_ENTRY_COUNT = 48;
// Each commit waits for the disk, so a transaction holds several batches.
const TRANSACTION_FILE_COUNT = 192;
// On a slow drive fewer files are written after this time, so that titles keep appearing.
const MAXIMUM_WRITE_INTERVAL_MS = 1000;

/**
 * Collects the listings of one scan, and writes their new and changed files in batches.
 * `seenFileIds` gains the id of every file that the handler accepts, changed or not.
 */
export const createFileRecorder = ({ handler, context, onProgress }) => {
  const { database, source, signal } = context;
  const seenFileIds = [];
  let primaryFileCount = 0;
  let batch = { files: [], entryCount: 0 };
  let preparedFiles = [];
  let lastWriteAt = Date.now();

  const prepareBatch = async () => {
    const { files } = batch;
    batch = { files: [], entryCount: 0 };
    const unchangedIds = await findUnchangedFileIds(database, source.id, files);
    seenFileIds.push(...unchangedIds.values());
    const changedFiles = files.filter((_file, index) => !unchangedIds.has(index));
    if (changedFiles.length > 0) {
      preparedFiles.push(...(await handler.prepareBatch(changedFiles, context)));
    }
    primaryFileCount += files.filter((file) => file.role === 'primary').length;
  };

  const writePreparedFiles = async () => {
    if (preparedFiles.length > 0) {
      await database.write([...SOURCE_FILE_TABLES, ...handler.tables], async (transaction) => {
        const savedFiles = await saveFiles(transaction, source.id, preparedFiles);
        await handler.writeBatch(transaction, savedFiles, context);
        await markSourceChanged(transaction, source.id);
        seenFileIds.push(...savedFiles.map((file) => file.id));
      });
    }
    preparedFiles = [];
    lastWriteAt = Date.now();
    onProgress(primaryFileCount);
  };

  const isWriteOverdue = () => Date.now() - lastWriteAt >= MAXIMUM_WRITE_INTERVAL_MS;

  const flushFiles = async () => {
    await prepareBatch();
    await writePreparedFiles();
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
        await prepareBatch();
        const isUnchanged = preparedFiles.length === 0;
        if (isUnchanged || preparedFiles.length >= TRANSACTION_FILE_COUNT || isWriteOverdue()) {
          await writePreparedFiles();
        }
      }
    }
    if (isWriteOverdue()) {
      await flushFiles();
    }
  };

  return { seenFileIds, recordListing, flushFiles };
};
