import '../../locales/initializeTranslations';

import { createServices } from '../../services/createServices';
import { ORIGINAL_ALBUM } from '../../services/music/originalAlbum';
import { createTestDevice } from './createTestDevice';

/**
 * Gives each test of the calling file the app's services on a new test device, as properties of
 * the returned object: `device`, `services`, `audio` (the service) and `output` (the adapter).
 */
export const setUpAudio = () => {
  const openServices = async () => {
    context.services = await createServices(context.device.adapters);
    context.audio = context.services.audio;
    await context.audio.start();
  };

  const context = {
    getState: () => context.audio.playbackStore.getState(),
    getToastText: () => context.services.toastStore.getState().toast?.text,

    /** Resolves once `predicate(state)` holds. It uses no timer, so timers may be fake. */
    waitForState: (predicate) =>
      new Promise((resolve) => {
        const checkState = (state) => predicate(state) && resolve();
        context.audio.playbackStore.subscribe(checkState);
        checkState(context.getState());
      }),

    restart: async () => {
      await context.services.stop();
      await openServices();
    },
  };

  beforeEach(async () => {
    context.device = await createTestDevice();
    context.output = context.device.adapters.audio;
    await openServices();
  });

  afterEach(async () => {
    jest.useRealTimers();
    await context.services.stop();
    await context.device.dispose();
  });

  return context;
};

/** Stops the clock and JavaScript timers, as a locked phone stops the timers. Sockets still work. */
export const freezeTimers = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

/** Moves the frozen clock without running a timer. */
export const advanceClock = (durationMs) => jest.setSystemTime(Date.now() + durationMs);

export const ORIGINAL_TRACK_IDS = ORIGINAL_ALBUM.tracks.map(({ id }) => id);
