import { createVideoScanHandler } from './createVideoScanHandler';

export const createMediaServices = () => ({
  scanHandler: createVideoScanHandler(),
  start: async () => {},
  stop: async () => {},
});
