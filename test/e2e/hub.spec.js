import { expect, test, TV_OPTIONS } from './support/previewTest';
import { activate, expectFocus, getControl, openTab, pressKeys } from './support/userActions';

test.use(TV_OPTIONS);

test('a kitchen timer interrupts a game and leads to the next step', async ({ page }) => {
  await openTab(page, 'Recipes');
  await activate(page, /^Apple and Almond Tart/);
  await activate(page, 'Start cooking');
  await expectFocus(page, 'Next step');
  await activate(page, 'Start 30 min timer', 'ArrowUp');
  await expectFocus(page, /^Timer: /);
  await pressKeys(page, 'Escape');
  await expectFocus(page, 'Start cooking');
  await pressKeys(page, 'Escape');
  await expect(getControl(page, /^Timer: /)).toBeVisible();

  await openTab(page, 'Games');
  await activate(page, /^Ember Watch/, 'ArrowRight');
  await activate(page, 'Play');
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(page.getByText('Starting')).toBeHidden();

  await page.clock.setFixedTime(Date.now() + 31 * 60_000);
  await expectFocus(page, 'Next step');
  await pressKeys(page, 'Enter');
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeHidden();

  await expectFocus(page, 'Next step');
  await pressKeys(page, 'Escape');
  await expectFocus(page, 'Resume');
});
