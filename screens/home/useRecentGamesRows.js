export const useRecentGamesRows = () => ({ query: { data: [] }, rows: [] });
