import { CONTROL_NAMES } from '../services/games/page/controls';
import { CORES } from '../services/games/page/cores';
import { createCoreRuntime } from './core/createCoreRuntime';
import { getSystemProfile } from './core/systemProfiles';
import { createBatterySaveWatcher } from './createBatterySaveWatcher';
import { createInputRouter } from './input/createInputRouter';
import { watchKeys } from './input/watchKeys';
import { describeFailure, rethrowAs } from './PageError';
import { readBytes } from './readUri';
import { createGameSurface } from './touch/createGameSurface';

const DEFAULT_OPTIONS = {
  scaling: 'sharp',
  isMuted: false,
  hasTouchControls: false,
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  buttonMappings: {},
};

const describeGame = (game) => {
  if (game.kind === 'original') {
    return { system: 'original', hasStick: false, canFastForward: false, canRewind: false };
  }
  const { system } = CORES[game.core.name];
  const { hasStick, canRewind } = getSystemProfile(game);
  return { system, hasStick, canFastForward: true, canRewind };
};

// Imported on demand, so that a core does not wait for the original games to initialise.
const loadOriginalRuntime = async (parameters) => {
  const { createOriginalRuntime } = await import('./originals/createOriginalRuntime');
  return createOriginalRuntime(parameters);
};

/** Starts a core or an original game, and returns the handlers of the commands that need one. */
export const startGameSession = async (parameters) => {
  const { game, labels, batterySaveUri, stateUri, gamepadMonitor, emitEvent } = parameters;
  const traits = describeGame(game);
  const container = document.getElementById('viewport');
  const surface = createGameSurface({ container, traits, labels });
  const requestedSpeeds = { fastForward: false, rewind: false };
  let options = { ...DEFAULT_OPTIONS, ...parameters.options };
  let isPaused = false;
  surface.setOptions(options);

  // Starting without a save that exists would overwrite it with an empty one.
  const batterySave = batterySaveUri
    ? await readBytes(batterySaveUri).catch(rethrowAs('batterySaveUnreadable'))
    : null;
  const runtime =
    game.kind === 'original'
      ? await loadOriginalRuntime({ ...game, container, batterySave })
      : await createCoreRuntime({
          game,
          container,
          batterySave,
          onError: (error) => emitEvent('error', describeFailure(error)),
        });

  const batterySaveWatcher = createBatterySaveWatcher({
    initialBytes: runtime.initialBatterySave,
    readBatterySave: runtime.readBatterySave,
    reportChange: (bytes) => emitEvent('batterySaveChanged', { bytes }),
  });

  const applySpeeds = () => {
    const isActive = (name) => !isPaused && (requestedSpeeds[name] || input.isHotkeyHeld(name));
    if (traits.canFastForward) runtime.setFastForward(isActive('fastForward'));
    if (traits.canRewind) runtime.setRewind(isActive('rewind'));
  };

  const setPaused = async (shouldPause) => {
    isPaused = shouldPause;
    input.setEnabled(!isPaused);
    applySpeeds();
    await runtime.setPaused(isPaused);
    if (isPaused) await batterySaveWatcher.flushChanges();
  };

  const input = createInputRouter({
    traits,
    setInput: (portIndex, control, value) =>
      runtime.setInput(portIndex, CONTROL_NAMES.indexOf(control), value),
    onHotkeysChange: applySpeeds,
    onMenu: () => {
      setPaused(true);
      emitEvent('menuRequested');
    },
  });

  const setOptions = (changes) => {
    options = { ...options, ...changes };
    surface.setOptions(options);
    gamepadMonitor.setButtonMappings(options.buttonMappings);
    runtime.setMuted(options.isMuted);
    runtime.setScaling?.(options.scaling);
  };

  const getDiscIndex = () => runtime.getDiscIndex?.() ?? 0;

  const loadState = async ({ uri }) => {
    await readBytes(uri).then(runtime.loadState).catch(rethrowAs('stateRejected'));
    return { discIndex: getDiscIndex() };
  };

  const requestSpeed = (name, isEnabled) => {
    requestedSpeeds[name] = isEnabled;
    applySpeeds();
  };

  setOptions({});
  const isStateRejected = stateUri
    ? await loadState({ uri: stateUri }).then(
        () => false,
        () => true,
      )
    : false;

  const updateHardwareSource = (sourceId, portIndex, controls) => {
    if (!isPaused && Object.keys(controls).length > 0) surface.hideTouchControls();
    input.updateSource(sourceId, portIndex, controls);
  };
  gamepadMonitor.setListener({
    onControls: updateHardwareSource,
    onDisconnect: () => setPaused(true),
  });
  watchKeys(traits.system, (controls) => updateHardwareSource('keys', 0, controls));
  surface.show({
    onControls: (controls) => input.updateSource('touch', 0, controls),
    onPress: () => emitEvent('hapticFeedback'),
    onTap: runtime.handleTap,
  });

  return {
    startResult: {
      discCount: runtime.getDiscCount?.() ?? 0,
      discIndex: getDiscIndex(),
      canFastForward: traits.canFastForward,
      canRewind: traits.canRewind,
      isStateRejected,
    },
    setOptions,
    setInput: ({ port, control, value }) =>
      input.updateSource(`app-${port}-${control}`, port - 1, value ? { [control]: value } : {}),
    pause: () => setPaused(true),
    resume: () => setPaused(false),
    saveState: async () => ({ bytes: await runtime.saveState().catch(rethrowAs('stateNotSaved')) }),
    loadState,
    captureThumbnail: async () => ({ bytes: await runtime.captureThumbnail() }),
    flushBatterySave: batterySaveWatcher.flushChanges,
    setFastForward: ({ isEnabled }) => requestSpeed('fastForward', isEnabled),
    setRewind: ({ isEnabled }) => requestSpeed('rewind', isEnabled),
    swapDisc: ({ discIndex }) => {
      runtime.swapDisc(discIndex);
      return { discIndex: getDiscIndex() };
    },
  };
};
