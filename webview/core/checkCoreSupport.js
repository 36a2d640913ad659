import { CORES, getRecommendedCoreFileName } from '../../services/games/page/cores';
import { getWebViewVersion, hasGraphicsContext, hasSimd, hasWebAssembly } from '../capabilities';
import { PageError } from '../PageError';

// Every core's script uses logical assignment and passes BigInt values to WebAssembly.
const MIN_WEBVIEW_VERSION = 85;

const createUnsupportedError = (feature) =>
  new PageError('unsupportedWebView', `The WebView lacks ${feature}`, { feature });

/** Throws unless this WebView can run any core. */
export const checkWebViewSupport = () => {
  const version = getWebViewVersion() ?? MIN_WEBVIEW_VERSION;
  if (!hasWebAssembly() || version < MIN_WEBVIEW_VERSION) {
    throw createUnsupportedError('WebAssembly BigInt');
  }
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
