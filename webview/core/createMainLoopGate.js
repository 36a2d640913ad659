/**
 * Pauses and steps a core through Emscripten's `preMainLoop` and `postMainLoop` hooks. Stepping is
 * needed because a core loads a state, and its frame can be copied, only during a tick.
 */
export const createMainLoopGate = () => {
  let isPaused = false;
  let failure = null;
  let steps = [];

  return {
    preMainLoop: () => !failure && (!isPaused || steps.length > 0),
    postMainLoop: () => {
      steps = steps.filter(({ isDone, resolve }) => {
        if (!isDone()) return true;
        resolve();
        return false;
      });
    },
    setPaused: (shouldPause) => {
      isPaused = shouldPause;
    },
    isPaused: () => isPaused,
    /** Runs ticks, even while paused, until `isDone()` holds at the end of one. */
    runUntil: (isDone) =>
      new Promise((resolve, reject) => {
        if (failure) reject(failure);
        else steps.push({ isDone, resolve, reject });
      }),
    /** Stops the core permanently, and rejects current and later steps with `error`. */
    stop: (error) => {
      failure = error;
      steps.forEach(({ reject }) => reject(error));
      steps = [];
    },
    isStopped: () => failure !== null,
    throwIfStopped: () => {
      if (failure) throw failure;
    },
  };
};
