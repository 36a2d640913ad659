import { expect, PHONE_OPTIONS, test, TV_OPTIONS } from './support/previewTest';
import { activate, browseSampleDrive, getControl, openTab, pressKeys } from './support/userActions';

const EXTRACTION_TIMEOUT_MS = 90_000;

const addSampleDirectory = async (page, name, firstEntryName) => {
  await browseSampleDrive(page, name);
  await getControl(page, firstEntryName).waitFor();
  await activate(page, 'Use this folder', 'ArrowUp');
};

for (const [input, options] of Object.entries({ remote: TV_OPTIONS, touch: PHONE_OPTIONS })) {
  test.describe(`by ${input}`, () => {
    test.use(options);

    test('cores and a ROM directory are added with Snug’s own browser', async ({ page }) => {
      test.slow();
      await openTab(page, 'Games');
      await getControl(page, /^Quilt Quarrel/).waitFor();
      await activate(page, 'Core Manager', 'ArrowUp');
      await activate(page, 'Add cores');
      await addSampleDirectory(page, 'Cores', /^fceumm-legacy/);
      await expect(page.getByText('5 cores added')).toBeVisible({ timeout: EXTRACTION_TIMEOUT_MS });
      await activate(page, 'Done');
      await expect(getControl(page, /^N64.*parallel_n64.*Ready/)).toBeVisible();

      await (input === 'remote' ? pressKeys(page, 'Escape') : activate(page, 'Back'));
      await activate(page, 'Add a ROM folder');
      await addSampleDirectory(page, 'Games', 'NES');

      await expect(page.getByText('11 games', { exact: true })).toBeVisible();
      await expect(getControl(page, 'Acorn Patrol · NES · USA')).toBeVisible();
    });
  });
}
