import '../../locales/initializeTranslations';

import express from 'express';

import { countRecipes } from '../../database/recipeRepository';
import { listTitles } from '../../database/titleRepository';
import { createProviderRouter } from '../../dev/server/createProviderRouter';
import { listenOnLoopback } from '../../dev/server/listenOnLoopback';
import { redirectToFakes } from '../../dev/standIns/redirectToFakes';
import { TEST_TMDB_API_KEY } from '../../dev/tmdbKeys';
import { createServices } from '../../services/createServices';
import { createStationDirectory } from '../../services/radio/createStationDirectory';
import { getErrorText } from '../../utils/getErrorText';
import { mapValues } from '../../utils/mapValues';
import { createTestDevice } from '../support/createTestDevice';
import { createUnthrottledMedia } from './support/createUnthrottledMedia';
import { scanDrive } from './support/scanDrive';

const axios = require('axios/dist/node/axios.cjs');

const PARTIAL_JSON = '{"results":[{"id":1,"tit';

// Each is Express middleware that answers in place of every provider.
const OUTAGES = {
  'a timeout': () => {},
  'status 429': (_, response) => response.status(429).set('Retry-After', '3600').json({}),
  'status 500': (_, response) => response.status(500).json({ error: 'Internal' }),
  'HTML in place of JSON': (_, response) => response.type('html').send('<h1>Sign in</h1>'),
  'truncated JSON': (_, response) => response.type('json').send(PARTIAL_JSON),
  'a connection that drops in the body': (_, response) => {
    response.type('json').set('Content-Length', '5000');
    response.write(PARTIAL_JSON, () => response.destroy());
  },
  'JSON from a proxy': (_, response) => response.json({ message: 'Sign in' }),
};

const replaceBody = (transform) => (_, response, next) => {
  const sendJson = response.json.bind(response);
  response.json = (body) => sendJson(transform(body));
  next();
};

/** Sets each field to null, except for lists and for the fields that identify a record. */
const clearFields = (value) => {
  if (Array.isArray(value)) {
    return [null, ...value.map(clearFields)];
  }
  const isKept = (name) => /^(id|title|idMeal|strMeal|stationuuid|name|url)$/.test(name);
  return typeof value === 'object' && value !== null
    ? Object.fromEntries(
        Object.entries(value).map(([name, field]) => [
          name,
          isKept(name) ? field : clearFields(field),
        ]),
      )
    : null;
};

let device;
let server;
let services;
let media;
let stations;
let fault;

beforeEach(async () => {
  fault = null;
  device = await createTestDevice();
  server = await listenOnLoopback(
    express()
      .use((request, response, next) => (fault ? fault(request, response, next) : next()))
      .use(createProviderRouter(device.fakes)),
  );
  const http = axios.create({ adapter: 'http', proxy: false });
  // The server never answers, so a short timeout changes only how long the test takes. A request
  // that set none keeps none, and hangs the test.
  http.interceptors.request.use((config) =>
    fault === OUTAGES['a timeout'] && config.timeout > 0 ? { ...config, timeout: 1 } : config,
  );
  const { adapters } = device;
  adapters.http = redirectToFakes(http, { providersUrl: server.url, network: adapters.network });
  services = await createServices(adapters);
  media = createUnthrottledMedia(adapters, services);
  stations = createStationDirectory({ adapters, database: services.database });
});

afterEach(async () => {
  jest.restoreAllMocks();
  stations.stop();
  await media.stop();
  await services.stop();
  await server.close();
  await device.dispose();
});

/** Resolves to the text that a screen would show for the failure of `promise`. */
const getFailureText = (promise) => promise.then(() => 'No failure', getErrorText);

/** Disconnects the network just before every `period`th request, and connects it after. */
const dropEveryNthRequest = (period) => {
  const { http, network } = device.adapters;
  let requestCount = 0;
  const id = http.interceptors.request.use((config) => {
    requestCount += 1;
    network.setConnected(requestCount % period !== 0);
    return config;
  });
  return () => {
    http.interceptors.request.eject(id);
    network.setConnected(false);
    network.setConnected(true);
  };
};

describe('TMDB', () => {
  const listTitleRows = (category) =>
    listTitles(services.database, { category }, { offset: 0, limit: 10 });

  const startMatching = () => media.start().then(media.waitForMatching);

  beforeEach(async () => {
    await device.drive.writeFiles(['Low Orbit.mkv', 'Night Ferry S01E01.mkv']);
    await scanDrive(services, device.drive, 'video');
    await device.adapters.secureStore.setItem('tmdbKey', TEST_TMDB_API_KEY);
  });

  describe.each(Object.keys(OUTAGES))('with %s', (name) => {
    test('a search says that TMDB is the cause', async () => {
      fault = OUTAGES[name];
      expect(await getFailureText(media.searchTitles('Low Orbit'))).toMatch(
        name === 'status 429' ? /^TMDB is busy/ : /^TMDB could not be reached/,
      );
    });

    test('titles stay pending, and are matched once TMDB is back', async () => {
      fault = OUTAGES[name];
      await startMatching();
      expect(await listTitleRows('unmatched')).toHaveLength(2);

      fault = null;
      jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_601_000);
      await startMatching();

      expect(await listTitleRows('unmatched')).toEqual([]);
    });
  });

  test('a key is not saved on the word of a proxy', async () => {
    fault = OUTAGES['JSON from a proxy'];
    expect(await getFailureText(media.keys.saveKey('0'.repeat(32)))).toMatch(/not be reached/);
  });

  test('null fields and null rows cost only what they would have held', async () => {
    fault = replaceBody(clearFields);
    await startMatching();

    expect(await listTitleRows('shows')).toMatchObject([
      { title: 'Night Ferry', matchStatus: 'matched', genres: expect.not.arrayContaining([null]) },
    ]);
    expect(await media.searchTitles('Low Orbit')).toMatchObject([{ title: 'Low Orbit' }]);
  });

  test('null lists give no results', async () => {
    fault = replaceBody((body) => mapValues(body, () => null));
    expect(await media.searchTitles('Low Orbit')).toEqual([]);
  });

  test('a network that comes and goes still ends with every poster', async () => {
    const restoreNetwork = dropEveryNthRequest(5);
    await startMatching();
    restoreNetwork();
    await media.waitForMatching();

    const titles = [...(await listTitleRows('films')), ...(await listTitleRows('shows'))];
    expect(titles.map(({ posterPath }) => Boolean(posterPath))).toEqual([true, true]);
  });
});

describe('TheMealDB', () => {
  const syncRecipes = async () => {
    await services.recipes.catalog.syncRecipes();
    return countRecipes(services.database);
  };
  const getSyncError = () => services.recipes.catalog.store.getState().error;

  test.each(Object.keys(OUTAGES))('%s is reported, and the next sync is whole', async (name) => {
    fault = OUTAGES[name];
    await syncRecipes();
    expect(getSyncError()).toMatchObject({ messageKey: 'recipes.providerFailed' });

    fault = null;
    expect(await syncRecipes()).toBe(device.fakes.mealDb.meals.length);
    expect(getSyncError()).toBeNull();
  });

  test('null fields and null rows cost only what they would have held', async () => {
    fault = replaceBody(clearFields);
    expect(await syncRecipes()).toBe(device.fakes.mealDb.meals.length);
    expect(getSyncError()).toBeNull();
  });

  test('a network that comes and goes still ends with every recipe', async () => {
    const restoreNetwork = dropEveryNthRequest(3);
    await syncRecipes();
    expect(getSyncError()).not.toBeNull();

    restoreNetwork();
    expect(await syncRecipes()).toBe(device.fakes.mealDb.meals.length);
  });
});

describe('Radio Browser', () => {
  const listStations = async () => (await stations.listStations({ tag: 'jazz' })).stations;

  test.each(Object.keys(OUTAGES))('%s is reported, and a retry works', async (name) => {
    fault = OUTAGES[name];
    await expect(listStations()).rejects.toMatchObject({ messageKey: 'radio.providerUnreachable' });

    fault = null;
    expect(await listStations()).not.toEqual([]);
  });

  test('null fields and null rows cost only what they would have held', async () => {
    const names = (await listStations()).map(({ name }) => name);
    fault = replaceBody(clearFields);
    expect((await listStations()).map(({ name }) => name)).toEqual(expect.arrayContaining(names));
  });

  test('a request that the network drops goes to the next server', async () => {
    const expectedStations = await listStations();
    dropEveryNthRequest(2);
    expect([await listStations(), await listStations()]).toEqual([
      expectedStations,
      expectedStations,
    ]);
  });
});
