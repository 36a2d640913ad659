import { useEffect, useEffectEvent, useState } from 'react';

import { findStandardControl } from '../../../services/settings/findStandardControl';

// The page may consume a remote's Back key, so the test also ends after this long with nothing new.
export const IDLE_TIMEOUT_SEC = 10;

/**
 * Gives `page` (see useGamePage) the focus, and follows the gamepad that connected last. Returns
 * `{ gamepads, seenControls, remainingSec, finish }`. Ending calls `onFinish(gamepadNames)`.
 */
export const useGamepadTest = ({ client, requestFocus, hasCrashed }, onFinish) => {
  const [gamepads, setGamepads] = useState([]);
  const [seenControls, setSeenControls] = useState([]);
  const [remainingSec, setRemainingSec] = useState(IDLE_TIMEOUT_SEC);

  const finish = () => onFinish(gamepads.map(({ deviceName }) => deviceName));
  const finishInEffect = useEffectEvent(finish);

  // Only a new control restarts the countdown, so that a drifting stick cannot hold the test open.
  const recordControl = useEffectEvent((control) => {
    if (control && !seenControls.includes(control)) {
      setSeenControls([...seenControls, control]);
      setRemainingSec(IDLE_TIMEOUT_SEC);
    }
  });

  useEffect(() => {
    // A capture for another port makes the waiting one resolve with null, which ends its loop.
    const captureControls = async (port) => {
      const { binding } = await client.captureBinding({ port });
      if (binding) {
        recordControl(findStandardControl(binding));
        await captureControls(port);
      }
    };
    // An unmount rejects the waiting commands too, and the test has ended by then.
    let isMounted = true;
    const handleFailure = () => isMounted && finishInEffect();

    const unsubscribe = client.subscribe(({ type, port, deviceName }) => {
      if (type === 'gamepadConnected') {
        setGamepads((previousGamepads) => [
          ...previousGamepads.filter((gamepad) => gamepad.port !== port),
          { port, deviceName },
        ]);
        setSeenControls([]);
        setRemainingSec(IDLE_TIMEOUT_SEC);
        captureControls(port).catch(handleFailure);
      }
    });
    client.watchGamepads({ portHints: [] }).then(requestFocus, handleFailure);
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [client, requestFocus]);

  useEffect(() => {
    if (hasCrashed) finishInEffect();
  }, [hasCrashed]);

  useEffect(() => {
    const timeout = setTimeout(
      () => (remainingSec > 1 ? setRemainingSec(remainingSec - 1) : finishInEffect()),
      1000,
    );
    return () => clearTimeout(timeout);
  }, [remainingSec]);

  return { gamepads, seenControls, remainingSec, finish };
};
