/** The save state version of each game. Raise it when the shape of the game's state changes. */
export const STATE_VERSIONS = { 'quilt-quarrel': 1, 'ember-watch': 1, 'tuck-in': 1 };
