import { getWebViewVersion } from './getWebViewVersion';
import { readBytes } from './readUri';

// (module (func (result v128) (i8x16.popcnt (i8x16.splat (i32.const 0)))))
const SIMD_MODULE = [
  0, 97, 115, 109, 1, 0, 0, 0, 1, 5, 1, 96, 0, 1, 123, 3, 2, 1, 0, 10, 10, 1, 8, 0, 65, 0, 253, 15,
  253, 98, 11,
];
// The page starts with "<!doctype html>".
const RANGE_PROBE = { offset: 2, text: 'doctype' };

export const hasWebAssembly = () => typeof WebAssembly === 'object';

export const hasSimd = () => hasWebAssembly() && WebAssembly.validate(new Uint8Array(SIMD_MODULE));

/** `contextType` is `webgl` or `webgl2`. */
export const hasGraphicsContext = (contextType) => {
  const context = document.createElement('canvas').getContext(contextType);
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  return context !== null;
};

/** Tests on the page's own file, because a WebView that ignores Range would load a whole disc. */
export const hasRangeReads = () =>
  readBytes(window.location.href, {
    offset: RANGE_PROBE.offset,
    length: RANGE_PROBE.text.length,
  }).then(
    (bytes) => new TextDecoder().decode(bytes) === RANGE_PROBE.text,
    () => false,
  );

export const probeCapabilities = async () => ({
  webViewVersion: getWebViewVersion(),
  hasWebAssembly: hasWebAssembly(),
  hasSimd: hasSimd(),
  hasWebGl: hasGraphicsContext('webgl'),
  hasWebGl2: hasGraphicsContext('webgl2'),
  hasRangeReads: await hasRangeReads(),
  hasGamepadApi: 'getGamepads' in navigator,
});
