export const createPreviewAudio = () => ({});
