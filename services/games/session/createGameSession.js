import i18next from 'i18next';
import PQueue from 'p-queue';
import { createStore } from 'zustand';

import { CONTROLLER_TABLES, getControllerSettings } from '../../../database/controllerRepository';
import { recordGamePlayed } from '../../../database/gameRepository';
import { GAME_SETTINGS_TABLE, getGameSettings } from '../../../database/gameSettingsRepository';
import { getErrorText } from '../../../utils/getErrorText';
import { createGamePageError } from '../page/pageErrors';
import { AUTOMATIC_SLOT } from '../saves/saveRules';
import { createSessionSaves } from './createSessionSaves';
import { prepareLaunch } from './prepareLaunch';

// Long enough for a game that reads its pad only every few frames.
const BUTTON_PRESS_MS = 150;
const REWIND_MS = 1500;
// A hung page must not trap the user. The largest state takes a few seconds on a slow box.
export const QUIT_TIMEOUT_MS = 30_000;

const SETTINGS_TABLES = [GAME_SETTINGS_TABLE, ...CONTROLLER_TABLES];

const INITIAL_STATE = {
  // 'starting', 'copying', 'running' or 'failed'.
  status: 'starting',
  error: null,
  isPaused: false,
  isPausedByBackKey: false,
  // `{ text, isWarning }`. It stays in the pause menu until the game resumes.
  notice: null,
  isFastForwarding: false,
  controllerSettings: { bindings: [], mappings: {} },
};

/**
 * Plays one game on one game page. Once the game runs, `store` also has `game`, `stateCore` and the
 * result of the page's `start`. Actions run in order and report their own failures, except
 * `saveBeforeQuit`.
 */
export const createGameSession = ({ client, adapters, database, toastStore, gameId }) => {
  const store = createStore(() => INITIAL_STATE);
  const saves = createSessionSaves({ client, database, appFiles: adapters.appFiles, gameId });
  const queue = new PQueue({ concurrency: 1 });
  const timers = new Set();
  let unsubscribeFunctions = [];
  let isStopped = false;

  const isRunning = () => !isStopped && store.getState().status === 'running';

  const startTimer = (callback, delayMs) => {
    if (!isStopped) timers.add(setTimeout(callback, delayMs));
  };

  const showNotice = (text, isWarning = false) => {
    if (store.getState().isPaused) store.setState({ notice: { text, isWarning } });
    else toastStore.getState().showToast(text);
  };

  const showError = (error) => {
    if (isRunning() && store.getState().isPaused) showNotice(getErrorText(error), true);
    else toastStore.getState().showError(error);
  };

  const enqueue = (task) =>
    queue
      .add(() => isRunning() && task())
      .catch((error) => error.code !== 'pageClosed' && showError(error));

  // The first failure is the cause. Later ones follow from it.
  const fail = (error) =>
    store.setState((state) => ({ status: 'failed', error: state.error ?? error }));

  const pause = () => {
    store.setState({ isPaused: true });
    return enqueue(() => client.pause().then(saves.flushBatterySave));
  };

  const resume = () => {
    store.setState({ isPaused: false, isPausedByBackKey: false, notice: null });
    return enqueue(client.resume);
  };

  /** Resumes the game with `setHeld(true)` in force for `durationMs`. */
  const resumeHolding = async (setHeld, durationMs) => {
    resume();
    await enqueue(() => setHeld(true));
    startTimer(() => enqueue(() => setHeld(false)), durationMs);
  };

  const saveState = (slot) => saves.saveState(slot, store.getState().stateCore);

  const eventHandlers = {
    batterySaveChanged: ({ bytes }) => saves.writeBatterySave(bytes).catch(showError),
    menuRequested: pause,
    hapticFeedback: () => adapters.haptics.playKeyPress(),
    tooManyGamepads: () => showNotice(i18next.t('controllers.tooMany'), true),
    gamepadConnected: (gamepad) => showNotice(i18next.t('controllers.connected', gamepad)),
    gamepadDisconnected: (gamepad) => {
      pause();
      showNotice(i18next.t('controllers.disconnected', gamepad), true);
    },
    // The page may still hold an in-game save that it has not reported.
    error: ({ error }) => enqueue(saves.flushBatterySave).then(() => fail(error)),
  };

  const reloadSettings = async () => {
    const { scaling } = await getGameSettings(database, gameId);
    const controllerSettings = await getControllerSettings(database);
    store.setState({ controllerSettings });
    await client.setOptions({ scaling, buttonMappings: controllerSettings.mappings });
  };

  const handleDatabaseChange = (tables) => {
    if (tables.some((table) => SETTINGS_TABLES.includes(table))) enqueue(reloadSettings);
  };

  const launch = async (slot, displayOptions) => {
    const onCopy = () => store.setState({ status: 'copying' });
    const { game, stateCore, controllerSettings, state, parameters } = await prepareLaunch({
      database,
      adapters,
      gameId,
      slot,
      onCopy,
    });
    const { isStateRejected, ...traits } = await client.start({
      ...parameters,
      stateUri: slot === null ? null : await saves.prepareToLoadState(slot, state),
      options: { ...parameters.options, ...displayOptions },
    });
    // Playing on would replace the automatic state, which another core may still load.
    if (isStateRejected) {
      throw createGamePageError({ code: 'stateRejected', message: `Slot ${slot} was rejected` });
    }
    store.setState({ status: 'running', game, stateCore, controllerSettings, ...traits });
    enqueue(() => recordGamePlayed(database, gameId));
  };

  return {
    store,
    pause,
    resume,

    pauseByBackKey: () => {
      store.setState({ isPausedByBackKey: true });
      return pause();
    },

    /** `slot` is the state to load, or null. */
    start: (slot, displayOptions) => {
      unsubscribeFunctions = [
        client.subscribe((event) => eventHandlers[event.type]?.(event)),
        database.subscribe(handleDatabaseChange),
      ];
      return queue.add(() => launch(slot, displayOptions)).catch(fail);
    },

    stop: () => {
      isStopped = true;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      timers.forEach(clearTimeout);
    },

    reportCrash: () => {
      fail(createGamePageError({ code: 'coreCrashed', message: 'The renderer process has gone' }));
    },

    /** Pauses and writes the automatic state. It uses no timer, since those stop in the background. */
    suspend: () => {
      pause();
      if (isRunning()) enqueue(() => saveState(AUTOMATIC_SLOT));
    },

    /** Writes the in-game save and the automatic state of a paused game. Rejects if either fails. */
    saveBeforeQuit: () =>
      new Promise((resolve, reject) => {
        const message = `Saving took more than ${QUIT_TIMEOUT_MS} ms`;
        startTimer(
          () => reject(createGamePageError({ code: 'unexpected', message })),
          QUIT_TIMEOUT_MS,
        );
        queue.add(() => saveState(AUTOMATIC_SLOT)).then(resolve, reject);
      }),

    saveToSlot: (slot) => {
      showNotice(i18next.t('gamePlayer.saving'));
      return enqueue(async () => {
        await saveState(slot);
        showNotice(i18next.t('gamePlayer.savedToSlot', { slot }));
      });
    },

    loadSlot: (slot) =>
      enqueue(async () => {
        store.setState(await saves.loadState(slot));
        resume();
        showNotice(i18next.t('gamePlayer.loadedSlot', { slot }));
      }),

    swapDisc: (discIndex) =>
      enqueue(async () => {
        store.setState(await client.swapDisc({ discIndex }));
        resume();
      }),

    setFastForward: (isEnabled) =>
      enqueue(async () => {
        await client.setFastForward({ isEnabled });
        store.setState({ isFastForwarding: isEnabled });
      }),

    rewind: () => resumeHolding((isEnabled) => client.setRewind({ isEnabled }), REWIND_MS),

    /** Presses `control` on port 1, for a remote that lacks it. */
    pressControl: (control) =>
      resumeHolding(
        (isHeld) => client.setInput({ port: 1, control, value: Number(isHeld) }),
        BUTTON_PRESS_MS,
      ),

    setDisplayOptions: (options) => enqueue(() => client.setOptions(options)),
  };
};
