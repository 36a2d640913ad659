import { expect } from '@playwright/test';

import {
  BUTTON_INDEXES,
  getGamepadId,
  installFakeGamepads,
} from '../support/gamePage/fakeGamepads';
import { pollUntil, test as gameTest } from '../support/gamePage/fixtures';
import { TEST_GAMES } from '../support/roms';

const NES_BITS = { ...TEST_GAMES.nes.directionBits, a: 0x80, b: 0x40 };
const PAD_NAMES = ['Pad 1', 'Pad 2', 'Pad 3', 'Pad 4'];

const test = gameTest.extend({
  gamepads: async ({ player }, provide) => provide(await installFakeGamepads(player.page)),
});

const connectGamepads = async (gamepads, names) => {
  const connected = [];
  for (const [index, name] of names.entries()) connected.push(await gamepads.connect(index, name));
  return connected;
};

const listDeviceNames = async ({ client }) =>
  (await client.watchGamepads()).ports.map(({ deviceName }) => deviceName);

test.describe('with no game', () => {
  test.beforeEach(({ player }) => player.client.watchGamepads());

  test('binds four gamepads and reports a fifth', async ({ player, gamepads }) => {
    await connectGamepads(gamepads, [...PAD_NAMES, 'Pad 5']);

    expect(await listDeviceNames(player)).toEqual(PAD_NAMES);
    expect(player.getEvents('tooManyGamepads')).toHaveLength(1);
  });

  test('reports a fifth gamepad whose buttons arrive as keys', async ({ player, gamepads }) => {
    await connectGamepads(gamepads, PAD_NAMES);

    await player.page.dispatchEvent('body', 'keydown', { key: 'Unidentified' });

    await pollUntil(() => player.getEvents('tooManyGamepads')).toHaveLength(1);
  });

  test('gives a remote that reports as a gamepad no port', async ({ player, gamepads }) => {
    await connectGamepads(gamepads, ['Amazon Fire TV Remote', 'Pad 1']);

    expect(await listDeviceNames(player)).toEqual(['Pad 1', null, null, null]);
  });

  test('reassigns a port to the gamepad whose button is pressed', async ({ player, gamepads }) => {
    const [, secondPad] = await connectGamepads(gamepads, ['Pad 1', 'Pad 2']);

    const reassignment = player.client.reassignPort({ port: 1 });
    await secondPad.press(BUTTON_INDEXES.bottom);

    const { ports } = await reassignment;
    expect(ports.map(({ deviceName }) => deviceName)).toEqual(['Pad 2', 'Pad 1', null, null]);
  });

  test('captures a binding only from the gamepad of that port', async ({ player, gamepads }) => {
    const [firstPad, secondPad] = await connectGamepads(gamepads, ['Pad 1', 'Pad 2']);

    const capture = player.client.captureBinding({ port: 2 });
    await firstPad.press(BUTTON_INDEXES.bottom);
    await secondPad.press(16);

    expect(await capture).toEqual({ binding: { type: 'button', index: 16 } });
  });

  test('ends a cancelled capture with no binding', async ({ player }) => {
    const capture = player.client.captureBinding({ port: 1 });

    await player.client.cancelCapture();

    expect(await capture).toEqual({ binding: null });
  });
});

test('pauses when a gamepad disconnects', async ({ player, gamepads }) => {
  await player.runTestGame('fceumm');
  const pad = await gamepads.connect(0, 'Pad 1');

  await pad.disconnect();

  await pollUntil(player.countGameFrames).toBe(0);
  expect(player.getEvents('gamepadDisconnected')).toMatchObject([{ port: 1, deviceName: 'Pad 1' }]);
});

test('gives gamepad 2 port 2 again after a reconnection', async ({ player, gamepads }) => {
  await player.runTestGame('fceumm');
  for (const pad of await connectGamepads(gamepads, ['Pad 1', 'Pad 2'])) await pad.disconnect();

  const secondPad = await gamepads.connect(0, 'Pad 2');
  await player.client.resume();
  await secondPad.hold([BUTTON_INDEXES.up]);

  await player.waitForPads([0, NES_BITS.up]);
});

test('pauses and asks for the menu on Select+Start', async ({ player, gamepads }) => {
  await player.runTestGame('fceumm');
  const pad = await gamepads.connect(0, 'Pad 1');

  await pad.press(BUTTON_INDEXES.select, BUTTON_INDEXES.start);

  await pollUntil(player.countGameFrames).toBe(0);
  expect(player.getEvents('menuRequested')).toHaveLength(1);
});

test('follows a remapped button', async ({ player, gamepads }) => {
  const buttonMappings = { [getGamepadId('Pad 1')]: { a: { type: 'button', index: 0 } } };
  await player.runTestGame('fceumm', { options: { buttonMappings } });

  await (await gamepads.connect(0, 'Pad 1')).hold([0]);

  await player.waitForPads([NES_BITS.a, 0]);
});

test('gives an N64 game the position of the stick', async ({ player, gamepads }) => {
  await player.runTestGame('parallel_n64');
  const pad = await gamepads.connect(0, 'Pad 1');
  const readStickX = async () => (await player.readStatus()).stickX;

  await pad.hold([], [-0.5, 0, 0, 0]);
  await pollUntil(readStickX).toBeLessThan(0);
  const halfwayX = await readStickX();

  await pad.hold([], [-1, 0, 0, 0]);
  await pollUntil(readStickX).toBeLessThan(halfwayX);
});

test('drives port 1 with the D-pad and OK of a remote', async ({ player }) => {
  await player.runTestGame('fceumm');

  await player.page.keyboard.down('ArrowLeft');
  await player.page.keyboard.down('Enter');
  await player.waitForPads([NES_BITS.left | NES_BITS.a, 0]);

  await player.page.keyboard.up('ArrowLeft');
  await player.waitForPads([NES_BITS.a, 0]);
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });
  test.beforeEach(({ player }) =>
    player.runTestGame('fceumm', { options: { hasTouchControls: true } }),
  );

  const getButton = (page, name) => page.getByRole('button', { name, exact: true });

  test('holds a direction and a button with two fingers', async ({ player, context }) => {
    const pad = await getButton(player.page, 'Direction pad').boundingBox();
    const button = await getButton(player.page, 'B').boundingBox();
    const session = await context.newCDPSession(player.page);

    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [
        { id: 0, x: pad.x + pad.width * 0.9, y: pad.y + pad.height / 2 },
        { id: 1, x: button.x + button.width / 2, y: button.y + button.height / 2 },
      ],
    });

    await player.waitForPads([NES_BITS.right | NES_BITS.b, 0]);
    expect(player.getEvents('hapticFeedback')).toHaveLength(2);
  });

  test('asks for the menu from the menu button', async ({ player }) => {
    await getButton(player.page, 'Menu').tap();

    await pollUntil(() => player.getEvents('menuRequested')).toHaveLength(1);
  });

  test('hides the touch gamepad from a gamepad press until the next touch', async ({
    player,
    gamepads,
  }) => {
    await (await gamepads.connect(0, 'Pad 1')).press(BUTTON_INDEXES.bottom);
    await expect(getButton(player.page, 'Menu')).toBeHidden();

    await player.page.touchscreen.tap(100, 700);
    await expect(getButton(player.page, 'Menu')).toBeVisible();
  });
});
