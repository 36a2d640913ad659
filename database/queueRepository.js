const SAVE_POSITION_SQL = `REPLACE INTO play_queue_position (id, queue_index, position_sec, repeat_mode)
  VALUES (1, ?, ?, ?)`;

const getPositionParameters = ({ queue, positionSec, repeatMode }) => [
  queue.index,
  positionSec,
  repeatMode,
];

/** `playback` is `{ queue, positionSec, repeatMode }`. Writes all of it but the queue's entries. */
export const saveQueuePosition = (database, playback) =>
  database.writeStatement(
    ['play_queue_position'],
    SAVE_POSITION_SQL,
    getPositionParameters(playback),
  );

export const saveQueue = (database, playback) =>
  database.write(['play_queue', 'play_queue_position'], async (transaction) => {
    const { trackIds, order, unshuffledOrder } = playback.queue;
    await transaction.run(
      'REPLACE INTO play_queue (id, track_ids, play_order, unshuffled_order) VALUES (1, ?, ?, ?)',
      [trackIds, order, unshuffledOrder].map((array) => array && JSON.stringify(array)),
    );
    await transaction.run(SAVE_POSITION_SQL, getPositionParameters(playback));
  });

/** Returns the saved `{ queue, positionSec, repeatMode }`, or null. */
export const loadQueue = async (database) => {
  const row = await database.getFirst(
    'SELECT * FROM play_queue JOIN play_queue_position USING (id) WHERE id = 1',
  );
  return (
    row && {
      queue: {
        trackIds: JSON.parse(row.track_ids),
        order: JSON.parse(row.play_order),
        unshuffledOrder: JSON.parse(row.unshuffled_order),
        index: row.queue_index,
      },
      positionSec: row.position_sec,
      repeatMode: row.repeat_mode,
    }
  );
};
