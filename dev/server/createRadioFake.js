import express from 'express';

import { createRadioStreams } from './createRadioStreams';
import { RADIO_STATIONS } from './radioStations';

const DOMAIN = 'api.radio-browser.info';
const DEFAULT_LIMIT = 1000;
// The real list has repeated a server and has held a foreign host.
const SERVER_RECORDS = [
  { ip: '192.0.2.1', name: `nl9.${DOMAIN}` },
  { ip: '2001:db8::1', name: `nl9.${DOMAIN}` },
  { ip: '192.0.2.2', name: 'mirror.invalid' },
];

const getTags = (station) => station.tags.split(',');

const selectPage = (records, { offset = 0, limit = DEFAULT_LIMIT }) =>
  records.slice(Number(offset), Number(offset) + Number(limit));

/** Sorts records that have a `stationcount`: by name, unless the query asks for that count. */
const sortByQuery = (records, { order, reverse }) => {
  const sorted = records.toSorted((first, second) =>
    order === 'stationcount'
      ? first.stationcount - second.stationcount
      : first.name.localeCompare(second.name),
  );
  return reverse === 'true' ? sorted.toReversed() : sorted;
};

const matchesSearch = (station, { name = '', countrycode, tag, tagExact }) =>
  station.name.toLowerCase().includes(name.toLowerCase()) &&
  (!countrycode || station.countrycode === countrycode) &&
  (!tag || (tagExact === 'true' ? getTags(station) : station.tags).includes(tag));

/**
 * Radio Browser, and its stations' streams on this same server. For tests: `setStream(name, path)`
 * changes a station's address, `dropStreams()` cuts every connection, and a server whose short name
 * ('all', 'de1') is in `failingServers` answers with a web page.
 */
export const createRadioFake = () => {
  const stations = RADIO_STATIONS.map((station) => ({ ...station }));
  const failingServers = new Set();
  const streams = createRadioStreams();
  const countStations = (predicate) => stations.filter(predicate).length;

  const sendStations = (request, response, predicate) => {
    const records = selectPage(stations.filter(predicate), request.query);
    response.json(
      records.map(({ stream, ...record }) => {
        const url = `${response.locals.streamsUrl}/${stream}`;
        return { ...record, url, url_resolved: url };
      }),
    );
  };

  const api = express
    .Router()
    .get('/servers', (_request, response) => response.json(SERVER_RECORDS))
    .get('/tags', ({ query }, response) => {
      const records = [...new Set(stations.flatMap(getTags))].map((name) => ({
        name,
        stationcount: countStations((station) => getTags(station).includes(name)),
      }));
      response.json(selectPage(sortByQuery(records, query), query));
    })
    .get('/countries', ({ query }, response) => {
      const namesByCode = new Map(
        stations.map((station) => [station.countrycode, station.country]),
      );
      const records = [...namesByCode].map(([code, name]) => ({
        name,
        iso_3166_1: code,
        stationcount: countStations((station) => station.countrycode === code),
      }));
      response.json(selectPage(sortByQuery(records, query), query));
    })
    .get('/stations/bytagexact/:tag', (request, response) =>
      sendStations(request, response, (station) => getTags(station).includes(request.params.tag)),
    )
    .get('/stations/search', (request, response) =>
      sendStations(request, response, (station) => matchesSearch(station, request.query)),
    )
    .get('/stations/byuuid', (request, response) =>
      sendStations(request, response, ({ stationuuid }) =>
        request.query.uuids.split(',').includes(stationuuid),
      ),
    );

  const simulateOutage = ({ params }, response, next) =>
    failingServers.has(params.server) ? response.send('<html>Bad Gateway</html>') : next();

  const router = express
    .Router()
    .use((request, response, next) => {
      response.locals.streamsUrl = `http://${request.get('host')}${request.baseUrl}/radio-streams`;
      next();
    })
    .use(`/:server.${DOMAIN}/json`, simulateOutage, api)
    .use('/radio-streams', streams.router);

  return {
    router,
    failingServers,
    dropStreams: streams.dropStreams,
    setStream: (name, stream) => {
      stations.find((station) => station.name === name).stream = stream;
    },
  };
};
