import { inspect } from 'node:util';

import { createTmdbTransport } from '../../api/tmdbTransport';
import { TEST_TMDB_API_KEY } from '../../dev/tmdbKeys';
import { ERRORS_BY_STATUS } from '../fakes/tmdbReplies';

const OK_RESPONSE = { status: 200, data: {} };

const setUpTransport = (getResponse = async () => OK_RESPONSE) => {
  const http = { get: jest.fn(getResponse) };
  const request = createTmdbTransport(http);
  const sendRequest = () =>
    request('/configuration', {}, { key: TEST_TMDB_API_KEY }).catch((error) => error);
  return { http, sendRequest };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends at most four requests in any second', async () => {
  const { http, sendRequest } = setUpTransport();
  sendRequest();
  await jest.advanceTimersByTimeAsync(900);
  Array.from({ length: 10 }, sendRequest);
  await jest.advanceTimersByTimeAsync(999);

  // The first request, then four between 900 and 1,899 ms.
  expect(http.get).toHaveBeenCalledTimes(5);
});

test('gives each request a timeout of eight seconds', async () => {
  const { http, sendRequest } = setUpTransport();
  await sendRequest();

  expect(http.get.mock.calls[0][1].timeout).toBe(8000);
});

test('sends nothing until Retry-After has passed', async () => {
  const { http, sendRequest } = setUpTransport();
  http.get.mockResolvedValueOnce({ status: 429, data: {}, headers: { 'retry-after': '30' } });
  await sendRequest();

  await jest.advanceTimersByTimeAsync(29_000);
  expect(await sendRequest()).toMatchObject({ reason: 'rateLimited' });
  expect(http.get).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1000);
  expect(await sendRequest()).toEqual(OK_RESPONSE.data);
});

test.each([200, 404])('takes a web page with status %d for an outage', async (status) => {
  const { sendRequest } = setUpTransport(async () => ({ status, data: '<h1>Wi-Fi login</h1>' }));

  expect(await sendRequest()).toMatchObject({ reason: 'unreachable' });
});

test("takes TMDB's own 404 for a missing resource", async () => {
  const { sendRequest } = setUpTransport(async () => ({
    status: 404,
    data: ERRORS_BY_STATUS[404],
  }));

  expect(await sendRequest()).toBeNull();
});

test("takes a proxy's 404 in JSON for an outage", async () => {
  const { sendRequest } = setUpTransport(async () => ({ status: 404, data: { error: 'Blocked' } }));

  expect(await sendRequest()).toMatchObject({ reason: 'unreachable' });
});

test('keeps the key out of the error of a failed request', async () => {
  const { sendRequest } = setUpTransport(async (_url, config) => {
    throw Object.assign(new Error('timeout of 8000ms exceeded'), { config });
  });
  const error = await sendRequest();

  expect(error.reason).toBe('unreachable');
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(TEST_TMDB_API_KEY);
});
