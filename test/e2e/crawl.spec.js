import { ROUTES } from '../../navigation/routeNames';
import { MINIMUM_TOUCH_SIZE } from '../../styles/metrics';
import { crawlFocus } from './support/crawlFocus';
import { expect, PHONE_OPTIONS, TV_OPTIONS } from './support/previewTest';
import { SCENES } from './support/scenes/scenes';
import { test } from './support/scenes/sceneTest';
import { runSteps } from './support/scenes/steps';

const TOUCH_TARGET_SELECTOR =
  '[tabindex="0"][aria-disabled], [role="button"], [role="tab"], [role="radio"], [role="switch"], [role="checkbox"], [role="slider"]';

// The first scene of a library also fills it.
test.describe.configure({ mode: 'parallel', timeout: 300_000 });

const isAtHome = (page) =>
  page.evaluate(
    (homeRoute) =>
      window.snug.navigationRef.getCurrentRoute().name === homeRoute &&
      !document.querySelector('[aria-modal="true"]'),
    ROUTES.home,
  );

const pressBackUntilHome = (page) =>
  expect(async () => {
    await page.keyboard.press('Escape');
    expect(await isAtHome(page)).toBe(true);
  }).toPass({ intervals: [50], timeout: 30_000 });

const listSmallTargets = (page) =>
  page
    .locator(TOUCH_TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minimumSize) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize,
          )
          .map((element) => `${element.ariaLabel}: ${element.offsetWidth}x${element.offsetHeight}`),
      MINIMUM_TOUCH_SIZE,
    );

for (const scene of SCENES) {
  test(`tv ${scene.name}: the remote reaches every control, and then Home`, async ({
    openScene,
  }) => {
    const page = await openScene(scene, TV_OPTIONS.viewport);

    if (scene.hasControls !== false) {
      // A label that changes during a crawl, as when a scan ends, calls for a second one.
      await expect.poll(() => page.evaluate(crawlFocus), { timeout: 90_000 }).toEqual([]);
    }
    await runSteps(page, scene.exitSteps ?? []);
    await pressBackUntilHome(page);
  });

  test(`phone ${scene.name}: every touch target is at least 48 dp`, async ({ openScene }) => {
    const page = await openScene(scene, PHONE_OPTIONS.viewport);

    await expect.poll(() => listSmallTargets(page)).toEqual([]);
  });
}
