import { expect } from '@playwright/test';
import { strFromU8 } from 'fflate';

import locale from '../../locales/en.json';
import { pollUntil, test } from '../support/gamePage/fixtures';
import { LABELS } from '../support/gamePage/openGamePage';

const STRINGS_BY_GAME_ID = {
  'quilt-quarrel': locale.originalGames.quiltQuarrel.strings,
  'ember-watch': locale.originalGames.emberWatch.strings,
  'tuck-in': locale.originalGames.tuckIn.strings,
};

const startGame = ({ client }, gameId, parameters) =>
  client.start({
    game: { kind: 'original', gameId, strings: STRINGS_BY_GAME_ID[gameId] },
    labels: LABELS,
    ...parameters,
  });

const readState = async ({ client }) =>
  JSON.parse(strFromU8((await client.saveState()).bytes)).data;

const waitForState = (player, expected) =>
  pollUntil(() => readState(player)).toMatchObject(expected);

const tapControl = async ({ client }, port, control) => {
  await client.setInput({ port, control, value: 1 });
  await client.setInput({ port, control, value: 0 });
};

const startPlayWithRemote = async (player, gameId) => {
  await startGame(player, gameId);
  await player.page.keyboard.press('Enter');
  if (gameId !== 'tuck-in') await player.page.keyboard.press('Enter');
  await waitForState(player, { scene: 'play' });
};

test('four ports steer four cats in Quilt Quarrel', async ({ player }) => {
  await startGame(player, 'quilt-quarrel');
  for (const port of [1, 2, 3, 4]) await tapControl(player, port, 'a');
  await tapControl(player, 1, 'start');
  await waitForState(player, { roundIndex: 0 });

  for (const [index, control] of ['up', 'down', 'right', 'left'].entries()) {
    await tapControl(player, index + 1, control);
  }

  await waitForState(player, {
    cats: [
      { x: 4, y: 0 },
      { x: 25, y: 14 },
      { x: 29, y: 3 },
      { x: 0, y: 11 },
    ],
  });
});

test('a short press on a remote moves the fox in Ember Watch', async ({ player }) => {
  await startPlayWithRemote(player, 'ember-watch');
  const [{ x }] = (await readState(player)).foxes;

  await player.page.keyboard.press('ArrowLeft');

  await pollUntil(async () => (await readState(player)).foxes[0].x).toBeLessThan(x - 20);
});

test('stars won with a remote in Tuck In are there after a restart', async ({
  player,
  openPlayer,
  library,
}) => {
  await startPlayWithRemote(player, 'tuck-in');
  await player.page.keyboard.press('ArrowDown');
  await player.page.keyboard.press('ArrowRight');
  await waitForState(player, { scene: 'solved' });
  await player.client.flushBatterySave();
  const batterySaveUri = await library.storeBytes(player.getBatterySave());

  const nextPlayer = await openPlayer();
  await startGame(nextPlayer, 'tuck-in', { batterySaveUri });

  expect((await readState(nextPlayer)).records).toEqual({ stars1: 3, bestScore: 3 });
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

  test('a tap and two swipes on the game solve the first level of Tuck In', async ({
    player,
    context,
  }) => {
    await startGame(player, 'tuck-in', { options: { hasTouchControls: true } });
    const box = await player.page.locator('#viewport').boundingBox();
    const start = { x: box.x + box.width / 4, y: box.y + box.height / 4 };
    const session = await context.newCDPSession(player.page);
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await player.page.touchscreen.tap(start.x, start.y);
    await waitForState(player, { scene: 'play' });

    for (const end of [
      { ...start, y: start.y + 80 },
      { ...start, x: start.x + 80 },
    ]) {
      await sendTouch('touchStart', [start]);
      await sendTouch('touchMove', [end]);
      await sendTouch('touchEnd', []);
    }

    await waitForState(player, { scene: 'solved', starCount: 3 });
  });
});

for (const gameId of Object.keys(STRINGS_BY_GAME_ID)) {
  test(`a state of ${gameId} restores the same thumbnail in a new page`, async ({
    player,
    openPlayer,
    library,
  }) => {
    await startPlayWithRemote(player, gameId);
    await player.client.pause();
    const uri = await library.storeBytes((await player.client.saveState()).bytes);
    const expectedThumbnail = await player.client.captureThumbnail();
    const nextPlayer = await openPlayer();
    await startGame(nextPlayer, gameId);
    await nextPlayer.client.pause();
    const titleThumbnail = await nextPlayer.client.captureThumbnail();

    await nextPlayer.client.loadState({ uri });

    expect(await nextPlayer.client.captureThumbnail()).toEqual(expectedThumbnail);
    expect(titleThumbnail).not.toEqual(expectedThumbnail);
  });
}
