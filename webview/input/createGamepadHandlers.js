/** Returns the handlers of the commands that need only the gamepads. */
export const createGamepadHandlers = (gamepadMonitor) => ({
  watchGamepads: ({ portHints }) => {
    gamepadMonitor.start(portHints);
    return { ports: gamepadMonitor.listPorts() };
  },
  reassignPort: async ({ port }) => ({ ports: await gamepadMonitor.reassignPort(port - 1) }),
  captureBinding: async ({ port }) => ({ binding: await gamepadMonitor.captureBinding(port - 1) }),
  cancelCapture: gamepadMonitor.cancelCapture,
});
