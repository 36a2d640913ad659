import { act, waitFor } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { PageError } from '../../webview/PageError';
import { loadTestPage } from './testGamePage/loadTestPage';

const STANDARD_BUTTON_COUNT = 17;

/**
 * The `GameView` adapter for Jest, with controls for tests. Its page has the real bridge, gamepad
 * monitor, input router and core inspection, and runs `startCounterGame` in place of any game.
 */
export const createTestGameView = () => {
  const capabilities = {
    webViewVersion: 120,
    hasWebAssembly: true,
    hasSimd: true,
    hasWebGl: true,
    hasWebGl2: true,
    hasRangeReads: true,
    hasGamepadApi: true,
  };
  const overrides = {};
  const gamepads = [];
  const pages = [];
  const requestFocus = jest.fn(() => Object.assign(pages.at(-1), { hasHadFocus: true }));
  globalThis.navigator ??= {};
  navigator.getGamepads = () => gamepads;

  const GameView = ({ ref, onMessage, onCrash, style }) => {
    const pageRef = useRef(null);
    const handleMessage = useEffectEvent(onMessage);
    const handleCrash = useEffectEvent(onCrash);

    useImperativeHandle(
      ref,
      () => ({ postMessage: (text) => pageRef.current.receiveMessage(text), requestFocus }),
      [],
    );

    useEffect(() => {
      const postMessage = (text) => Promise.resolve(text).then(handleMessage);
      const page = loadTestPage({ postMessage, capabilities, overrides });
      pageRef.current = page;
      pages.push({ ...page, crash: () => handleCrash() });
      page.emitEvent('ready');
      return () => {
        pages.pop();
      };
    }, []);

    return <View testID="game-view" style={style} />;
  };

  const runFrame = () => act(async () => pages.at(-1)?.runFrame());

  /** Resolves to `{ pressButtons(...indexes), disconnect() }`. Indexes are the standard layout's. */
  const connectGamepad = async (name) => {
    const freeIndex = gamepads.indexOf(null);
    const gamepad = {
      id: `${name} (STANDARD GAMEPAD Vendor: 0001 Product: 0001)`,
      index: freeIndex < 0 ? gamepads.length : freeIndex,
      connected: true,
      buttons: Array.from({ length: STANDARD_BUTTON_COUNT }, () => ({ pressed: false })),
      axes: [0, 0, 0, 0],
    };
    gamepads[gamepad.index] = gamepad;
    await runFrame();

    return {
      pressButtons: async (...indexes) => {
        for (const pressed of [true, false]) {
          indexes.forEach((index) => Object.assign(gamepad.buttons[index], { pressed }));
          await runFrame();
        }
      },
      disconnect: () => {
        gamepads[gamepad.index] = null;
        return runFrame();
      },
    };
  };

  return {
    GameView,
    /** The result of `probeCapabilities`. Change its fields before the page is asked. */
    capabilities,
    requestFocus,
    connectGamepad,
    isMounted: () => pages.length > 0,
    /** Resolves to the running game (see startCounterGame), whose fields a test may change. */
    findGame: () =>
      waitFor(() => {
        // The app gives the page the focus once it knows that the game runs.
        expect(pages.at(-1).hasHadFocus).toBe(true);
        return pages.at(-1).getSession().game;
      }),
    /** The page's periodic check for a changed battery save. */
    checkBatterySave: () => act(() => pages.at(-1).getSession().handlers.flushBatterySave()),
    emitEvent: (name, fields) => act(() => pages.at(-1).emitEvent(name, fields)),
    crash: () => act(async () => pages.at(-1).crash()),
    /** Makes the command `name` fail with one of the protocol's error codes, until `restoreCommand`. */
    failCommand: (name, code, values) => {
      overrides[name] = () => Promise.reject(new PageError(code, `${name} failed`, values));
    },
    restoreCommand: (name) => {
      delete overrides[name];
    },
  };
};
