export const writeSampleGames = async () => {};
