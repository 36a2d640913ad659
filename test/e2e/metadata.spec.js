import { expect, test, TV_OPTIONS } from './support/previewTest';
import {
  activate,
  addSampleVideos,
  browseSampleDrive,
  expectFocus,
  getControl,
  moveFocusTo,
  pressKeys,
} from './support/userActions';

const CANDIDATE = 'The Small Hours of Edith Vane · 2007 · Film';

test.describe('on a TV', () => {
  test.use(TV_OPTIONS);

  test('a key is read from the drive, and a match is fixed with the remote', async ({ page }) => {
    await addSampleVideos(page);
    await activate(page, /^Broken Reel/);
    await activate(page, 'Fix Match', 'ArrowRight');
    await activate(page, 'Add a key');
    await moveFocusTo(page, 'Test', 'ArrowDown');
    await activate(page, 'Read from a file', 'ArrowRight');
    await browseSampleDrive(page, /^TMDB test key/);
    await expect(page.getByText('Key valid')).toBeVisible();
    await pressKeys(page, 'Escape');

    await page.getByLabel('Search films and shows').fill('small hours');
    await getControl(page, CANDIDATE).waitFor();
    await pressKeys(page, 'Enter', 'ArrowDown');
    await expectFocus(page, CANDIDATE);
    await pressKeys(page, 'Enter');

    await expect(
      page.getByRole('heading', { name: 'The Small Hours of Edith Vane' }),
    ).toBeVisible();
  });
});
