import { USER_AGENT } from '../utils/userAgent';
import { UserFacingError } from '../utils/UserFacingError';
import { readCountries, readServerNames, readStations, readTags } from './radioBrowserRecords';

// The provider's own discovery is by DNS, which React Native cannot query. This name reaches any server.
const DEFAULT_SERVER = 'all.api.radio-browser.info';
const FALLBACK_SERVERS = ['de1', 'at1', 'de2'].map((name) => `${name}.api.radio-browser.info`);
const SERVERS_STORAGE_KEY = 'radioServers';

// Short, because the next server is tried afterwards.
const REQUEST_TIMEOUT_MS = 6000;
const STATION_PAGE_SIZE = 50;
const TAG_LIMIT = 120;
const COUNTRY_LIMIT = 300;
const MOST_USED_FIRST = { order: 'stationcount', reverse: true, hidebroken: true };
const MOST_POPULAR_FIRST = { order: 'votes', reverse: true, hidebroken: true };

/** The Radio Browser API, with failover between its servers. */
export const createRadioBrowserClient = ({ http, settingsStore }) => {
  const abortController = new AbortController();
  let workingServer = null;

  const requestFromServer = async (server, path, params) => {
    const { data } = await http.get(`https://${server}/json/${path}`, {
      params,
      headers: { 'User-Agent': USER_AGENT },
      timeout: REQUEST_TIMEOUT_MS,
      signal: abortController.signal,
    });
    // During an outage a server answers with a web page.
    if (!Array.isArray(data)) {
      throw new Error(`${server} answered /json/${path} with a body that is not a JSON array`);
    }
    return data;
  };

  const listServers = async () => {
    const discoveredServers = (await settingsStore.getItem(SERVERS_STORAGE_KEY))?.split(',') ?? [];
    const servers = [workingServer, DEFAULT_SERVER, ...discoveredServers, ...FALLBACK_SERVERS];
    return [...new Set(servers.filter(Boolean))];
  };

  /** Stores the list while a server answers, for the day when the default one does not. */
  const discoverServers = async (server) => {
    const serverNames = readServerNames(await requestFromServer(server, 'servers'));
    await settingsStore.setItem(SERVERS_STORAGE_KEY, serverNames.join(','));
  };

  const requestRecords = async (path, params) => {
    let cause;
    for (const server of await listServers()) {
      try {
        const records = await requestFromServer(server, path, params);
        if (!workingServer) {
          // After a failure the previous list stays in use.
          discoverServers(server).catch(() => {});
        }
        workingServer = server;
        return records;
      } catch (error) {
        cause = error;
      }
    }
    throw new UserFacingError(`No Radio Browser server answered /json/${path}`, {
      messageKey: 'radio.providerUnreachable',
      cause,
    });
  };

  return {
    listTags: async () =>
      readTags(await requestRecords('tags', { ...MOST_USED_FIRST, limit: TAG_LIMIT })),

    listCountries: async () =>
      readCountries(
        await requestRecords('countries', { ...MOST_USED_FIRST, limit: COUNTRY_LIMIT }),
      ),

    /** Resolves to `{ stations, nextOffset }`; `nextOffset` is null on the last page. */
    listStations: async ({ tag, name, countryCode, offset = 0 }) => {
      const page = { ...MOST_POPULAR_FIRST, offset, limit: STATION_PAGE_SIZE };
      // The endpoint "bytag" matches substrings, so that "rap" would find "trap".
      const records =
        tag && !name && !countryCode
          ? await requestRecords(`stations/bytagexact/${encodeURIComponent(tag)}`, page)
          : await requestRecords('stations/search', {
              ...page,
              ...(tag && { tag, tagExact: true }),
              ...(name && { name }),
              ...(countryCode && { countrycode: countryCode }),
            });
      return {
        stations: readStations(records),
        nextOffset: records.length < STATION_PAGE_SIZE ? null : offset + STATION_PAGE_SIZE,
      };
    },

    getStation: async (uuid) =>
      readStations(await requestRecords('stations/byuuid', { uuids: uuid }))[0] ?? null,

    stop: () => abortController.abort(),
  };
};
