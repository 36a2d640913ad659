import { expect, PHONE_OPTIONS, test, TV_OPTIONS } from './support/previewTest';
import { activate, expectFocus, getControl, openTab, pressKeys } from './support/userActions';

test.describe('TV', () => {
  test.use(TV_OPTIONS);

  test('a remote scales, cooks and shops for a recipe', async ({ page }) => {
    await openTab(page, 'Recipes');
    await activate(page, /^Apple and Almond Tart/);
    await expectFocus(page, 'Start cooking');
    await pressKeys(page, 'ArrowLeft');
    await activate(page, 'More servings', 'ArrowRight');
    await pressKeys(page, 'Enter');
    await expect(page.getByLabel('Flour · 300g')).toBeVisible();

    await pressKeys(page, ...Array(7).fill('ArrowDown'));
    await expect(page.getByLabel(/^Salt · Pinch/)).toBeFocused();
    await expect(page.getByLabel(/^Salt · Pinch/)).toBeInViewport({ ratio: 0.9 });

    await activate(page, 'Add to Grocery List', 'ArrowRight');
    await activate(page, 'Start cooking', 'ArrowLeft');
    await expectFocus(page, 'Next step');
    await activate(page, 'Start 30 min timer', 'ArrowUp');
    await expectFocus(page, /^Timer: Apple and Almond Tart/);

    await pressKeys(page, 'Escape');
    await expectFocus(page, 'Start cooking');
    await pressKeys(page, 'Escape');
    await expectFocus(page, /^Apple and Almond Tart/);
    await pressKeys(page, 'ArrowUp', 'ArrowUp');
    await activate(page, /^Grocery List/, 'ArrowRight');
    await expectFocus(page, 'Flour · 300g');
    await activate(page, 'Delete Flour', 'ArrowRight');
    await expect(getControl(page, 'Flour · 300g')).toBeHidden();
    await pressKeys(page, 'ArrowLeft', 'ArrowLeft', 'ArrowLeft');
    await activate(page, 'Undo');
    await expect(getControl(page, 'Flour · 300g')).toBeVisible();
  });
});

test.describe('phone', () => {
  test.use(PHONE_OPTIONS);

  test('touch matches the fridge, lists what is missing and clears it', async ({ page }) => {
    await openTab(page, 'Recipes');
    await activate(page, 'Fridge Match');
    await activate(page, 'Add ingredients');
    await page.getByLabel('Search ingredients').fill('paprika');
    await activate(page, 'Smoked Paprika');
    await activate(page, 'Close');

    await activate(page, 'Add missing to list for Shakshuka');
    await activate(page, 'On your list');
    await activate(page, 'Eggs · 4');
    await expect(page.getByText('3 to buy')).toBeVisible();
    await activate(page, 'Clear checked');

    await expect(getControl(page, 'Eggs · 4')).toBeHidden();
    await expect(getControl(page, 'Onion · 1')).toBeVisible();
  });
});
