import {
  LISTED_VALUES,
  METADATA_TABLES,
  serializeMetadata,
  updateShownMetadata,
} from './shownMetadata';

/** Removes TMDB's text and image paths from `titleIds` and their episodes. Their matches stay. */
export const clearProviderMetadata = async (transaction, titleIds) => {
  const parameters = [JSON.stringify(titleIds)];
  const assignments = "provider_metadata = '{}', metadata_fetched_at = NULL";
  await transaction.run(
    `UPDATE titles SET ${assignments} WHERE id IN ${LISTED_VALUES}`,
    parameters,
  );
  await transaction.run(
    `UPDATE media_items SET ${assignments} WHERE title_id IN ${LISTED_VALUES}`,
    parameters,
  );
  await updateShownMetadata(transaction, titleIds);
};

export const dropProviderMetadata = (database, titleIds) =>
  database.write(METADATA_TABLES, (transaction) => clearProviderMetadata(transaction, titleIds));

const selectTitleFields = (record) => {
  const { title, year, overview, genres, runtimeSec, posterSource, backdropSource } = record;
  return { title, year, overview, genres, runtimeSec, posterSource, backdropSource };
};

/**
 * Replaces a title's match with `record`, fetched in `language`; null means no match. The episodes
 * lose their provider text until saveEpisodes. Only a manual match replaces a manual one.
 */
export const saveMatch = (database, titleId, { record, language, isManual }) =>
  database.write(METADATA_TABLES, async (transaction) => {
    const automaticStatus = record ? 'matched' : 'unmatched';
    const { changeCount } = await transaction.run(
      `UPDATE titles SET match_id = ?, match_type = ?, match_status = ?, needs_lookup = 0
       WHERE id = ? AND (? OR match_status <> 'manual')`,
      [
        record && String(record.id),
        record && record.type,
        isManual ? 'manual' : automaticStatus,
        titleId,
        Number(isManual),
      ],
    );
    if (changeCount === 0) {
      return;
    }
    await clearProviderMetadata(transaction, [titleId]);
    if (record) {
      await transaction.run(
        `UPDATE titles SET provider_metadata = ?, metadata_fetched_at = ?, metadata_language = ?,
           needs_images = 1
         WHERE id = ?`,
        [serializeMetadata(selectTitleFields(record)), Date.now(), language, titleId],
      );
      await updateShownMetadata(transaction, [titleId]);
    }
  });

/** Each of `episodes` is `{ itemId, record }`, without a record if TMDB does not list it. */
export const saveEpisodes = (database, titleId, episodes) =>
  database.write(METADATA_TABLES, async (transaction) => {
    const rows = episodes.map(({ itemId, record = {} }) => [itemId, serializeMetadata(record)]);
    await transaction.run(
      `UPDATE media_items SET provider_metadata = value ->> 1, metadata_fetched_at = ?
       FROM json_each(?) WHERE media_items.id = value ->> 0`,
      [Date.now(), JSON.stringify(rows)],
    );
    await transaction.run('UPDATE titles SET needs_images = 1 WHERE id = ?', [titleId]);
    await updateShownMetadata(transaction, [titleId]);
  });

const buildMissingImageQuery = (table, kind) => `
  SELECT '${kind}' AS kind, ${table}.id AS ownerId,
    ${table}.provider_metadata ->> '${kind}Source' AS source
  FROM titles ${table === 'titles' ? '' : 'CROSS JOIN media_items ON title_id = titles.id'}
  WHERE titles.id = ? AND source IS NOT NULL AND ${table}.provider_metadata ->> '${kind}Path' IS NULL
    AND (match_status = 'manual' OR ${table}.local_metadata ->> '${kind}Path' IS NULL)
`;

/** Returns `{ kind, ownerId, source }` for each image of a title that would show but is not saved. */
export const listMissingImages = (database, titleId) =>
  database.getAll(
    [
      buildMissingImageQuery('titles', 'poster'),
      buildMissingImageQuery('titles', 'backdrop'),
      buildMissingImageQuery('media_items', 'still'),
    ].join(' UNION ALL '),
    [titleId, titleId, titleId],
  );

/** Records the `path` of each of `images`, which come from listMissingImages. */
export const saveImagePaths = (database, titleId, { images, isComplete }) =>
  database.write(METADATA_TABLES, async (transaction) => {
    for (const { kind, ownerId, path } of images) {
      await transaction.run(
        `UPDATE ${kind === 'still' ? 'media_items' : 'titles'}
         SET provider_metadata = json_set(provider_metadata, ?, ?) WHERE id = ?`,
        [`$.${kind}Path`, path, ownerId],
      );
    }
    await transaction.run('UPDATE titles SET needs_images = ? WHERE id = ?', [
      Number(!isComplete),
      titleId,
    ]);
    await updateShownMetadata(transaction, [titleId]);
  });

/** Records that no downloaded image exists any more, so that each is downloaded again. */
export const clearImagePaths = (database) =>
  database.write(METADATA_TABLES, async (transaction) => {
    await transaction.run(
      `UPDATE media_items SET provider_metadata = json_remove(provider_metadata, '$.stillPath')
       WHERE metadata_fetched_at IS NOT NULL`,
      [],
    );
    const titles = await transaction.getAll(
      `UPDATE titles SET needs_images = 1,
         provider_metadata = json_remove(provider_metadata, '$.posterPath', '$.backdropPath')
       WHERE metadata_fetched_at IS NOT NULL RETURNING id`,
      [],
    );
    await updateShownMetadata(
      transaction,
      titles.map((title) => title.id),
    );
  });

export const hasImagePaths = async (database) =>
  (await database.getFirst(
    `SELECT 1 FROM titles WHERE metadata_fetched_at IS NOT NULL
       AND coalesce(provider_metadata ->> 'posterPath', provider_metadata ->> 'backdropPath') NOT NULL
     LIMIT 1`,
    [],
  )) !== null;
