/** Sets `state.records[name]` to `value` if that is higher, and returns whether it was. */
export const updateRecord = (state, name, value) => {
  const isNewRecord = value > (state.records[name] ?? 0);
  if (isNewRecord) state.records[name] = value;
  return isNewRecord;
};
