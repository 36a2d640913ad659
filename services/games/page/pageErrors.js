import { UserFacingError } from '../../../utils/UserFacingError';
import WEBVIEW_VERSIONS from './webViewVersions.json';

const MESSAGE_KEYS = {
  androidCore: 'gamePage.errors.androidCore',
  corruptArchive: 'gamePage.errors.corruptArchive',
  notACore: 'gamePage.errors.notACore',
  unsupportedCore: 'gamePage.errors.unsupportedCore',
  threadedCore: 'gamePage.errors.threadedCore',
  missingExports: 'gamePage.errors.missingExports',
  coreNeedsWebGl2: 'gamePage.errors.coreNeedsWebGl2',
  outdatedWebView: 'gamePage.errors.outdatedWebView',
  unsupportedWebView: 'gamePage.errors.unsupportedWebView',
  coreUnreadable: 'gamePage.errors.coreUnreadable',
  coreCrashed: 'gamePage.errors.coreCrashed',
  fileUnreadable: 'gamePage.errors.fileUnreadable',
  fileTooLarge: 'gamePage.errors.fileTooLarge',
  missingDiscFile: 'gamePage.errors.missingDiscFile',
  invalidRom: 'gamePage.errors.invalidRom',
  invalidZip: 'gamePage.errors.invalidZip',
  zippedDisc: 'gamePage.errors.zippedDisc',
  notEnoughMemory: 'gamePage.errors.notEnoughMemory',
  batterySaveUnreadable: 'gamePage.errors.batterySaveUnreadable',
  stateRejected: 'gamePage.errors.stateRejected',
  stateNotSaved: 'gamePage.errors.stateNotSaved',
  pageUnavailable: 'gamePage.errors.pageUnavailable',
  pageClosed: 'gamePage.errors.pageClosed',
  unexpected: 'gamePage.errors.unexpected',
};

export const ERROR_CODES = Object.keys(MESSAGE_KEYS);

/** Returns the UserFacingError for a page failure, with the failure's `code` as a property. */
export const createGamePageError = ({ code, message, values }) =>
  Object.assign(new UserFacingError(message, { messageKey: MESSAGE_KEYS[code], values }), { code });

/** Returns the failure for a WebView of `version`. It recommends the version that runs every core. */
export const describeOutdatedWebView = (version) => ({
  code: 'outdatedWebView',
  message: `WebView version ${version} is too old`,
  values: { version, recommendedVersion: WEBVIEW_VERSIONS.simdCores },
});
