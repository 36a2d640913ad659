import { createSession } from '../../../../webview/originals/engine/createSession';

export const BUTTON_IDS = { up: 4, down: 5, left: 6, right: 7, action: 8 };

export const stepFrames = (session, frameCount) => {
  for (let index = 0; index < frameCount; index += 1) session.stepFrame();
};

/** Presses and releases `control` between two frames, as a remote can. */
export const tapButton = (session, control, port = 0) => {
  session.setInput(port, BUTTON_IDS[control], 1);
  session.setInput(port, BUTTON_IDS[control], 0);
};

/** Taps each of `controls`, and runs one frame after each. */
export const pressButtons = (session, controls, port = 0) =>
  controls.forEach((control) => {
    tapButton(session, control, port);
    session.stepFrame();
  });

/** Taps the screen at `point`, in logical pixels, and runs one frame. */
export const tapScreen = (session, point) => {
  session.setTap(point);
  session.stepFrame();
};

const MAXIMUM_FRAME_COUNT = 60 * 60 * 30;

/** Runs frames, with the input of `playFrame(session)`, until the game reaches `scene`. */
export const stepUntilScene = (session, scene, playFrame = () => {}) => {
  for (let index = 0; session.getState().scene !== scene; index += 1) {
    if (index === MAXIMUM_FRAME_COUNT) throw new Error(`The game never reached scene "${scene}"`);
    playFrame(session);
    session.stepFrame();
  }
};

/** Returns a session of `game` in which `playerCount` ports have joined and play has begun. */
export const startGame = (game, { playerCount = 1, seed = 1, batterySave } = {}) => {
  const session = createSession({ game, seed, batterySave });
  for (let port = 1; port < playerCount; port += 1) pressButtons(session, ['action'], port);
  while (session.getState().scene === 'title') pressButtons(session, ['action']);
  stepUntilScene(session, 'play');
  return session;
};
