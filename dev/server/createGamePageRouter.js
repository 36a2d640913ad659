import { Buffer } from 'node:buffer';

import express from 'express';

import { createGamePageHtml } from '../../scripts/buildGamePage';

// What react-native-webview and Android's Back key provide, over the iframe's postMessage.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = {
    postMessage: (text) => parent.postMessage({ type: 'message', text }, '*'),
  };
  addEventListener('message', ({ source, data }) => {
    if (source === parent) document.dispatchEvent(new MessageEvent('message', { data }));
  });
  addEventListener('keyup', ({ key }) => {
    if (key === 'Escape') parent.postMessage({ type: 'escape' }, '*');
  });
</script>`;

const createPreviewPage = async () => {
  const html = await createGamePageHtml();
  return Buffer.from(
    html
      .replace('script-src file:', "script-src 'self'")
      .replace('connect-src file:', "connect-src 'self'")
      .replace('</head>', `${BRIDGE_SCRIPT}</head>`),
  );
};

/** Serves the game page at /game-page.html, reading files from this origin in place of file://. */
export const createGamePageRouter = () => {
  let pagePromise = null;

  return express.Router().get('/game-page.html', async (request, response) => {
    pagePromise ??= createPreviewPage();
    const page = await pagePromise;
    response.type('html').set('Cache-Control', 'no-store');

    // The page tests range reads on its own URL.
    const ranges = request.range(page.length);
    if (!Array.isArray(ranges)) {
      response.send(page);
      return;
    }
    const [{ start, end }] = ranges;
    response.status(206).set('Content-Range', `bytes ${start}-${end}/${page.length}`);
    response.send(page.subarray(start, end + 1));
  });
};
