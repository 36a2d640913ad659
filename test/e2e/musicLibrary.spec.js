import { expect, PHONE_OPTIONS, test, TV_OPTIONS } from './support/previewTest';
import {
  activate,
  browseSampleDrive,
  expectFocus,
  getControl,
  holdEnter,
  moveFocusTo,
  openTab,
  pressKeys,
} from './support/userActions';

const addSampleMusic = async (page) => {
  await openTab(page, 'Music');
  await activate(page, 'Add a music folder');
  await browseSampleDrive(page, 'Music');
  await getControl(page, 'Compilations').waitFor();
  await activate(page, 'Use this folder', 'ArrowUp');
  await getControl(page, 'Sunday Kitchen · Various artists').waitFor();
};

test.describe('by remote', () => {
  test.use(TV_OPTIONS);

  test('a track is queued with a held OK, and Back returns to its album', async ({ page }) => {
    await addSampleMusic(page);
    await expectFocus(page, /^Evenings In/);
    await pressKeys(page, 'ArrowDown');
    await moveFocusTo(page, /^Live at the Corn Exchange/, 'ArrowLeft');
    await activate(page, /^Slack Water/, 'ArrowRight');
    await expectFocus(page, 'Play');

    await moveFocusTo(page, /^Home by Six/, 'ArrowDown');
    await holdEnter(page, 'Add to queue');
    await activate(page, 'Add to queue');
    await expectFocus(page, /^Home by Six.* · Playing$/);
    await pressKeys(page, 'Escape');

    await expectFocus(page, /^Slack Water/);
  });
});

test.describe('by touch', () => {
  test.use(PHONE_OPTIONS);

  test('an album with non-Latin tags plays from its artist', async ({ page }) => {
    await addSampleMusic(page);

    await activate(page, 'Artists');
    await activate(page, /^Тихий двор/);
    await activate(page, 'Вечерний чай · 2021');
    await activate(page, /^Дождь за окном/);

    await expect(getControl(page, /^Дождь за окном · 0:1\d · Playing$/)).toBeVisible();
  });
});
