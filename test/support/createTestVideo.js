export const createTestVideo = () => ({});
