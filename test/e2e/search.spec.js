import { expect, PHONE_OPTIONS, test, TV_OPTIONS } from './support/previewTest';
import {
  activate,
  addSampleVideos,
  expectFocus,
  getControl,
  openTab,
  pressKeys,
} from './support/userActions';

test.describe('TV', () => {
  test.use(TV_OPTIONS);

  test('after typing, Down focuses the first result and Back returns to it', async ({ page }) => {
    await addSampleVideos(page);
    await openTab(page, 'Search');
    await expect(page.locator(':focus > input')).toBeVisible();
    await pressKeys(page, 'Enter');
    await page.keyboard.type('l');
    await getControl(page, /^Low Orbit/).waitFor();

    await pressKeys(page, 'Enter', 'ArrowDown');
    await expectFocus(page, /^Low Orbit/);

    await activate(page, /^The Long Thaw/, 'ArrowRight');
    await expectFocus(page, /^Play/);
    await pressKeys(page, 'Escape');
    await expectFocus(page, /^The Long Thaw/);
  });
});

test.describe('phone', () => {
  test.use(PHONE_OPTIONS);

  test('typing on arrival finds a track, and a tap plays it', async ({ page }) => {
    await activate(page, 'Search');
    await expect(page.getByLabel('Search everything')).toBeFocused();
    await page.keyboard.type('kettle');

    await activate(page, 'Kettle On · Snug');

    await expect(getControl(page, 'Kettle On · Snug · Playing')).toBeVisible();
    await expect(page.getByLabel('Search everything')).not.toBeFocused();
  });
});
