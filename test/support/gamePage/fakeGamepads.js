export const BUTTON_INDEXES = { bottom: 0, select: 8, start: 9, up: 12 };

export const getGamepadId = (name) => `${name} (STANDARD GAMEPAD Vendor: 1234 Product: 5678)`;

/** Replaces the Gamepad API of a Playwright `page` with gamepads that a test controls. */
export const installFakeGamepads = async (page) => {
  await page.evaluate(() => {
    window.fakeGamepads = [];
    navigator.getGamepads = () => window.fakeGamepads;
  });

  // The game page polls once a frame.
  const setGamepad = (index, gamepad) =>
    page.evaluate(
      async ([slot, value]) => {
        window.fakeGamepads[slot] = value;
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      },
      [index, gamepad],
    );

  const connect = async (index, name) => {
    const hold = (buttonIndexes, axes = [0, 0, 0, 0]) =>
      setGamepad(index, {
        id: getGamepadId(name),
        index,
        connected: true,
        axes,
        buttons: Array.from({ length: 17 }, (_, button) => ({
          pressed: buttonIndexes.includes(button),
        })),
      });
    await hold([]);
    return {
      hold,
      press: async (...buttonIndexes) => {
        await hold(buttonIndexes);
        await hold([]);
      },
      disconnect: () => setGamepad(index, null),
    };
  };

  return { connect };
};
