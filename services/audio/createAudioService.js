export const createAudioService = () => ({ pause: () => {} });
