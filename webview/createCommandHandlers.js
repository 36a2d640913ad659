import { probeCapabilities } from './capabilities';
import { extractCore } from './core/extractCore';
import { createGamepadHandlers } from './input/createGamepadHandlers';
import { createGamepadMonitor } from './input/createGamepadMonitor';
import { startGameSession } from './startGameSession';

/** Returns a handler for each command of the protocol. */
export const createCommandHandlers = (emitEvent) => {
  const gamepadMonitor = createGamepadMonitor(emitEvent);
  let sessionPromise = null;

  const startGame = async (parameters) => {
    if (sessionPromise) throw new Error('start runs once for each page load');
    gamepadMonitor.start(parameters.portHints);
    sessionPromise = startGameSession({ ...parameters, gamepadMonitor, emitEvent });
    const { startResult } = await sessionPromise;
    emitEvent('started');
    return startResult;
  };

  // A command that arrives while the game is starting waits for it.
  const forwardToSession = (name) => async (parameters) => {
    if (!sessionPromise) throw new Error(`${name} needs a started game`);
    return (await sessionPromise)[name](parameters);
  };

  return {
    probeCapabilities,
    extractCore,
    start: startGame,
    setOptions: forwardToSession('setOptions'),
    setInput: forwardToSession('setInput'),
    pause: forwardToSession('pause'),
    resume: forwardToSession('resume'),
    saveState: forwardToSession('saveState'),
    loadState: forwardToSession('loadState'),
    captureThumbnail: forwardToSession('captureThumbnail'),
    flushBatterySave: forwardToSession('flushBatterySave'),
    setFastForward: forwardToSession('setFastForward'),
    setRewind: forwardToSession('setRewind'),
    swapDisc: forwardToSession('swapDisc'),
    ...createGamepadHandlers(gamepadMonitor),
  };
};
