import { expect, PHONE_OPTIONS, test, TV_OPTIONS } from './support/previewTest';
import {
  activate,
  addSampleVideos,
  expectFocus,
  getControl,
  holdEnter,
  openTab,
  pressKeys,
} from './support/userActions';

test.describe('by remote', () => {
  test.use(TV_OPTIONS);

  test('Back returns to the card that was opened, in view', async ({ page }) => {
    await addSampleVideos(page);
    await expectFocus(page, /^Broken Reel/);
    await pressKeys(page, 'ArrowDown');
    await activate(page, /^Winter Market/, 'ArrowRight');
    await expectFocus(page, 'Play');

    await pressKeys(page, 'Escape');

    await expectFocus(page, /^Winter Market/);
    await expect(getControl(page, /^Winter Market/)).toBeInViewport({ ratio: 1 });
  });

  test('focus stays inside a sheet', async ({ page }) => {
    await openTab(page, 'Settings');
    await activate(page, 'Layout · Automatic');
    await expectFocus(page, /^Automatic/);

    await pressKeys(page, 'ArrowLeft', 'ArrowUp', 'ArrowUp');

    await expectFocus(page, /^Automatic/);
  });

  test('a held OK moves a Watchlist entry', async ({ page }) => {
    await addSampleVideos(page);
    for (const title of [/^Copper Line/, /^Glasswing/]) {
      await activate(page, title, 'ArrowRight');
      await activate(page, 'Add to Watchlist', 'ArrowRight');
      await pressKeys(page, 'Escape');
      await expectFocus(page, title);
    }
    await activate(page, 'Watchlist', 'ArrowUp');
    await expectFocus(page, /^Copper Line/);

    await holdEnter(page, 'Move');
    await activate(page, 'Move');
    await expectFocus(page, /^Copper Line/);
    await pressKeys(page, 'ArrowDown', 'Enter');

    await expect(page.getByRole('button', { name: / · 20\d\d$/ })).toHaveText([
      /Glasswing/,
      /Copper Line/,
    ]);
  });
});

test.describe('by touch', () => {
  test.use(PHONE_OPTIONS);

  test('an unplugged drive greys its films out until it returns', async ({ page }) => {
    await addSampleVideos(page);

    await pressKeys(page, 'Alt+KeyU');
    await expect(getControl(page, 'Copper Line · 2004 · Drive not found')).toBeVisible();
    await pressKeys(page, 'Alt+KeyU');

    await expect(getControl(page, 'Copper Line · 2004')).toBeVisible();
  });
});
