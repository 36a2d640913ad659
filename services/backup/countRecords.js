const RECORD_KINDS = [
  'positions',
  'matches',
  'watchlist',
  'batterySaves',
  'earlierSaves',
  'states',
  'gameSettings',
  'recipes',
  'groceries',
  'fridge',
  'stations',
];

/** Returns the number of records of each kind. */
export const countRecords = (records) =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, records[kind].length]));
