import { isFinishedPosition, isResumable } from '../utils/playbackRules';
import { buildNextEpisodeQuery, HOME_ROW_LIMIT, selectItems } from './mediaQueries';

export { MEDIA_TABLES } from './mediaQueries';

// Never earlier than the previous write, because a box without a clock battery boots in the past.
const NEXT_TIMESTAMP = 'max(?, coalesce((SELECT max(updated_at) FROM playback_states), 0) + 1)';

const IS_IN_CONTINUE_WATCHING =
  'progress.is_resumable = 1 AND progress.is_finished = 0 AND NOT progress.is_dismissed';

const writePlayback = (database, sql, parameters) =>
  database.writeStatement(['playback_states'], sql, parameters);

/** Ignores the values that a player reports before it has loaded or after an error. */
export const savePosition = async (database, { itemId, positionSec, durationSec }) => {
  if (!Number.isFinite(positionSec) || !Number.isFinite(durationSec) || durationSec <= 0) {
    return;
  }
  const progress = { positionSec, durationSec, isWatched: false };
  await writePlayback(
    database,
    `INSERT INTO playback_states
       (item_id, position_sec, duration_sec, is_finished, is_resumable, updated_at)
     VALUES (?, ?, ?, ?, ?, ${NEXT_TIMESTAMP})
     ON CONFLICT DO UPDATE SET position_sec = excluded.position_sec,
       duration_sec = excluded.duration_sec, is_finished = excluded.is_finished,
       is_resumable = excluded.is_resumable, is_dismissed = 0, updated_at = excluded.updated_at
     -- A watched item stays watched until it has been played far enough to resume.
     WHERE NOT is_finished OR excluded.is_finished OR excluded.is_resumable`,
    [
      itemId,
      Math.max(0, positionSec),
      durationSec,
      Number(isFinishedPosition(progress)),
      Number(isResumable(progress)),
      Date.now(),
    ],
  );
};

export const listContinueWatching = (database) =>
  selectItems(database, {
    from: 'playback_states AS progress CROSS JOIN media_items ON media_items.id = progress.item_id',
    clauses: `WHERE ${IS_IN_CONTINUE_WATCHING} ORDER BY progress.updated_at DESC LIMIT ?`,
    parameters: [HOME_ROW_LIMIT],
  });

const SHOWS_IN_CONTINUE_WATCHING = `
  SELECT item.title_id FROM playback_states AS progress
  CROSS JOIN media_items AS item ON item.id = progress.item_id
  WHERE ${IS_IN_CONTINUE_WATCHING} AND item.is_present
`;

const NEXT_UNWATCHED_EPISODE = buildNextEpisodeQuery(
  'NOT EXISTS (SELECT 1 FROM playback_states WHERE item_id = later.id AND is_finished)',
);

/** Returns, for each show, the first unwatched episode after the one that was finished last. */
export const listNextUp = (database) =>
  selectItems(database, {
    from: `last_finished_episodes AS latest
      CROSS JOIN media_items AS previous ON previous.id = latest.item_id
      CROSS JOIN media_items ON media_items.id = (${NEXT_UNWATCHED_EPISODE})`,
    clauses: `WHERE playback_states.is_dismissed IS NOT 1
      AND previous.title_id NOT IN (${SHOWS_IN_CONTINUE_WATCHING})
      ORDER BY latest.finished_at DESC LIMIT ?`,
    parameters: [HOME_ROW_LIMIT],
  });

/** Either value of `isWatched` clears the resume position. */
export const setWatched = async (database, itemIds, isWatched) => {
  if (isWatched) {
    await writePlayback(
      database,
      `INSERT INTO playback_states (item_id, is_finished, updated_at)
       SELECT value, 1, ${NEXT_TIMESTAMP} FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET position_sec = 0, is_finished = 1, is_resumable = 0,
         is_dismissed = 0, updated_at = excluded.updated_at`,
      [Date.now(), JSON.stringify(itemIds)],
    );
  } else {
    await writePlayback(
      database,
      'DELETE FROM playback_states WHERE item_id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(itemIds)],
    );
  }
};

/** Takes an item out of Continue Watching and Next Up until it is played again. */
export const dismissFromContinueWatching = async (database, itemId) => {
  await writePlayback(
    database,
    `INSERT INTO playback_states (item_id, is_dismissed) VALUES (?, 1)
     ON CONFLICT DO UPDATE SET is_dismissed = 1`,
    [itemId],
  );
};
