import { createDeviceVideo } from '../../device/createDeviceVideo';
import { installVideoModule } from './native/videoModule';

installVideoModule();

/** The production `video` adapter over a fake of the native module. See playerActions.js. */
export const createTestVideo = createDeviceVideo;
