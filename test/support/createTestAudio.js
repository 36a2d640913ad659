export const createTestAudio = () => ({});
