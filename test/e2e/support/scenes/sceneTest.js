import { test as baseTest, expect } from '@playwright/test';

import { STAND_IN_PORT } from '../../../../dev/ports';
import { decodeCall, encodeCall } from '../../../../dev/callEncoding';
import { openPreview, PHONE_OPTIONS, recordPageErrors } from '../previewTest';
import { waitForFrames } from '../userActions';
import { LIBRARY_STEPS } from './librarySteps';
import { resetToHome, runSteps } from './steps';

const STEP_TIMEOUT_MS = 60_000;
const REGISTRY_URL = `http://localhost:${STAND_IN_PORT}/sessions/scenes/calls/settingsStore`;

/** The stand-in server remembers each filled library, so that a later worker or run reuses it. */
const callRegistry = async (functionName, ...parameters) => {
  const response = await fetch(`${REGISTRY_URL}/${functionName}`, {
    method: 'POST',
    body: encodeCall(parameters),
  });
  return decodeCall(await response.text()).result;
};

const openLibrary = async (page, registryKey) => {
  const libraryUrl = await callRegistry('getItem', registryKey);
  if (libraryUrl) {
    await page.goto(libraryUrl);
    await page.getByRole('heading').first().waitFor();
  } else {
    await openPreview(page);
    await runSteps(page, LIBRARY_STEPS);
    await callRegistry('setItem', registryKey, page.url());
  }
};

/** The page gets the resize event in the next frame, and has its new layout by the one after. */
const resizeViewport = async (page, viewport) => {
  await page.setViewportSize(viewport);
  await waitForFrames(page, 2);
};

/** Playwright's `test` with `openScene(scene, viewport)`, which returns a page showing that scene. */
export const test = baseTest.extend({
  getInstallation: [
    async ({ browser }, provide, { parallelIndex, project }) => {
      const pagesByInstallation = new Map();
      await provide(async (installation) => {
        if (pagesByInstallation.get(installation)?.isClosed() === false) {
          return pagesByInstallation.get(installation);
        }
        const { baseURL } = project.use;
        const page = await browser.newPage({ ...PHONE_OPTIONS, baseURL, reducedMotion: 'reduce' });
        page.setDefaultTimeout(STEP_TIMEOUT_MS);
        await (installation === 'library'
          ? openLibrary(page, `library-${parallelIndex}`)
          : openPreview(page));
        pagesByInstallation.set(installation, page);
        return page;
      });
    },
    { scope: 'worker' },
  ],

  openScene: async ({ getInstallation }, provide) => {
    let closeScene;

    await provide(async ({ installation, toggleStep, steps }, viewport) => {
      const page = await getInstallation(installation);
      const stopRecording = recordPageErrors(page);
      closeScene = async () => {
        const errorMessages = stopRecording();
        await (installation === 'isolated' ? page.close() : toggleStep?.(page));
        expect(errorMessages).toEqual([]);
      };
      await toggleStep?.(page);
      await resizeViewport(page, viewport);
      await runSteps(page, [resetToHome(), ...steps]);
      return page;
    });

    await closeScene?.();
  },
});
