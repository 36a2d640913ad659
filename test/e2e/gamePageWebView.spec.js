import { expect } from '@playwright/test';

import { describeFile, getCoreArchivePath } from '../support/gamePage/createGameLibrary';
import { test } from '../support/gamePage/fixtures';

const getUserAgent = (version) =>
  `Mozilla/5.0 (Linux; Android 9; wv) AppleWebKit/537.36 Chrome/${version}.0.0.0 Safari/537.36`;

test.describe('in WebView 73', () => {
  test.use({ userAgent: getUserAgent(73) });

  test('a command fails with the version to update to', async ({ player }) => {
    await expect(player.client.watchGamepads()).rejects.toMatchObject({
      code: 'outdatedWebView',
      values: { version: 73, recommendedVersion: 91 },
    });
  });
});

test.describe('in WebView 74', () => {
  test.use({ userAgent: getUserAgent(74) });

  test('the page answers a command', async ({ player }) => {
    expect(await player.client.probeCapabilities()).toMatchObject({ webViewVersion: 74 });
  });

  test('adding a core fails with the version to update to', async ({ player }) => {
    const file = await describeFile(getCoreArchivePath('fceumm'));

    await expect(player.client.extractCore({ file })).rejects.toMatchObject({
      code: 'outdatedWebView',
      values: { version: 74, recommendedVersion: 91 },
    });
  });
});
