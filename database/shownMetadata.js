import { omitEmptyValues } from '../utils/omitEmptyValues';
import { getSortTitle } from '../utils/titleKeys';

/** The tables that a change of metadata writes. */
export const METADATA_TABLES = ['titles', 'media_items'];

/** A subquery for the values of a JSON array parameter. */
export const LISTED_VALUES = '(SELECT value FROM json_each(?))';

/** Returns the JSON for a `local_metadata` or `provider_metadata` column. */
export const serializeMetadata = (fields) =>
  JSON.stringify(
    omitEmptyValues({ ...fields, sortTitle: fields.title && getSortTitle(fields.title) }),
  );

// The fields of json_patch's second parameter win.
const buildMergedMetadata = (table) => `iif(titles.match_status = 'manual',
  json_patch(${table}.local_metadata, ${table}.provider_metadata),
  json_patch(${table}.provider_metadata, ${table}.local_metadata))`;

/**
 * Rewrites the columns that screens show for `titleIds` and their episodes. Each field comes from
 * the first that has it: a manual match, local files, an automatic match, the file name.
 */
export const updateShownMetadata = async (transaction, titleIds) => {
  const parameters = [JSON.stringify(titleIds)];
  await transaction.run(
    `WITH merged AS MATERIALIZED (
       SELECT row_id, ${buildMergedMetadata('titles')} AS fields
       FROM titles WHERE id IN ${LISTED_VALUES}
     )
     UPDATE titles SET title = coalesce(fields ->> 'title', parsed_title),
       sort_title = coalesce(fields ->> 'sortTitle', parsed_sort_title),
       year = coalesce(fields ->> 'year', parsed_year),
       overview = coalesce(fields ->> 'overview', ''), genres = coalesce(fields -> 'genres', '[]'),
       runtime_sec = fields ->> 'runtimeSec', poster_path = fields ->> 'posterPath',
       backdrop_path = fields ->> 'backdropPath'
     FROM merged WHERE titles.row_id = merged.row_id`,
    parameters,
  );
  await transaction.run(
    `WITH merged AS MATERIALIZED (
       SELECT media_items.row_id, ${buildMergedMetadata('media_items')} AS fields
       FROM titles CROSS JOIN media_items ON title_id = titles.id
       WHERE titles.id IN ${LISTED_VALUES} AND +type = 'show'
     )
     UPDATE media_items SET episode_title = coalesce(fields ->> 'title', parsed_episode_title),
       overview = coalesce(fields ->> 'overview', ''), runtime_sec = fields ->> 'runtimeSec',
       still_path = fields ->> 'stillPath'
     FROM merged WHERE media_items.row_id = merged.row_id`,
    parameters,
  );
};
