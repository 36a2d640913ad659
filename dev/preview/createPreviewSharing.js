export const createPreviewSharing = () => ({});
