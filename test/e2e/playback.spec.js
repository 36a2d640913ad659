import { expect, PHONE_OPTIONS, test, TV_OPTIONS } from './support/previewTest';
import {
  activate,
  addSampleVideos,
  expectFocus,
  getControl,
  moveFocusTo,
  openTab,
  pressKeys,
} from './support/userActions';

const RESUME_TOLERANCE_SEC = 10;

const getVideoState = (page) =>
  page.locator('video').evaluate(({ currentTime, paused }) => ({ currentTime, paused }));

const getPositionSec = async (page) => (await getVideoState(page)).currentTime;

const expectPaused = (page, paused) =>
  expect.poll(() => getVideoState(page)).toMatchObject({ paused });

const expectPlayingFrom = async (page, positionSec) => {
  await expectPaused(page, false);
  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(positionSec);
  expect(await getPositionSec(page)).toBeLessThan(positionSec + RESUME_TOLERANCE_SEC);
};

test.describe('by remote', () => {
  test.use(TV_OPTIONS);

  test('a film is played, sought, stopped and resumed from Home', async ({ page }) => {
    await addSampleVideos(page);
    await activate(page, /^Copper Line/, 'ArrowRight');
    await activate(page, 'Play');
    await expectFocus(page, 'Pause');
    await expectPlayingFrom(page, 0);

    await pressKeys(page, 'Enter');
    await expectPaused(page, true);
    const pausedSec = await getPositionSec(page);
    await pressKeys(page, ...Array(8).fill('ArrowRight'), 'ArrowLeft');
    const stoppedSec = await getPositionSec(page);
    expect(stoppedSec).toBeCloseTo(pausedSec + 70, -1);

    await pressKeys(page, 'Escape');
    await expect(page.getByRole('slider')).toBeHidden();
    await pressKeys(page, 'Escape');
    await expectFocus(page, /^Resume/);
    await pressKeys(page, 'Escape');
    await openTab(page, 'Home');
    await moveFocusTo(page, /^Copper Line.*left/, 'ArrowUp');
    await pressKeys(page, 'Enter');
    await expectPlayingFrom(page, stoppedSec);
  });

  test('a damaged file says why, and Back returns to its title', async ({ page }) => {
    await addSampleVideos(page);
    await activate(page, /^Broken Reel/);
    await activate(page, 'Play');

    await expect(page.getByText('This video cannot be played')).toBeVisible();
    await expectFocus(page, 'Open in another player');
    await pressKeys(page, 'Escape');
    await expectFocus(page, 'Play');
  });
});

test.describe('by touch', () => {
  test.use(PHONE_OPTIONS);

  test('a film is played with subtitles, sought, stopped and resumed from Home', async ({
    page,
  }) => {
    await addSampleVideos(page);
    await activate(page, /^The Ninth Orchard/);
    await activate(page, 'Play');
    await activate(page, 'Pause');
    await expectPaused(page, true);

    await page.getByRole('slider').tap();
    await expect.poll(() => getPositionSec(page)).toBeCloseTo(90, -1);
    await activate(page, 'Back 10 seconds');
    const stoppedSec = await getPositionSec(page);
    expect(stoppedSec).toBeCloseTo(80, -1);

    await activate(page, 'Audio and subtitles');
    await activate(page, /^Subtitles/);
    await activate(page, /^Русский/);
    await activate(page, 'Close');
    await expect(page.getByText('Ты принёс лестницу?')).toBeVisible();

    await activate(page, 'Show controls');
    await activate(page, 'Back');
    await getControl(page, /^Resume/).waitFor();
    await activate(page, 'Back');
    await openTab(page, 'Home');
    await activate(page, /^Resume/);
    await expectPlayingFrom(page, stoppedSec);
    await expect(page.getByText('Ты принёс лестницу?')).toBeVisible();
  });
});
