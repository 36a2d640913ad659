import { createBridge } from '../../../webview/createBridge';
import { createGamepadHandlers } from '../../../webview/input/createGamepadHandlers';
import { createSteppedGamepadMonitor } from './createSteppedGamepadMonitor';
import { extractCoreInNode } from './extractCoreInNode';
import { startCounterGame } from './startCounterGame';

/** One load of the test page. `overrides` holds the command handlers that a test has replaced. */
export const loadTestPage = ({ postMessage, capabilities, overrides }) => {
  const { emitEvent, receiveMessage } = createBridge(postMessage);
  const gamepadMonitor = createSteppedGamepadMonitor(emitEvent);
  let session = null;

  const pageHandlers = {
    probeCapabilities: () => capabilities,
    extractCore: extractCoreInNode,
    start: async (parameters) => {
      gamepadMonitor.start(parameters.portHints);
      session = await startCounterGame({ parameters, gamepadMonitor, emitEvent });
      emitEvent('started');
      return session.startResult;
    },
    ...createGamepadHandlers(gamepadMonitor),
  };

  return {
    emitEvent,
    runFrame: gamepadMonitor.runFrame,
    getSession: () => session,
    receiveMessage: (text) =>
      receiveMessage(text, { ...pageHandlers, ...session?.handlers, ...overrides }),
  };
};
