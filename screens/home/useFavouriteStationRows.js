export const useFavouriteStationRows = () => ({ query: { data: [] }, rows: [] });
