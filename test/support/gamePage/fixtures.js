import { test as baseTest, expect } from '@playwright/test';
import sharp from 'sharp';

import { CORES } from '../../../services/games/page/cores';
import { parseRomStatus, TEST_GAMES } from '../roms';
import { createGameLibrary } from './createGameLibrary';
import { getGamePageLaunchOptions, LABELS, openGamePage } from './openGamePage';

// Software rendering is slow, so the window is as small as a console's frame.
const VIEWPORT = { width: 320, height: 240 };

export const pollUntil = (read) => expect.poll(read, { intervals: [50] });

/** Returns the `{ red, green, blue }` of an image's pixel a tenth of the way in from its corner. */
export const getBackgroundColor = async (image) => {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const pixelIndex = Math.floor(info.height / 10) * info.width + Math.floor(info.width / 10);
  const [red, green, blue] = data.subarray(pixelIndex * info.channels);
  return { red, green, blue };
};

const createPlayer = async (page, library) => {
  const { client, events } = await openGamePage(page, library.pagePath);
  const getEvents = (type) => events.filter((event) => event.type === type);
  const getBatterySave = () => getEvents('batterySaveChanged').at(-1)?.bytes ?? [];

  const readStatus = async () => {
    await client.flushBatterySave();
    return parseRomStatus(getBatterySave());
  };

  const waitForFrame = (frameCount) =>
    pollUntil(async () => (await readStatus())?.frameCount ?? 0).toBeGreaterThanOrEqual(frameCount);

  /** Starts `files`, by default the test game of the core's system, and returns the result. */
  const startCore = async (coreName, { files, game, ...parameters } = {}) =>
    client.start({
      game: {
        kind: 'core',
        core: await library.getCore(coreName),
        files:
          files ??
          (await library.writeFiles(TEST_GAMES[CORES[coreName].system].buildFiles('Test'))),
        ...game,
      },
      labels: LABELS,
      ...parameters,
    });

  return {
    page,
    client,
    getEvents,
    getBatterySave,
    readStatus,
    waitForFrame,
    startCore,
    /** Starts a test game and waits until it runs its main loop. */
    runTestGame: async (coreName, parameters) => {
      const result = await startCore(coreName, parameters);
      await waitForFrame(2);
      return result;
    },
    /** Waits until the game reads `pads` from its first ports. */
    waitForPads: (pads) =>
      pollUntil(async () => (await readStatus()).pads.slice(0, pads.length)).toEqual(pads),
    /** Returns how many frames the game runs while the page draws ten. */
    countGameFrames: async () => {
      const { frameCount } = await readStatus();
      await page.evaluate(async () => {
        for (let index = 0; index < 10; index += 1) await new Promise(requestAnimationFrame);
      });
      return (await readStatus()).frameCount - frameCount;
    },
  };
};

/** Adds `library`, `player` (the production page and its client) and `openPlayer` for more pages. */
export const test = baseTest.extend({
  launchOptions: [getGamePageLaunchOptions(), { scope: 'worker' }],
  viewport: VIEWPORT,
  library: [
    async ({ browser }, provide) => {
      const library = await createGameLibrary(browser);
      await provide(library);
      await library.remove();
    },
    { scope: 'worker' },
  ],
  openPlayer: ({ context, library }, provide) =>
    provide(async () => createPlayer(await context.newPage(), library)),
  player: async ({ openPlayer }, provide) => provide(await openPlayer()),
});
