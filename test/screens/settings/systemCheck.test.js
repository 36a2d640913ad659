import { act, screen, waitFor } from '@testing-library/react-native';

import { IDLE_TIMEOUT_SEC } from '../../../screens/settings/systemCheck/useGamepadTest';
import { setUpApp } from '../../support/setUpApp';
import { freezeTimers } from '../../support/setUpAudio';
import { expectFocus, press, pressBack, pressKey, setAppState } from '../../support/userActions';

const startApp = setUpApp();

afterEach(() => jest.useRealTimers());

/** `changeDevice(device)` runs before the screen opens. */
const openSystemCheck = async (changeDevice) => {
  const device = await startApp();
  device.adapters.appFiles.getFreeBytes = async () => 8_000_000_000;
  changeDevice?.(device);
  await press('Settings');
  await press(/^System check/);
  return device;
};

const findRow = (label) => screen.findByLabelText(label);

test('a capable device has no problems, and the check requests nothing', async () => {
  const { requestedUrls } = await openSystemCheck();

  expect(await screen.findByText('No problems found')).toBeOnTheScreen();
  expect(requestedUrls).toEqual([]);
});

test('the game page is unmounted once it has answered', async () => {
  const { gamePage } = await openSystemCheck();

  await findRow('Android System WebView · Passed · Version 120');

  await waitFor(() => expect(gamePage.isMounted()).toBe(false));
});

test.each([
  [{ webViewVersion: 74 }, /^Android System WebView · Needs attention · Version 74 · .* 91 /],
  [{ hasWebAssembly: false }, /^WebAssembly · Needs attention · Missing · Only Snug’s own/],
  [{ hasSimd: false }, /^WebAssembly SIMD · Needs attention · Missing · N64 and PS1/],
  [{ hasWebGl: false }, /^WebGL · Needs attention · Missing · Emulated games/],
  [{ hasRangeReads: false }, /^Reading discs in parts · Needs attention · Missing · PS1/],
  [{ hasGamepadApi: false }, /^Controllers · Needs attention · Games cannot see/],
])('a WebView with %j is the one problem, with advice', async (capabilities, label) => {
  await openSystemCheck(({ gamePage }) => Object.assign(gamePage.capabilities, capabilities));

  expect(await findRow(label)).toBeOnTheScreen();
  expect(await screen.findByText('1 thing needs attention')).toBeOnTheScreen();
});

test('a WebView that fails says so', async () => {
  await openSystemCheck(({ gamePage }) => gamePage.failCommand('probeCapabilities', 'unexpected'));

  expect(await findRow(/WebView · Needs attention · Did not start/)).toBeOnTheScreen();
});

test.each([
  ['Android', 'systemInfo', { apiLevel: 24 }],
  ['Memory', 'display', { isLowMemory: true }],
  ['Free space', 'appFiles', { getFreeBytes: async () => 90_000_000 }],
  [
    'Secure storage',
    'secureStore',
    { setItem: () => Promise.reject(new Error('Keystore failed')) },
  ],
  ['Secure storage', 'secureStore', { getItem: async () => null }],
  ['Network', 'network', { isConnected: async () => false }],
  ['USB drives and SD cards', 'storage', { listVolumes: () => Promise.reject(new Error('EIO')) }],
])('%s needs attention when %s has %p', async (title, adapterName, overrides) => {
  await openSystemCheck(({ adapters }) => Object.assign(adapters[adapterName], overrides));

  expect(await findRow(new RegExp(`^${title} · Needs attention`))).toBeOnTheScreen();
});

test('a connected drive is named', async () => {
  await openSystemCheck();

  expect(await findRow('USB drives and SD cards · Passed · 1A2B-3C4D')).toBeOnTheScreen();
});

describe('refused access', () => {
  const openWithoutGamesAccess = async () => {
    const allowedKinds = new Set(['video', 'music']);
    await openSystemCheck(({ adapters: { storage } }) => {
      storage.hasAccess = async (kind) => allowedKinds.has(kind);
      storage.requestAccess = async (kind) => allowedKinds.add(kind).has(kind);
    });
    await findRow(/^Access to games · Needs attention/);
    return allowedKinds;
  };

  test('can be allowed from its row', async () => {
    await openWithoutGamesAccess();

    await press(/^Access to games/);
    await press('Allow');

    expect(await findRow('Access to games · Passed · Allowed')).toBeOnTheScreen();
  });

  test('is checked again on returning from Android’s settings', async () => {
    const allowedKinds = await openWithoutGamesAccess();

    await setAppState('background');
    allowedKinds.add('games');
    await setAppState('active');

    expect(await findRow('Access to games · Passed · Allowed')).toBeOnTheScreen();
  });
});

describe('the remote', () => {
  test('lights only the keys that were pressed', async () => {
    await openSystemCheck();

    await pressKey('left');

    expect(screen.getByLabelText('Left: seen')).toBeOnTheScreen();
    expect(screen.getByLabelText('Right: not seen')).toBeOnTheScreen();
  });

  test('passes once the arrows and OK are seen', async () => {
    await openSystemCheck();

    for (const key of ['up', 'down', 'left', 'right', 'select']) {
      await pressKey(key);
    }

    expect(screen.getByLabelText('Remote · Passed · 5 of 5 keys')).toBeOnTheScreen();
  });
});

describe('the gamepad test', () => {
  const startGamepadTest = async (device) => {
    await screen.findByText('No problems found');
    // Otherwise the countdown could end the test on a busy machine.
    freezeTimers();
    await press(/^Controllers/);
    await waitFor(() => expect(device.gamePage.requestFocus).toHaveBeenCalled());
    return device;
  };

  const connectGamepad = async ({ gamePage }, name) => {
    const gamepad = await gamePage.connectGamepad(name);
    await screen.findByText(new RegExp(`^Port \\d: ${name}$`));
    return gamepad;
  };

  const advanceSeconds = async (secondCount) => {
    for (let index = 0; index < secondCount; index += 1) {
      await act(async () => jest.advanceTimersByTime(1000));
    }
  };

  test('counts each control once', async () => {
    const gamepad = await connectGamepad(await startGamepadTest(await openSystemCheck()), 'Pad');

    for (const buttonIndex of [0, 0, 9]) {
      await gamepad.pressButtons(buttonIndex);
    }

    expect(await screen.findByText('2 controls seen')).toBeOnTheScreen();
  });

  test('Back returns focus to its row, which names the gamepads', async () => {
    const device = await startGamepadTest(await openSystemCheck());
    await connectGamepad(device, 'Red Pad');
    await connectGamepad(device, 'Blue Pad');

    await pressBack();

    await expectFocus(device, 'Controllers · Passed · Red Pad, Blue Pad');
  });

  test('with no gamepad, gives advice', async () => {
    await startGamepadTest(await openSystemCheck());

    await pressBack();

    expect(await findRow(/^Controllers · Needs attention · None seen · Pair it/)).toBeOnTheScreen();
  });

  test('ends when the page crashes', async () => {
    const { gamePage } = await startGamepadTest(await openSystemCheck());

    await gamePage.crash();

    expect(gamePage.isMounted()).toBe(false);
  });

  test('ends by itself without Back, although one button keeps being pressed', async () => {
    const device = await openSystemCheck();
    const gamepad = await connectGamepad(await startGamepadTest(device), 'Pad');
    await gamepad.pressButtons(0);

    await advanceSeconds(IDLE_TIMEOUT_SEC / 2);
    await gamepad.pressButtons(0);
    expect(device.gamePage.isMounted()).toBe(true);
    await advanceSeconds(IDLE_TIMEOUT_SEC / 2);

    expect(device.gamePage.isMounted()).toBe(false);
  });
});
