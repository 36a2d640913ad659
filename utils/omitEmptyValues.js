/** Returns `record` without its null and undefined values, empty strings and empty arrays. */
export const omitEmptyValues = (record) =>
  Object.fromEntries(
    Object.entries(record).filter(
      ([, value]) => value !== null && value !== undefined && value.length !== 0,
    ),
  );
