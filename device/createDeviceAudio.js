export const createDeviceAudio = () => ({});
