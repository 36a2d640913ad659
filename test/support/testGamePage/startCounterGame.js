import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { createInputRouter } from '../../../webview/input/createInputRouter';
import { PageError, rethrowAs } from '../../../webview/PageError';

const readTextFile = (uri) => readFile(fileURLToPath(uri), 'utf8');
const encodeText = (text) => Uint8Array.from(Buffer.from(text));

const countDiscs = async ([launchFile]) =>
  launchFile.name.endsWith('.m3u')
    ? (await readTextFile(launchFile.uri)).trim().split('\n').length
    : 0;

/**
 * Stands in for the page's game session. The game is a `counter` and a `batterySave` text, and a
 * state holds both. Returns `{ game, handlers, startResult }`.
 */
export const startCounterGame = async ({ parameters, gamepadMonitor, emitEvent }) => {
  const { batterySaveUri, stateUri, options } = parameters;
  const { kind, files } = parameters.game;
  const isCore = kind === 'core';

  const game = {
    parameters,
    options,
    counter: 0,
    batterySave: batterySaveUri
      ? await readTextFile(batterySaveUri).catch(rethrowAs('batterySaveUnreadable'))
      : null,
    isPaused: false,
    isFastForwarding: false,
    isRewinding: false,
    discIndex: 0,
    inputs: [],
  };
  let reportedBatterySave = game.batterySave;

  const flushBatterySave = async () => {
    if (game.batterySave === null || game.batterySave === reportedBatterySave) return;
    reportedBatterySave = game.batterySave;
    await emitEvent('batterySaveChanged', { bytes: encodeText(game.batterySave) });
  };

  const setPaused = async (isPaused) => {
    game.isPaused = isPaused;
    input.setEnabled(!isPaused);
    if (isPaused) await flushBatterySave();
  };

  const input = createInputRouter({
    traits: { system: isCore ? 'snes' : 'original', hasStick: false },
    setInput: (portIndex, control, value) =>
      game.inputs.push({ port: portIndex + 1, control, value }),
    onHotkeysChange: () => {},
    onMenu: () => {
      setPaused(true);
      emitEvent('menuRequested');
    },
  });

  const updateGame = (changes) => {
    Object.assign(game, changes);
    return { discIndex: game.discIndex };
  };

  const loadState = async ({ uri }) => {
    const state = await readTextFile(uri).then(JSON.parse).catch(rethrowAs('stateRejected'));
    if (!Number.isInteger(state.counter)) throw new PageError('stateRejected', 'No counter');
    return updateGame(state);
  };

  const setOptions = (changes) => {
    game.options = { ...game.options, ...changes };
    gamepadMonitor.setButtonMappings(game.options.buttonMappings ?? {});
  };

  setOptions({});
  gamepadMonitor.setListener({
    onControls: input.updateSource,
    onDisconnect: () => setPaused(true),
  });
  const isStateRejected =
    Boolean(stateUri) && !(await loadState({ uri: stateUri }).catch(() => {}));

  return {
    game,
    startResult: {
      discCount: isCore ? await countDiscs(files) : 0,
      discIndex: game.discIndex,
      canFastForward: isCore,
      canRewind: isCore,
      isStateRejected,
    },
    handlers: {
      setOptions,
      setInput: ({ port, control, value }) =>
        input.updateSource('app', port - 1, value ? { [control]: value } : {}),
      pause: () => setPaused(true),
      resume: () => setPaused(false),
      saveState: () => {
        const { counter, batterySave, discIndex } = game;
        return { bytes: encodeText(JSON.stringify({ counter, batterySave, discIndex })) };
      },
      loadState,
      captureThumbnail: () => ({ bytes: encodeText(`Thumbnail at ${game.counter}`) }),
      flushBatterySave,
      setFastForward: ({ isEnabled }) => updateGame({ isFastForwarding: isEnabled }),
      setRewind: ({ isEnabled }) => updateGame({ isRewinding: isEnabled }),
      swapDisc: updateGame,
    },
  };
};
