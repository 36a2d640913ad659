import { createDeviceVideo } from '../../device/createDeviceVideo';

/** expo-video runs in a browser too, where it lists no audio or embedded subtitle tracks. */
export const createPreviewVideo = createDeviceVideo;
