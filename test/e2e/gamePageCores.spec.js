import { expect } from '@playwright/test';

import { CORES } from '../../services/games/page/cores';
import { getBackgroundColor, pollUntil, test } from '../support/gamePage/fixtures';
import { TEST_GAMES } from '../support/roms';

const DIRECTIONS = ['up', 'down', 'left', 'right'];
// A loaded state runs one more tick, which draws its frame.
const MAXIMUM_FRAMES_AFTER_LOAD = 3;

for (const [coreName, { system }] of Object.entries(CORES)) {
  test.describe(coreName, () => {
    test('boots and draws the game without a request leaving the page', async ({ player }) => {
      const requestUrls = [];
      player.page.on('request', (request) => requestUrls.push(request.url()));

      await player.runTestGame(coreName);
      await player.waitForFrame(8);
      await player.client.pause();

      const color = await getBackgroundColor(await player.page.screenshot());
      expect(color).not.toEqual({ red: 0, green: 0, blue: 0 });
      await pollUntil(async () =>
        getBackgroundColor((await player.client.captureThumbnail()).bytes),
      ).toEqual(color);
      expect(requestUrls).not.toEqual([]);
      expect(requestUrls.filter((url) => !/^(file|data):/.test(url))).toEqual([]);
    });

    test('gives the game the input of ports 1-4', async ({ player }) => {
      await player.runTestGame(coreName, { game: { hasFourPlayerAdapter: true } });

      for (const [index, control] of DIRECTIONS.entries()) {
        await player.client.setInput({ port: index + 1, control, value: 1 });
      }

      await player.waitForPads(DIRECTIONS.map((name) => TEST_GAMES[system].directionBits[name]));
    });

    test('restores the frame counter from a state while paused', async ({ player, library }) => {
      await player.runTestGame(coreName);
      await player.waitForFrame(2 * MAXIMUM_FRAMES_AFTER_LOAD);
      await player.client.pause();
      const readFrameCount = async () => (await player.readStatus()).frameCount;
      const savedFrame = await readFrameCount();
      const { bytes } = await player.client.saveState();
      await player.client.resume();
      await player.waitForFrame(savedFrame + 3 * MAXIMUM_FRAMES_AFTER_LOAD);
      await player.client.pause();

      await player.client.loadState({ uri: await library.storeBytes(bytes) });

      await pollUntil(readFrameCount).toBeLessThanOrEqual(savedFrame + MAXIMUM_FRAMES_AFTER_LOAD);
      expect(await readFrameCount()).toBeGreaterThanOrEqual(savedFrame);
    });

    test('keeps a battery save over a reload', async ({ player, openPlayer, library }) => {
      await player.runTestGame(coreName);
      const { bootCount } = await player.readStatus();
      const batterySaveUri = await library.storeBytes(player.getBatterySave());
      await player.page.close();

      const nextPlayer = await openPlayer();
      await nextPlayer.startCore(coreName, { batterySaveUri });

      await pollUntil(async () => (await nextPlayer.readStatus())?.bootCount).toBe(bootCount + 1);
    });
  });
}
