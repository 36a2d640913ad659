import { pathToFileURL } from 'node:url';

import { createGamePageClient } from '../../../services/games/page/createGamePageClient';
import { getControlLabels } from '../../../services/games/page/controls';
import translations from '../../../locales/en.json';
import { getChromiumLaunchOptions } from '../chromium';

export const LABELS = getControlLabels((key) =>
  key.split('.').reduce((node, name) => node[name], translations),
);

/** Returns launch options with desktop Chromium's equivalent of `allowFileAccessFromFileURLs`. */
export const getGamePageLaunchOptions = () => {
  const options = getChromiumLaunchOptions();
  return { ...options, args: [...options.args, '--allow-file-access-from-files'] };
};

/**
 * Loads the built page from file:// in a Playwright `page`, bridged to a real client the way
 * react-native-webview does it. `events` collects the client's events.
 */
export const openGamePage = async (page, pagePath) => {
  const client = createGamePageClient({
    postMessage: (text) =>
      page
        .evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), text)
        // The page has closed, and takes its pending commands with it.
        .catch(() => client.dispose()),
  });
  const events = [];
  client.subscribe((event) => events.push(event));

  await page.exposeFunction('postToApp', client.receiveMessage);
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (t) => void postToApp(t) }');
  await page.goto(pathToFileURL(pagePath).href);
  return { client, events };
};
