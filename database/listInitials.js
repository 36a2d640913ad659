/** Returns `{ initial, offset }` for each first letter of `sort_title` among the rows of `from`. */
export const listInitials = async (database, { from, parameters }) => {
  const rows = await database.getAll(
    `SELECT substr(sort_title, 1, 1) AS initial,
       sum(count(*)) OVER (ORDER BY substr(sort_title, 1, 1)) - count(*) AS rowOffset
     FROM ${from} GROUP BY initial ORDER BY initial`,
    parameters,
  );
  return rows.map((row) => ({ initial: row.initial.toUpperCase(), offset: row.rowOffset }));
};
