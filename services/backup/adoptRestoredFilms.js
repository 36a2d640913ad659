import {
  deleteWaitingFilms,
  listScannedFilmIds,
  MEDIA_RECORD_TABLES,
  moveWatchlistEntries,
  readMediaRecords,
  readWaitingMediaRecords,
  writeMediaRecords,
} from '../../database/backup/mediaRecords';
import { listTitleIds, pairFilmIds, replaceFilmIds, selectMediaChanges } from './mergeMedia';

/**
 * Runs after a video scan. Films without a year that were restored before their source was added
 * hand their records to the films that the scan found.
 */
export const adoptRestoredFilms = async (database) => {
  const waitingRecords = await readWaitingMediaRecords(database);
  const waitingIds = listTitleIds(waitingRecords);
  if (waitingIds.length === 0) {
    return;
  }
  const newIdsById = pairFilmIds(waitingIds, await listScannedFilmIds(database));
  if (newIdsById.size === 0) {
    return;
  }
  await database.write(MEDIA_RECORD_TABLES, async (transaction) => {
    await moveWatchlistEntries(transaction, newIdsById);
    const changes = selectMediaChanges(
      replaceFilmIds(waitingRecords, newIdsById),
      await readMediaRecords(transaction),
    );
    await writeMediaRecords(transaction, { ...changes, titles: [] });
    await deleteWaitingFilms(transaction, [...newIdsById.keys()]);
  });
};
