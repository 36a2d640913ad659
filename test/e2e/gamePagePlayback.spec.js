import { gunzipSync, gzipSync } from 'node:zlib';

import { expect } from '@playwright/test';
import sharp from 'sharp';

import translations from '../../locales/en.json';
import { getBackgroundColor, pollUntil, test } from '../support/gamePage/fixtures';
import { LABELS } from '../support/gamePage/openGamePage';

const countColors = async (page) => {
  const pixels = await sharp(await page.screenshot())
    .greyscale()
    .raw()
    .toBuffer();
  return new Set(pixels).size;
};

test('stops the game while paused', async ({ player }) => {
  await player.runTestGame('fceumm');

  await player.client.pause();
  await pollUntil(player.countGameFrames).toBe(0);

  await player.client.resume();
  expect(await player.countGameFrames()).toBeGreaterThan(0);
});

test('keeps the frame of a paused game when the window is resized', async ({ player }) => {
  const readColor = async () => getBackgroundColor(await player.page.screenshot());
  await player.runTestGame('fceumm');
  await player.waitForFrame(8);
  await player.client.pause();
  const expectedColor = await readColor();

  await player.page.setViewportSize({ width: 400, height: 300 });
  await player.countGameFrames();

  await pollUntil(readColor).toEqual(expectedColor);
});

test('sends a changed battery save without being asked', async ({ player }) => {
  await player.startCore('fceumm');

  await pollUntil(() => player.getBatterySave().length).toBe(8192);
});

test('saves a state and a thumbnail when no frames are drawn, as in the background', async ({
  player,
}) => {
  await player.runTestGame('fceumm');
  await player.page.evaluate(() => {
    window.requestAnimationFrame = () => 0;
  });

  await player.client.pause();
  const state = await player.client.saveState();
  const thumbnail = await player.client.captureThumbnail();

  expect(state.bytes.length).toBeGreaterThan(0);
  expect(await sharp(thumbnail.bytes).metadata()).toMatchObject({ format: 'png', width: 320 });
});

test('continues from an initial state', async ({ player, openPlayer, library }) => {
  await player.runTestGame('fceumm');
  await player.waitForFrame(60);
  const stateUri = await library.storeBytes((await player.client.saveState()).bytes);
  await player.page.close();

  const nextPlayer = await openPlayer();
  const { isStateRejected } = await nextPlayer.startCore('fceumm', { stateUri });

  expect(isStateRejected).toBe(false);
  expect((await nextPlayer.readStatus()).frameCount).toBeGreaterThanOrEqual(60);
});

test('starts from the beginning and says so when the initial state is damaged', async ({
  player,
  library,
}) => {
  const result = await player.runTestGame('fceumm', {
    stateUri: await library.storeBytes('damaged'),
  });

  expect(result.isStateRejected).toBe(true);
});

test('rejects a state whose content the core refuses', async ({ player, library }) => {
  await player.runTestGame('snes9x');
  await player.client.pause();
  const content = gunzipSync((await player.client.saveState()).bytes);
  const uri = await library.storeBytes(gzipSync(content.fill(7, content.indexOf('RASTATE'))));

  await expect(player.client.loadState({ uri })).rejects.toMatchObject({ code: 'stateRejected' });
});

test('rejects the state of another core', async ({ player, openPlayer, library }) => {
  await player.runTestGame('snes9x');
  const uri = await library.storeBytes((await player.client.saveState()).bytes);
  await player.page.close();
  const nextPlayer = await openPlayer();
  await nextPlayer.runTestGame('fceumm');

  await expect(nextPlayer.client.loadState({ uri })).rejects.toMatchObject({
    code: 'stateRejected',
  });
});

test('runs backwards while rewinding', async ({ player }) => {
  await player.runTestGame('fceumm');
  await player.waitForFrame(60);

  await player.client.setRewind({ isEnabled: true });

  // The status is null once the game is rewound to before its first frame.
  await pollUntil(async () => (await player.readStatus())?.frameCount ?? 0).toBeLessThan(30);
});

test('does not wait for the display while fast-forwarding', async ({ player }) => {
  await player.runTestGame('fceumm');

  await player.client.setFastForward({ isEnabled: true });
  await player.waitForFrame((await player.readStatus()).frameCount + 5);
  await player.page.evaluate(() => {
    window.requestAnimationFrame = () => 0;
  });

  await player.waitForFrame((await player.readStatus()).frameCount + 30);
});

test('blends the edges of pixels only with smooth scaling', async ({ player }) => {
  await player.page.setViewportSize({ width: 500, height: 375 });
  await player.runTestGame('pcsx_rearmed');
  const sharpColorCount = await countColors(player.page);

  await player.client.setOptions({ scaling: 'smooth' });
  await pollUntil(() => countColors(player.page)).toBeGreaterThan(sharpColorCount);

  await player.client.setOptions({ scaling: 'sharp' });
  await pollUntil(() => countColors(player.page)).toBe(sharpColorCount);
});

test('silences the output while muted', async ({ player }) => {
  await player.page.evaluate(() => {
    const { connect } = GainNode.prototype;
    GainNode.prototype.connect = function connectAndRecord(target) {
      if (target instanceof AudioDestinationNode) window.outputNode = this;
      return connect.call(this, target);
    };
  });
  const getVolume = () => player.page.evaluate(() => window.outputNode.gain.value);

  await player.runTestGame('fceumm', { options: { isMuted: true } });
  expect(await getVolume()).toBe(0);

  await player.client.setOptions({ isMuted: false });
  expect(await getVolume()).toBe(1);
});

test('reports lost graphics and can still save the game', async ({ player }) => {
  await player.runTestGame('fceumm');

  await player.page.evaluate(() => {
    const canvas = document.getElementById('canvas');
    const context = canvas.getContext('webgl') ?? canvas.getContext('webgl2');
    context.getExtension('WEBGL_lose_context').loseContext();
  });

  await pollUntil(() => player.getEvents('error')[0]?.error.code).toBe('coreCrashed');
  expect((await player.client.saveState()).bytes.length).toBeGreaterThan(0);
});

test('saves and restores an original game through the same commands', async ({
  player,
  library,
}) => {
  const { client } = player;
  const { strings } = translations.originalGames.quiltQuarrel;
  const game = { kind: 'original', gameId: 'quilt-quarrel', strings };
  await client.start({ game, labels: LABELS });
  await client.pause();
  const saved = await client.saveState();
  await client.resume();
  await pollUntil(() => client.saveState()).not.toEqual(saved);
  await client.pause();

  await client.loadState({ uri: await library.storeBytes(saved.bytes) });

  expect(await client.saveState()).toEqual(saved);
});
