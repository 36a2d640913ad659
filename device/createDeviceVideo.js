export const createDeviceVideo = () => ({});
