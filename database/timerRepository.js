const TIMER_TABLES = ['kitchen_timers'];

export const listTimers = (database) =>
  database.getAll(
    `SELECT id, label, meal_id AS mealId, step_index AS stepIndex, duration_sec AS durationSec,
       deadline_ms AS deadlineMs
     FROM kitchen_timers ORDER BY deadline_ms, rowid`,
    [],
  );

export const insertTimer = (database, { id, label, mealId, stepIndex, durationSec, deadlineMs }) =>
  database.writeStatement(
    TIMER_TABLES,
    `INSERT INTO kitchen_timers (id, label, meal_id, step_index, duration_sec, deadline_ms)
       VALUES (?, ?, ?, ?, ?, ?)`,
    [id, label, mealId, stepIndex, durationSec, deadlineMs],
  );

/** A finished timer runs for `extensionMs` from now. */
export const extendDeadline = (database, id, extensionMs) =>
  database.writeStatement(
    TIMER_TABLES,
    'UPDATE kitchen_timers SET deadline_ms = max(deadline_ms, ?) + ? WHERE id = ?',
    [Date.now(), extensionMs, id],
  );

export const deleteTimer = (database, id) =>
  database.writeStatement(TIMER_TABLES, 'DELETE FROM kitchen_timers WHERE id = ?', [id]);
