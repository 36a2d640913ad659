import { createCoreService } from './cores/createCoreService';
import { createGameScanHandler } from './library/createGameScanHandler';

export const createGameServices = (dependencies) => ({
  cores: createCoreService(dependencies),
  scanHandler: createGameScanHandler(),
});
