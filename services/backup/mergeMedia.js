// The id of a film that is tied to its directory holds its source's UUID. See getLocalFilmId.
const SOURCE_ID_PATTERN = /\|[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}\|/;

export const indexBy = (records, getKey) =>
  new Map(records.map((record) => [getKey(record), record]));

export const listTitleIds = ({ positions, watchlist, matches }) => [
  ...new Set([...positions, ...watchlist, ...matches].map(({ titleId }) => titleId)),
];

/** Maps each id without its source to the full id, or to null if several sources have it. */
const indexWithoutSource = (filmIds) => {
  const idsByKey = new Map();
  for (const id of filmIds.filter((filmId) => SOURCE_ID_PATTERN.test(filmId))) {
    const key = id.replace(SOURCE_ID_PATTERN, '||');
    idsByKey.set(key, idsByKey.has(key) ? null : id);
  }
  return idsByKey;
};

/**
 * A source has another id in each installation. Returns a Map from each of `restoredIds` to the one
 * of `scannedIds` that differs from it only by source. An ambiguous film is left out.
 */
export const pairFilmIds = (restoredIds, scannedIds) => {
  const scannedIdsByKey = indexWithoutSource(scannedIds);
  return new Map(
    [...indexWithoutSource(restoredIds)]
      .map(([key, id]) => [id, scannedIdsByKey.get(key)])
      .filter(([restoredId, scannedId]) => restoredId && scannedId),
  );
};

export const replaceFilmIds = ({ positions, watchlist, matches }, newIdsById) => {
  const getId = (id) => newIdsById.get(id) ?? id;
  const replaceTitleId = (record) => ({ ...record, titleId: getId(record.titleId) });
  return {
    positions: positions.map((row) => ({ ...replaceTitleId(row), itemId: getId(row.itemId) })),
    watchlist: watchlist.map(replaceTitleId),
    matches: matches.map(replaceTitleId),
  };
};

/** Returns the records of `backup` that `device` lacks or has in an older form. */
export const selectMediaChanges = (backup, device) => {
  const positions = indexBy(device.positions, ({ itemId }) => itemId);
  const watchlist = indexBy(device.watchlist, ({ titleId }) => titleId);
  const matches = indexBy(device.matches, ({ titleId }) => titleId);
  return {
    positions: backup.positions.filter(
      ({ itemId, updatedAt }) =>
        !positions.has(itemId) || (updatedAt ?? 0) > (positions.get(itemId).updatedAt ?? 0),
    ),
    watchlist: backup.watchlist.filter(({ titleId }) => !watchlist.has(titleId)),
    matches: backup.matches.filter(
      ({ titleId, status }) =>
        !matches.has(titleId) || (status === 'manual' && matches.get(titleId).status !== 'manual'),
    ),
  };
};
