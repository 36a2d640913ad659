import { expect } from '@playwright/test';

const MAXIMUM_KEY_COUNT = 40;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox'];

export const isTv = (page) => page.viewportSize().width >= 960;

/** The control named `name`: exactly for a string, else by pattern. An open dialog hides the rest. */
export const getControl = (page, name) => {
  const root = page
    .locator('[aria-modal="true"], #root:not(body:has([aria-modal="true"]) *)')
    .last();
  return CONTROL_ROLES.map((role) => root.getByRole(role, { name, exact: true }))
    .reduce((union, locator) => union.or(locator))
    .filter({ visible: true })
    .first();
};

export const expectFocus = (page, name) => expect(getControl(page, name)).toBeFocused();

export const pressKeys = async (page, ...keys) => {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
};

/** `frame` is a page or one of its frames. */
export const waitForFrames = (frame, frameCount) =>
  frame.evaluate(async (count) => {
    for (let index = 0; index < count; index += 1) await new Promise(requestAnimationFrame);
  }, frameCount);

/** Presses the arrow `key` until the control named `name` has focus. */
export const moveFocusTo = async (page, name, key) => {
  const control = getControl(page, name);
  await control.waitFor();
  // New content takes its initial focus after it has drawn, which would undo an earlier key press.
  await waitForFrames(page, 3);
  await expect(page.locator('[tabindex="0"]:focus, input:focus')).toBeAttached();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let keyCount = 0; keyCount < MAXIMUM_KEY_COUNT && !(await hasFocus()); keyCount += 1) {
    await page.keyboard.press(key);
  }
  await expect(control).toBeFocused();
};

/** Taps the control named `name` on a phone. On a TV, moves to it with the arrow `key` and presses OK. */
export const activate = async (page, name, key = 'ArrowDown') => {
  if (isTv(page)) {
    await moveFocusTo(page, name, key);
    await page.keyboard.press('Enter');
  } else {
    await getControl(page, name).tap();
  }
};

/** Holds OK until the control named `revealedName` appears. */
export const holdEnter = async (page, revealedName) => {
  await page.keyboard.down('Enter');
  await getControl(page, revealedName).waitFor();
  await page.keyboard.up('Enter');
};

/** Opens a tab, or Settings, from the rail or from the bottom bar and header. */
export const openTab = async (page, name) => {
  if (!isTv(page)) {
    await getControl(page, name).tap();
    return;
  }
  await expect(async () => {
    await page.keyboard.press('ArrowLeft');
    await expect(page.getByRole('tab', { name: 'Home' })).toHaveText(/Home/, { timeout: 200 });
  }).toPass({ intervals: [0] });
  await pressKeys(page, ...Array(6).fill('ArrowUp'));
  await activate(page, name);
};

/** In an open LocationPicker, opens the sample drive and then each of `names`. */
export const browseSampleDrive = async (page, ...names) => {
  if (!isTv(page)) {
    await activate(page, 'Browse in Snug');
  }
  for (const name of [/^USB drive/, ...names]) {
    await activate(page, name);
  }
};

/** From the first-run card, adds the sample drive's videos, and ends in Media Library. */
export const addSampleVideos = async (page) => {
  await activate(page, 'Add a media folder');
  await browseSampleDrive(page, 'Videos');
  await getControl(page, 'Films').waitFor();
  await activate(page, 'Use this folder', 'ArrowUp');
  await getControl(page, /^A Map of Rain/).waitFor();
};
