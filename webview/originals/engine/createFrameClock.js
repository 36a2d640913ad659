import { FRAMES_PER_SECOND } from './constants';

const STEP_MS = 1000 / FRAMES_PER_SECOND;
// Limits the steps after a stall, so that the simulation does not run far ahead of the display.
const MAXIMUM_ELAPSED_MS = 100;

/** Converts animation frame timestamps at any refresh rate into fixed 60 Hz simulation steps. */
export const createFrameClock = () => {
  let previousTimestampMs = null;
  let pendingMs = 0;

  return {
    takeSteps: (timestampMs) => {
      pendingMs += Math.min(timestampMs - (previousTimestampMs ?? timestampMs), MAXIMUM_ELAPSED_MS);
      previousTimestampMs = timestampMs;
      // The quarter-step offset keeps timestamp jitter at 60 and 120 Hz off the step boundary.
      const stepCount = Math.floor(pendingMs / STEP_MS + 0.25);
      pendingMs -= stepCount * STEP_MS;
      return stepCount;
    },
    reset: () => {
      previousTimestampMs = null;
      pendingMs = 0;
    },
  };
};
