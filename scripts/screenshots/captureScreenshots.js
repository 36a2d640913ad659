import path from 'node:path';

import { SCENES } from '../../test/e2e/support/scenes/scenes';
import { test } from '../../test/e2e/support/scenes/sceneTest';
import { LAYOUTS, TIGHT_SCENE_NAMES } from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// Covers a focus animation, a skeleton's delay and the fade of an image.
const ANIMATION_TIME_MS = 400;

/** Returns CSS that scales the text on the page, but not its icons, as Android's font size does. */
const createTextScaleCss = (page, textScale) =>
  page.evaluate((scale) => {
    const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')];
    return elements
      .map((element, index) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        element.dataset.textIndex = index;
        return fontFamily.includes('Figtree')
          ? `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${scale}) !important;
              line-height: calc(${lineHeight} * ${scale}) !important }`
          : '';
      })
      .join('\n');
  }, textScale);

/** Tints the areas of the system bars, so that content under them stands out. */
const INSET_CSS = `html::after { content: ''; position: fixed; inset: 0; z-index: 99999;
  border: solid rgba(255, 0, 255, 0.25); border-width: env(safe-area-inset-top)
  env(safe-area-inset-right) env(safe-area-inset-bottom) env(safe-area-inset-left) }`;

const applyVariant = async (
  { page, cdpSession },
  { viewport, insets = {}, colorScheme = 'light', language = 'en' },
) => {
  await page.setViewportSize(viewport);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.emulateMedia({ colorScheme });
  await page.evaluate((code) => window.snug.showLanguage(code), language);
};

const captureVariant = async (page, { textScale }, filePath) => {
  await page.waitForTimeout(ANIMATION_TIME_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  const textScaleCss = textScale ? await createTextScaleCss(page, textScale) : '';
  await page.screenshot({ path: filePath, style: INSET_CSS + textScaleCss });
};

const waitForEarlierToast = (page) => page.getByTestId('toast').waitFor({ state: 'detached' });

for (const [layoutName, { viewport, variants }] of Object.entries(LAYOUTS)) {
  for (const scene of SCENES) {
    const sceneVariants = Object.entries(variants).filter(
      ([, { isTightOnly }]) => !isTightOnly || TIGHT_SCENE_NAMES.includes(scene.name),
    );
    if (sceneVariants.length > 0) {
      test(`${layoutName} ${scene.name}`, async ({ openScene }) => {
        const page = await openScene(
          { ...scene, steps: [waitForEarlierToast, scene.steps] },
          viewport,
        );
        const cdpSession = await page.context().newCDPSession(page);
        for (const [variantName, variant] of sceneVariants) {
          const filePath = path.join(OUTPUT_DIRECTORY, variantName, `${scene.name}.png`);
          await applyVariant({ page, cdpSession }, { viewport, ...variant });
          await captureVariant(page, variant, filePath);
        }
        await applyVariant({ page, cdpSession }, { viewport });
        await cdpSession.detach();
      });
    }
  }
}
