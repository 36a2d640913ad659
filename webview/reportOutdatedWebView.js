// A script of its own, because a WebView that is too old cannot parse main.js.
import WEBVIEW_VERSIONS from '../services/games/page/webViewVersions.json';
import { getWebViewVersion } from './getWebViewVersion';

const version = getWebViewVersion();
if (version !== null && version < WEBVIEW_VERSIONS.page) {
  window.ReactNativeWebView.postMessage(JSON.stringify({ type: 'outdatedWebView', version }));
}
