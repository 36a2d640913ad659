import { ORIGINAL_GAMES } from '../originalGames';

export const AUTOMATIC_SLOT = 0;
export const MANUAL_SLOTS = [1, 2, 3, 4, 5, 6, 7, 8];

export const findStateInSlot = (states, slot) => states.find((state) => state.slot === slot);

/** Returns the automatic state, unless loading it would roll the in-game save back. */
export const findStateToContinue = (states) =>
  states.find((state) => state.slot === AUTOMATIC_SLOT && !state.isOlderThanBatterySave);

/** Returns the newest of `states` (newest first), unless the in-game save is newer still. */
export const findLastSavedState = (states) => states.find((state) => !state.isOlderThanBatterySave);

export const getOriginalGame = (game) =>
  ORIGINAL_GAMES.find(({ id }) => id === game.originalGameId);

/** Returns the `{ name, version }` that a state of `game` records. An original has no `core`. */
export const getStateCore = (game, core) =>
  game.isOriginal
    ? { name: 'snug', version: String(getOriginalGame(game).stateVersion) }
    : { name: core.name, version: core.version };

export const isFromOtherCore = (state, stateCore) =>
  state.coreName !== stateCore.name || state.coreVersion !== stateCore.version;
