import { SCREEN_HEIGHT, SCREEN_WIDTH } from './engine/constants';
import { createFrameClock } from './engine/createFrameClock';
import { createSession } from './engine/createSession';
import { createSynthesizer } from './engine/createSynthesizer';
import { GAMES } from './games';
import { createDisplay } from './graphics/createDisplay';

/** Starts the original game `gameId` inside the DOM element `container` and returns its controls. */
export const createOriginalRuntime = async ({ gameId, container, strings, batterySave }) => {
  const game = GAMES.find(({ id }) => id === gameId);
  if (!game) throw new Error(`Unknown original gameId "${gameId}"`);

  const session = createSession({ game, batterySave, seed: Date.now() });
  const drawFrame = () => display.drawState(session.getState());
  const display = await createDisplay({ game, container, strings, onResize: drawFrame });
  const synthesizer = createSynthesizer();
  const clock = createFrameClock();
  let animationFrameId = null;

  const runAnimationFrame = (timestampMs) => {
    animationFrameId = requestAnimationFrame(runAnimationFrame);
    const stepCount = clock.takeSteps(timestampMs);
    for (let index = 0; index < stepCount; index += 1) {
      session.stepFrame().forEach(synthesizer.playSound);
    }
    if (stepCount > 0) drawFrame();
  };

  const setPaused = (isPaused) => {
    cancelAnimationFrame(animationFrameId);
    clock.reset();
    session.discardPresses();
    if (!isPaused) animationFrameId = requestAnimationFrame(runAnimationFrame);
  };

  drawFrame();
  setPaused(false);

  return {
    initialBatterySave: session.readBatterySave(),
    setInput: session.setInput,
    /** `x` and `y` are fractions of the size of `container`. */
    handleTap: ({ x, y }) => session.setTap({ x: x * SCREEN_WIDTH, y: y * SCREEN_HEIGHT }),
    setPaused,
    setMuted: synthesizer.setMuted,
    saveState: async () => session.saveState(),
    loadState: async (bytes) => {
      session.loadState(bytes);
      drawFrame();
    },
    captureThumbnail: display.captureThumbnail,
    readBatterySave: session.readBatterySave,
  };
};
