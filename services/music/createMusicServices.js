export const createMusicServices = () => ({});
