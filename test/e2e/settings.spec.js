import { expect, openPreview, PHONE_OPTIONS, test, TV_OPTIONS } from './support/previewTest';
import { activate, expectFocus, getControl, openTab, pressKeys } from './support/userActions';

const goBack = (page, focusedName) =>
  pressKeys(page, 'Escape').then(() => expectFocus(page, focusedName));

const openSystemCheck = async (page) => {
  await activate(page, /^System check/);
  await expect(page.getByLabel('WebAssembly · Passed · Available')).toBeAttached();
};

test.describe('on a TV', () => {
  test.use(TV_OPTIONS);

  test.beforeEach(({ page }) => openTab(page, 'Settings'));

  test('the remote clears caches, and Back returns to the Storage row', async ({ page }) => {
    await activate(page, /^Storage/);
    await activate(page, /^Clear caches/);
    await activate(page, 'Clear', 'ArrowRight');
    await expect(page.getByText('Caches cleared')).toBeVisible();
    await expectFocus(page, /^Clear caches/);
    await goBack(page, /^Storage/);
  });

  test('System check lights a key of the remote', async ({ page }) => {
    await openSystemCheck(page);
    await pressKeys(page, 'ArrowLeft', 'ArrowRight');
    await expect(page.getByLabel('Right: seen')).toBeVisible();
  });

  test('Back leaves the controller test, although the game page has focus', async ({ page }) => {
    await openSystemCheck(page);
    await activate(page, /^Controllers/);
    await expect(page.locator('iframe')).toBeFocused();
    await goBack(page, /^Controllers · Needs attention/);
    await goBack(page, /^System check/);
  });

  test('the remote scrolls to the end of a licence', async ({ page }) => {
    await activate(page, /^About/);
    await activate(page, 'Open-source licences');
    await activate(page, /^@babel\/runtime/);
    await expect(page.getByLabel('MIT License')).toBeFocused();
    await pressKeys(page, ...Array(10).fill('ArrowDown'));
    await expect(page.getByText(/IN THE SOFTWARE\.$/)).toBeInViewport();
  });
});

test.describe('on a phone', () => {
  test.use(PHONE_OPTIONS);

  test('System check leads from refused access to allowed access', async ({ page }) => {
    await openPreview(page, 'denyAccess');
    await openTab(page, 'Settings');
    await activate(page, /^System check/);
    await activate(page, /^Access to games · Needs attention/);
    await getControl(page, 'Open settings').tap();

    await expect(page.getByLabel('Access to games · Passed · Allowed')).toBeVisible();
  });
});
