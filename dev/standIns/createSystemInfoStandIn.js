import { version } from '../../package.json';

/** The `systemInfo` adapter of an invented device, whose user prefers `languageCodes`. */
export const createSystemInfoStandIn = (languageCodes = ['en']) => ({
  androidVersion: '12',
  apiLevel: 31,
  appVersion: version,
  memoryBytes: 2_000_000_000,
  modelName: 'Stand-in device',
  getLanguageCodes: () => languageCodes,
  clearImageCache: async () => {},
});
