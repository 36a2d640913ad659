import { TEST_TMDB_API_KEY } from '../../dev/tmdbKeys';
import { expect, PHONE_OPTIONS, test, TV_OPTIONS } from './support/previewTest';
import { selectControls, steerFocusTo, submitText } from './support/selectControl';
import { addSampleVideos, getControl, holdEnter, isTv, openTab } from './support/userActions';

// The parts of each user's job that the spec of its area does not cover, from a fresh installation.

const goBackTo = async (page, name) => {
  await (isTv(page) ? page.keyboard.press('Escape') : selectControls(page, 'Back'));
  await getControl(page, name).waitFor();
};

for (const [input, options] of Object.entries({ remote: TV_OPTIONS, touch: PHONE_OPTIONS })) {
  test.describe(`by ${input}`, () => {
    test.use(options);

    test('a viewer plays an episode of a later season', async ({ page }) => {
      await addSampleVideos(page);

      await selectControls(page, 'Shows', /^Night Ferry/, /^Season 2/, /The Stowaway/);

      await expect(page.locator('video')).toHaveJSProperty('paused', false);
      await expect(page.locator('video')).toHaveAttribute('src', /S02E02/);
    });

    test('a viewer finds a Watchlist entry on Home, and removes it', async ({ page }) => {
      await addSampleVideos(page);
      await selectControls(page, /^Glasswing/, /Watchlist/);
      await getControl(page, 'Remove from Watchlist').waitFor();
      await goBackTo(page, 'Shows');
      await openTab(page, 'Home');
      await getControl(page, /^Glasswing/).waitFor();

      await openTab(page, 'Media');
      await selectControls(page, 'Watchlist');
      if (isTv(page)) {
        await steerFocusTo(page, getControl(page, /^Glasswing/));
        await holdEnter(page, 'Remove');
      } else {
        await selectControls(page, 'Options for Glasswing');
      }
      await selectControls(page, 'Remove');

      await expect(page.getByText('Nothing on your Watchlist yet')).toBeVisible();
    });

    test('a gamer cancels the reassignment of a port', async ({ page }) => {
      await openTab(page, 'Games');
      await selectControls(page, 'Controllers', /Port 2/);
      await page.getByText(/^Press any button/).waitFor();

      await (isTv(page) ? page.keyboard.press('Escape') : selectControls(page, 'Cancel'));

      await expect(page.getByText(/^Press any button/)).toBeHidden();
      await goBackTo(page, /^Quilt Quarrel/);
    });

    test('a cook finds a recipe by name and scales it', async ({ page }) => {
      await openTab(page, 'Recipes');
      await getControl(page, /^Berry Porridge/).waitFor();
      await submitText(page, 'Search dishes', 'almond tart');
      await getControl(page, /^Berry Porridge/).waitFor({ state: 'hidden' });

      await selectControls(page, /^Apple and Almond Tart/, 'More servings', 'More servings');

      await expect(page.getByLabel('Flour · 300g')).toBeVisible();
    });

    test('a cook types a grocery item, checks it off and clears it', async ({ page }) => {
      await openTab(page, 'Recipes');
      await selectControls(page, /^Grocery List/, 'Add item');
      await submitText(page, /^Item/, 'Oat milk');

      await selectControls(page, 'Save', /^Oat milk/);
      await expect(getControl(page, /^Oat milk/)).toBeChecked();
      await selectControls(page, 'Clear checked');

      await expect(page.getByText('Your list is empty')).toBeVisible();
    });

    test('a listener plays a favourite station from Home', async ({ page }) => {
      await openTab(page, 'Music');
      await selectControls(page, 'Radio', /^Jazz/, 'Add Harbour Jazz to favourites');
      await goBackTo(page, 'Albums');
      await openTab(page, 'Home');

      await selectControls(page, /^Harbour Jazz/);

      await expect(getControl(page, 'Now Playing · Harbour Jazz · Live radio')).toBeVisible();
    });

    test('an owner types a key', async ({ page }) => {
      await openTab(page, 'Settings');
      await selectControls(page, /^Keys/);

      await submitText(page, 'API key', TEST_TMDB_API_KEY);

      await expect(page.getByText('Key valid')).toBeVisible();
    });

    test('an owner removes a folder', async ({ page }) => {
      await addSampleVideos(page);
      await openTab(page, 'Settings');

      await selectControls(page, /^Sources/, /^Remove/, 'Remove');

      await expect(page.getByText('No media folders yet')).toBeVisible();
    });
  });
}

test.describe('by remote', () => {
  test.use(TV_OPTIONS);

  test('a cook opens a recipe that matches the fridge', async ({ page }) => {
    await openTab(page, 'Recipes');
    await getControl(page, /^Apple and Almond Tart/).waitFor();
    await page.getByText(/Updating/).waitFor({ state: 'hidden' });
    await selectControls(page, 'Fridge Match', 'Add ingredients', 'Onions');
    // react-native-web's modal takes this role, and Escape, once it has faded in.
    await page.locator('[aria-modal="true"][role="dialog"]').waitFor();
    await page.keyboard.press('Escape');

    await selectControls(page, /Uses 1 of your ingredients/);

    await expect(page.getByText(/^You have 1 of/)).toBeVisible();
  });
});

test.describe('by touch', () => {
  test.use(PHONE_OPTIONS);

  test('an owner clears the caches', async ({ page }) => {
    await openTab(page, 'Settings');

    await selectControls(page, /^Storage/, /^Clear caches/, 'Clear');

    await expect(page.getByText('Caches cleared')).toBeVisible();
  });
});
