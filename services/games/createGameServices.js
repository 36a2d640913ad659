export const createGameServices = () => ({});
