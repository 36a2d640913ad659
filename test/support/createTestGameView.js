export const createTestGameView = () => ({});
