import WEBVIEW_VERSIONS from '../../../services/games/page/webViewVersions.json';
import { getStatus } from './checkStatus';

// The first version with WebAssembly SIMD, which the N64 and PS1 cores need.
const MINIMUM_WEBVIEW_VERSION = WEBVIEW_VERSIONS.simdCores;

/** `probe` is null while the page is asked, and then `{ capabilities }`: null if it did not start. */
export const describeGameChecks = (t, probe) => {
  const webViewCheck = {
    title: t('systemCheck.webView'),
    advice: t('systemCheck.webViewAdvice', { version: MINIMUM_WEBVIEW_VERSION }),
  };
  if (!probe) {
    return [{ ...webViewCheck, status: 'pending' }];
  }
  if (!probe.capabilities) {
    return [{ ...webViewCheck, status: 'attention', value: t('systemCheck.webViewFailed') }];
  }

  const { webViewVersion, hasWebAssembly, hasSimd, hasWebGl, hasWebGl2, hasRangeReads } =
    probe.capabilities;
  const describeFeature = (isAvailable, availableText = t('systemCheck.available')) => ({
    status: getStatus(isAvailable),
    value: isAvailable ? availableText : t('systemCheck.missing'),
  });

  return [
    {
      ...webViewCheck,
      status: getStatus(webViewVersion >= MINIMUM_WEBVIEW_VERSION),
      value: webViewVersion
        ? t('about.version', { version: webViewVersion })
        : t('systemCheck.webViewUnknown'),
    },
    {
      title: t('systemCheck.webAssembly'),
      advice: t('systemCheck.webAssemblyAdvice'),
      ...describeFeature(hasWebAssembly),
    },
    {
      title: t('systemCheck.simd'),
      advice: t('systemCheck.simdAdvice'),
      ...describeFeature(hasSimd),
    },
    {
      title: t('systemCheck.webGl'),
      advice: t('systemCheck.webGlAdvice'),
      ...describeFeature(hasWebGl, t('about.version', { version: hasWebGl2 ? 2 : 1 })),
    },
    {
      title: t('systemCheck.rangeReads'),
      advice: t('systemCheck.rangeReadsAdvice'),
      ...describeFeature(hasRangeReads),
    },
  ];
};

/** `gamepadNames` is null until the gamepad test has run. */
export const describeGamepadCheck = (t, { probe, gamepadNames, startTest }) => {
  const title = t('systemCheck.gamepads');
  if (!probe) {
    return { title, status: 'pending' };
  }
  if (!probe.capabilities?.hasGamepadApi) {
    return { title, status: 'attention', advice: t('systemCheck.gamepadApiAdvice') };
  }
  if (!gamepadNames) {
    return {
      title,
      status: 'untested',
      advice: t('systemCheck.gamepadsAdvice'),
      onPress: startTest,
    };
  }
  return {
    title,
    status: getStatus(gamepadNames.length > 0),
    value: gamepadNames.join(', ') || t('systemCheck.noGamepads'),
    advice: t('systemCheck.noGamepadsAdvice'),
    onPress: startTest,
  };
};
