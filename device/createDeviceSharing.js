export const createDeviceSharing = () => ({});
