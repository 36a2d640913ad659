/** Records are a flat map from a name, such as `bestScore`, to a number that only ever rises. */
export const raiseRecord = (state, name, value) => {
  const isNewRecord = value > (state.records[name] ?? 0);
  if (isNewRecord) state.records[name] = value;
  return isNewRecord;
};
