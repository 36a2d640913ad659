import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

export const TV_OPTIONS = { viewport: { width: 960, height: 540 } };
export const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true };

/** Opens a fresh installation of the preview. `query` adds URL parameters, such as 'denyAccess'. */
export const openPreview = async (page, query = '') => {
  await page.goto(`/?session=${randomUUID()}&${query}`);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
};

/**
 * Records uncaught exceptions, and strings outside a Text, which a browser shows and Android cannot.
 * Returns a function that stops, and returns the messages.
 */
export const recordPageErrors = (page) => {
  const messages = [];
  const recordException = (error) => messages.push(error.message);
  const recordStrayText = (message) => {
    if (message.text().startsWith('Unexpected text node')) {
      messages.push(message.text());
    }
  };
  page.on('pageerror', recordException).on('console', recordStrayText);
  return () => {
    page.off('pageerror', recordException).off('console', recordStrayText);
    return messages;
  };
};

/** Playwright's `test`, whose `page` is a fresh installation. A page error fails the test. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const stopRecording = recordPageErrors(page);
    await openPreview(page);
    await runTest(page);
    expect(stopRecording()).toEqual([]);
  },
});

export { expect };
