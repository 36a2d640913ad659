import { once } from 'node:events';

import { test as baseTest, expect } from '@playwright/test';
import express from 'express';

import { createGamePageRouter } from '../../dev/server/createGamePageRouter';

const HOST_PAGE = `<script>
  const messages = [];
  addEventListener('message', ({ data }) => messages.push(data));
</script><iframe src="/game-page.html"></iframe>`;

const test = baseTest.extend({
  hostPage: async ({ page }, provide) => {
    const server = express()
      .use(createGamePageRouter())
      .get('/', (request, response) => response.send(HOST_PAGE))
      .listen(0, '127.0.0.1');
    await once(server, 'listening');
    await page.goto(`http://127.0.0.1:${server.address().port}/`);
    await provide(page);
    server.close();
  },
});

test('the preview page answers a command, and can read ranges', async ({ hostPage }) => {
  const command = { type: 'command', id: 1, name: 'probeCapabilities', parameters: {} };

  await hostPage.evaluate((text) => frames[0].postMessage(text, '*'), JSON.stringify(command));

  await expect
    .poll(() => hostPage.evaluate('messages.map(({ text }) => JSON.parse(text))'))
    .toMatchObject([{ name: 'ready' }, { id: 1, payload: { hasRangeReads: true } }]);
});

test('the preview page passes Escape to its parent', async ({ hostPage }) => {
  await hostPage.locator('iframe').click();

  await hostPage.keyboard.press('Escape');

  await expect.poll(() => hostPage.evaluate('messages')).toContainEqual({ type: 'escape' });
});
