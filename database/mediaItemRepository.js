import { buildNextEpisodeQuery, PLAY_ORDER, selectItems } from './mediaQueries';

const selectItem = async (database, idExpression, id) => {
  const [item] = await selectItems(database, {
    clauses: `WHERE media_items.id = ${idExpression}`,
    parameters: [id],
  });
  return item ?? null;
};

export const getItem = (database, id) => selectItem(database, '?', id);

/** Returns a film's one item, or a show's episodes in play order. */
export const listTitleItems = (database, titleId) =>
  selectItems(database, {
    clauses: `WHERE media_items.title_id = ? ORDER BY ${PLAY_ORDER}`,
    parameters: [titleId],
  });

export const getNextEpisode = (database, itemId) =>
  selectItem(
    database,
    `(SELECT (${buildNextEpisodeQuery()}) FROM media_items AS previous WHERE previous.id = ?)`,
    itemId,
  );
