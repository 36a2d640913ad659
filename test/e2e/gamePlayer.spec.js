import { expect, PHONE_OPTIONS, test, TV_OPTIONS } from './support/previewTest';
import { activate, browseSampleDrive, getControl, openTab, pressKeys } from './support/userActions';

// Extracting and compiling a core takes seconds on a busy machine.
const CORE_WAIT = { timeout: 60_000 };

/** Waits until the game runs and has the focus, and presses Back. */
const openMenu = async (page) => {
  await expect(page.getByTitle('Game')).toBeFocused(CORE_WAIT);
  await pressKeys(page, 'Escape');
  await getControl(page, 'Resume').waitFor();
};

/** From a game that is starting, saves to slot 2, loads it, quits and continues. */
const saveLoadAndContinue = async (page) => {
  await openMenu(page);
  await activate(page, 'Save to slot');
  await activate(page, 'Slot 2 · Empty');
  await expect(page.getByText('Saved to slot 2')).toBeVisible(CORE_WAIT);
  await activate(page, 'Load slot');
  await activate(page, /^Slot 2 · \d/);
  await expect(page.getByText('Loaded slot 2')).toBeVisible(CORE_WAIT);

  await openMenu(page);
  await activate(page, 'Quit');
  await getControl(page, 'Continue').waitFor(CORE_WAIT);
  const thumbnail = getControl(page, /^Slot 2 · \d/).locator('img[src*="slot-2"]');
  await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);

  await activate(page, 'Continue');
  await openMenu(page);
};

for (const [input, options] of Object.entries({ remote: TV_OPTIONS, touch: PHONE_OPTIONS })) {
  test.describe(`by ${input}`, () => {
    test.use(options);

    test('a SNES game gets its core, and is saved, loaded and continued', async ({ page }) => {
      test.slow();
      await openTab(page, 'Games');
      await activate(page, 'Add a ROM folder');
      await browseSampleDrive(page, 'Games', 'SNES');
      await getControl(page, 'media').waitFor();
      await activate(page, 'Use this folder', 'ArrowUp');
      await activate(page, /^Comet Courier/);
      await activate(page, 'Play');
      await activate(page, 'Open Core Manager');
      await activate(page, 'Add cores', 'ArrowUp');
      await browseSampleDrive(page, 'Cores', /^snes9x-legacy/);
      await getControl(page, 'Done').waitFor(CORE_WAIT);
      await activate(page, 'Done');
      await getControl(page, /^SNES.*Ready/).waitFor();
      await (input === 'remote' ? pressKeys(page, 'Escape') : activate(page, 'Back'));

      await saveLoadAndContinue(page);
    });

    test('an original game is saved, loaded and continued', async ({ page }) => {
      await openTab(page, 'Games');
      await activate(page, /^Quilt Quarrel/, 'ArrowUp');
      await activate(page, 'Play');

      await saveLoadAndContinue(page);
    });
  });
}
