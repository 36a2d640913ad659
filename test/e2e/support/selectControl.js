import { expect } from '@playwright/test';

import { getControl, isTv } from './userActions';

const MAXIMUM_KEY_COUNT = 40;

/** Runs in the page. Returns the arrow key that leads from the focused element toward `target`. */
const getKeyToward = (target) => {
  const from = document.activeElement.getBoundingClientRect();
  const to = target.getBoundingClientRect();
  if (to.top >= from.bottom - 1) return 'ArrowDown';
  if (to.bottom <= from.top + 1) return 'ArrowUp';
  return to.left > from.left ? 'ArrowRight' : 'ArrowLeft';
};

/** Moves focus to `locator` as a user who sees it would: first up or down, then sideways. */
export const steerFocusTo = async (page, locator) => {
  await expect(page.locator('[tabindex="0"]:focus, input:focus')).toBeAttached();
  const hasFocus = () => locator.evaluate((element) => element === document.activeElement);
  for (let keyCount = 0; keyCount < MAXIMUM_KEY_COUNT && !(await hasFocus()); keyCount += 1) {
    await page.keyboard.press(await locator.evaluate(getKeyToward));
  }
  await expect(locator).toBeFocused();
};

const select = async (page, locator) => {
  if (isTv(page)) {
    await steerFocusTo(page, locator);
    await page.keyboard.press('Enter');
  } else {
    await locator.tap();
  }
};

/** Taps each named control in turn on a phone. On a TV, steers to each and presses OK. */
export const selectControls = async (page, ...names) => {
  for (const name of names) {
    await select(page, getControl(page, name));
  }
};

/** Selects the field labelled `label`, types `text` and presses the keyboard's Enter. */
export const submitText = async (page, label, text) => {
  const input = page.getByRole('textbox', { name: label });
  await select(page, input.locator('..'));
  await expect(input).toBeFocused();
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
};
