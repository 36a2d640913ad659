import { createGamepadMonitor } from '../../../webview/input/createGamepadMonitor';

/** The page's real gamepad monitor. It polls at `runFrame()` instead of on animation frames. */
export const createSteppedGamepadMonitor = (emitEvent) => {
  const monitor = createGamepadMonitor(emitEvent);
  let frameCallback = null;

  const runWithPageGlobals = (task) => {
    const { requestAnimationFrame, addEventListener } = globalThis;
    globalThis.addEventListener = () => {};
    globalThis.requestAnimationFrame = (callback) => {
      frameCallback = callback;
    };
    try {
      task();
    } finally {
      Object.assign(globalThis, { requestAnimationFrame, addEventListener });
    }
  };

  return {
    ...monitor,
    start: (portHints) => runWithPageGlobals(() => monitor.start(portHints)),
    runFrame: () => runWithPageGlobals(() => frameCallback?.()),
  };
};
