import { createRadioBrowserClient } from '../../api/radioBrowserClient';
import { isFavouriteStation, updateFavouriteStream } from '../../database/stationRepository';
import { selectGenres } from './selectGenres';

/** The provider's genres, countries and stations. */
export const createStationDirectory = ({ adapters, database }) => {
  const client = createRadioBrowserClient(adapters);

  return {
    listGenres: async () => selectGenres(await client.listTags()),
    listCountries: client.listCountries,
    listStations: client.listStations,

    /** If `station` is a favourite whose address has changed, saves and returns the new station. */
    refreshFavourite: async (station) => {
      if (!(await isFavouriteStation(database, station.uuid))) {
        return null;
      }
      // Without the provider there is no new address, and the caller reports the station.
      const latest = await client.getStation(station.uuid).catch(() => null);
      if (!latest || latest.streamUrl === station.streamUrl) {
        return null;
      }
      await updateFavouriteStream(database, latest);
      return latest;
    },

    stop: client.stop,
  };
};
