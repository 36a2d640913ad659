export const createPreviewVideo = () => ({});
