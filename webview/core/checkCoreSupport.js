import { CORES, getRecommendedCoreFileName } from '../../services/games/page/cores';
import { describeOutdatedWebView } from '../../services/games/page/pageErrors';
import WEBVIEW_VERSIONS from '../../services/games/page/webViewVersions.json';
import { hasGraphicsContext, hasSimd, hasWebAssembly } from '../capabilities';
import { getWebViewVersion } from '../getWebViewVersion';
import { PageError } from '../PageError';

const createUnsupportedError = (feature) =>
  new PageError('unsupportedWebView', `The WebView lacks ${feature}`, { feature });

/** Throws unless this WebView can run any core. */
export const checkWebViewSupport = () => {
  const version = getWebViewVersion();
  // Every core's script uses logical assignment and passes BigInt values to WebAssembly.
  if (version !== null && version < WEBVIEW_VERSIONS.cores) {
    const { code, message, values } = describeOutdatedWebView(version);
    throw new PageError(code, message, values);
  }
  if (!hasWebAssembly()) throw createUnsupportedError('WebAssembly');
};

/** Throws unless this WebView can run the core `name`. `isLegacyBuild` means that it has WebGL 1 code. */
export const checkCoreSupport = ({ name, isLegacyBuild }) => {
  const { system, needsSimd, needsWebGl2 } = CORES[name];
  checkWebViewSupport();
  if (needsSimd && !hasSimd()) throw createUnsupportedError('WebAssembly SIMD');
  if (hasGraphicsContext('webgl2')) return;
  if (!hasGraphicsContext('webgl')) throw createUnsupportedError('WebGL');
  if (needsWebGl2 || !isLegacyBuild) {
    throw new PageError('coreNeedsWebGl2', `${name} needs WebGL 2`, {
      fileName: getRecommendedCoreFileName(system),
    });
  }
};
