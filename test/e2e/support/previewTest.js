import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

export const TV_OPTIONS = { viewport: { width: 960, height: 540 } };
export const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true };

/** Opens a fresh installation of the preview. `query` adds URL parameters, such as 'denyAccess'. */
export const openPreview = async (page, query = '') => {
  await page.goto(`/?session=${randomUUID()}&${query}`);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
};

/** Playwright's `test`, whose `page` is a fresh installation. An uncaught exception fails the test. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const exceptions = [];
    page.on('pageerror', (error) => exceptions.push(error.message));
    await openPreview(page);
    await runTest(page);
    expect(exceptions).toEqual([]);
  },
});

export { expect };
