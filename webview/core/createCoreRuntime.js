import { BUTTON_NAMES } from '../../services/games/page/controls';
import { PageError } from '../PageError';
import { bootCore } from './bootCore';
import { createMainLoopGate } from './createMainLoopGate';
import { createThumbnailSource } from './createThumbnailSource';
import { createInvalidRomError } from './gameFiles';
import { decodeStateFile, encodeStateFile } from './stateFile';

const MAXIMUM_STICK_VALUE = 32767;
const STATE_PATH = '/states/load.state';
// RetroArch reports these only in its log. After a failed load of content it opens its own menu.
const CONTENT_FAILURE_LOG = 'Failed to load content';
const STATE_LOAD_LOG = 'Loading state';
const STATE_FAILURE_LOG = 'Failed to load state';
// RetroArch reads a state in chunks, one a tick.
const MAXIMUM_STATE_LOAD_TICKS = 120;

/** Runs a game on an EmulatorJS core, behind the same interface as createOriginalRuntime. */
export const createCoreRuntime = async ({ game, container, batterySave, onError }) => {
  const canvas = Object.assign(document.createElement('canvas'), { id: 'canvas' });
  container.append(canvas);
  const mainLoopGate = createMainLoopGate();
  const loggedMessages = new Set();
  let hasStarted = false;
  let hasCrashed = false;
  let isMuted = false;
  let currentScaling = 'sharp';

  const stopCore = (error) => {
    if (mainLoopGate.isStopped()) return;
    mainLoopGate.stop(error);
    if (hasStarted) onError(error);
  };
  const handleCrash = (reason) => {
    hasCrashed = true;
    stopCore(new PageError('coreCrashed', String(reason)));
  };
  window.addEventListener('error', ({ message }) => {
    // Chromium reports a delayed resize notification as an error.
    if (!message.startsWith('ResizeObserver')) handleCrash(message);
  });
  canvas.addEventListener('webglcontextlost', () =>
    stopCore(new PageError('coreCrashed', 'The WebGL context was lost')),
  );

  const handleLogLine = (line) => {
    [CONTENT_FAILURE_LOG, STATE_LOAD_LOG, STATE_FAILURE_LOG]
      .filter((message) => line.includes(message))
      .forEach((message) => loggedMessages.add(message));
  };

  const { core, fileSystem } = await bootCore({
    game,
    batterySave,
    onReadError: stopCore,
    moduleOptions: {
      canvas,
      parent: container,
      preMainLoop: mainLoopGate.preMainLoop,
      postMainLoop: mainLoopGate.postMainLoop,
      print: handleLogLine,
      printErr: handleLogLine,
      onAbort: handleCrash,
    },
  });
  if (loggedMessages.has(CONTENT_FAILURE_LOG)) {
    stopCore(createInvalidRomError(game.files[0].name, CONTENT_FAILURE_LOG));
  }
  mainLoopGate.throwIfStopped();

  const getStateInfo = core.cwrap('save_state_info', 'string', []);
  const queueStateLoad = core.cwrap('load_state', 'number', ['string', 'number']);
  const getSavePath = core.cwrap('save_file_path', 'string', []);
  const thumbnailSource = createThumbnailSource(canvas, mainLoopGate);

  // A resize clears the canvas, which only a tick draws again.
  new ResizeObserver(() => {
    if (mainLoopGate.isPaused()) thumbnailSource.refreshCopy();
  }).observe(container);

  const applyVolume = () => {
    const gainNode = core.AL.currentCtx?.gain;
    if (gainNode) gainNode.gain.value = isMuted || mainLoopGate.isPaused() ? 0 : 1;
  };

  const readBatterySave = () => {
    // A crashed core's memory must not replace the last good save.
    if (hasCrashed) return null;
    core._cmd_savefiles();
    return fileSystem.readFile(getSavePath());
  };

  // A core without discs returns -1 from both.
  const getDiscCount = () => Math.max(0, core._get_disk_count());
  const getDiscIndex = () => Math.max(0, core._get_current_disk());

  const swapDisc = (discIndex) => {
    if (discIndex === getDiscIndex()) return;
    if (discIndex >= getDiscCount()) throw new Error(`No disc has index ${discIndex}`);
    core._set_current_disk(discIndex);
  };

  const saveState = async () => {
    if (hasCrashed) throw new Error('The core has crashed');
    const info = getStateInfo();
    const [sizeBytes, pointer, isSaved] = info.split('|').map(Number);
    if (isSaved !== 1) throw new Error(`save_state_info returned "${info}"`);
    const state = core.HEAPU8.slice(pointer, pointer + sizeBytes);
    return encodeStateFile(game.core.name, { discIndex: getDiscIndex(), state });
  };

  const loadState = async (fileBytes) => {
    const { discIndex, state } = await decodeStateFile(game.core.name, fileBytes);
    const previousDiscIndex = getDiscIndex();
    swapDisc(discIndex);
    fileSystem.writeFile(STATE_PATH, state);
    loggedMessages.clear();
    queueStateLoad(STATE_PATH, 0);
    let tickCount = 0;
    await mainLoopGate.runUntil(
      () => loggedMessages.size > 0 || ++tickCount > MAXIMUM_STATE_LOAD_TICKS,
    );
    core.FS.unlink(STATE_PATH);
    if (!loggedMessages.has(STATE_LOAD_LOG) || loggedMessages.has(STATE_FAILURE_LOG)) {
      swapDisc(previousDiscIndex);
      throw new Error(`${game.core.name} rejected the state`);
    }
    await thumbnailSource.refreshCopy();
  };

  const initialBatterySave = readBatterySave();
  core.resumeMainLoop();
  await mainLoopGate.runUntil(() => true);
  hasStarted = true;

  return {
    initialBatterySave,
    readBatterySave,
    saveState,
    loadState,
    captureThumbnail: thumbnailSource.capturePng,
    setInput: (portIndex, id, value) =>
      core._simulate_input(
        portIndex,
        id,
        id < BUTTON_NAMES.length ? value : Math.round(value * MAXIMUM_STICK_VALUE),
      ),
    setPaused: async (isPaused) => {
      const isPausing = isPaused && !mainLoopGate.isPaused();
      mainLoopGate.setPaused(isPaused);
      applyVolume();
      if (isPausing) await thumbnailSource.refreshCopy();
    },
    setMuted: (shouldMute) => {
      isMuted = shouldMute;
      applyVolume();
    },
    setScaling: (scaling) => {
      if (scaling !== currentScaling) core._shader_enable(Number(scaling === 'smooth'));
      currentScaling = scaling;
    },
    setFastForward: (isEnabled) => core._toggle_fastforward(Number(isEnabled)),
    setRewind: (isEnabled) => core._toggle_rewind(Number(isEnabled)),
    getDiscCount,
    getDiscIndex,
    swapDisc,
  };
};
