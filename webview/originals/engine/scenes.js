// Players are still pressing buttons when play ends, which must not dismiss the result unseen.
export const RESULT_LOCK_FRAMES = 75;

export const setScene = (state, scene) => {
  state.scene = scene;
  state.sceneFrame = 0;
};

/** Reports something that happened this frame, for the game's effects table to present. */
export const emitEvent = (state, type, details = {}) => state.events.push({ type, ...details });

export const isResultDismissed = (state, inputs) =>
  state.sceneFrame >= RESULT_LOCK_FRAMES && inputs.some((input) => input.isActionPressed);

/** Joins each port on its first action press. Returns true when a joined port presses again. */
export const updateLobby = (state, inputs) => {
  const pressedPorts = inputs.flatMap((input, port) => (input.isActionPressed ? [port] : []));
  const joiningPorts = pressedPorts.filter((port) => !state.joinedPorts.includes(port));
  joiningPorts.forEach((port) => {
    state.joinedPorts.push(port);
    emitEvent(state, 'confirm');
  });
  return pressedPorts.length > joiningPorts.length;
};

/** Returns -1 when any port pressed left, 1 when any pressed right, and otherwise 0. */
export const getHorizontalStep = (inputs) => {
  const isPressed = (direction) => inputs.some((input) => input.pressedDirection === direction);
  return Number(isPressed('right')) - Number(isPressed('left'));
};

/** Returns from the ending of a game for several players to an empty lobby. */
export const updateEnding = (state, inputs) => {
  if (!isResultDismissed(state, inputs)) return;
  state.joinedPorts = [];
  setScene(state, 'title');
};
