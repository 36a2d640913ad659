import { expect, PHONE_OPTIONS, test, TV_OPTIONS } from './support/previewTest';
import { activate, addSampleVideos, getControl, openTab, pressKeys } from './support/userActions';

const openInternalStorage = async (page, isTv) => {
  if (!isTv) {
    await activate(page, 'Browse in Snug');
  }
  await activate(page, 'Internal storage');
};

const goBack = (page, isTv) => (isTv ? pressKeys(page, 'Escape') : activate(page, 'Back'));

const toggleWatchlist = async (page, isTv, label, newLabel) => {
  await activate(page, /^Copper Line/, 'ArrowRight');
  await activate(page, label, 'ArrowRight');
  await expect(getControl(page, newLabel)).toBeVisible();
  await goBack(page, isTv);
};

for (const [layout, options] of Object.entries({ TV: TV_OPTIONS, phone: PHONE_OPTIONS })) {
  const isTv = layout === 'TV';

  test.describe(layout, () => {
    test.use(options);

    test('a backup brings back a film that left the watchlist', async ({ page }) => {
      await addSampleVideos(page);
      await toggleWatchlist(page, isTv, 'Add to Watchlist', 'Remove from Watchlist');

      await openTab(page, 'Settings');
      await activate(page, /^Backup and restore/);
      await activate(page, /^Back up now/);
      await openInternalStorage(page, isTv);
      await activate(page, 'Use this folder', 'ArrowUp');
      await expect(page.getByText('Backup saved')).toBeVisible();

      await page.reload();
      await openTab(page, 'Media');
      await toggleWatchlist(page, isTv, 'Remove from Watchlist', 'Add to Watchlist');

      await openTab(page, 'Settings');
      await activate(page, /^Backup and restore/);
      await activate(page, /^Restore a backup/);
      await openInternalStorage(page, isTv);
      await activate(page, /^Snug backup/);
      await activate(page, 'Restore');
      await expect(page.getByText('Backup restored')).toBeVisible();

      await page.reload();
      await expect(page.getByRole('heading', { name: 'Watchlist' })).toBeVisible();
    });
  });
}
