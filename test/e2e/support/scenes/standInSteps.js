import { decodeCall, encodeCall } from '../../../../dev/callEncoding';
import { INTERNAL_LOCATION } from '../../../../dev/locations';
import { STAND_IN_PORT } from '../../../../dev/ports';

// Steps that change what the stand-in server answers. A `callName` is an adapter's function, such
// as 'storage/readBytes'. Only an isolated scene may replace every call, since the change stays.

const getCallPattern = (callName) => `**/calls/${callName}`;

/** `getReply(...parameters)` returns `{ result }` or `{ errorMessage }`. */
export const replaceCall = (callName, getReply, routeOptions) => (page) =>
  page.route(
    getCallPattern(callName),
    (route) =>
      route.fulfill({ body: encodeCall(getReply(...decodeCall(route.request().postData()))) }),
    routeOptions,
  );

export const replaceNextCall = (callName, reply) =>
  replaceCall(callName, () => reply, { times: 1 });

export const failCall = (callName, errorMessage) => replaceCall(callName, () => ({ errorMessage }));

/** Holds each call whose parameters contain `text`, until `restoreCalls`. */
export const stallCall =
  (callName, text = '') =>
  (page) =>
    page.route(
      getCallPattern(callName),
      (route) => route.request().postData().includes(text) || route.fallback(),
    );

export const restoreCalls = () => (page) => page.unrouteAll();

const sendCall = (callName, parameters) => (page) => {
  const sessionId = new URL(page.url()).searchParams.get('session');
  return page.request.post(
    `http://localhost:${STAND_IN_PORT}/sessions/${sessionId}/calls/${callName}`,
    { headers: { 'Content-Type': 'text/plain' }, data: encodeCall(parameters) },
  );
};

/** Writes a file to the internal storage, unless it has one of that name. */
export const addInternalFile = (name, bytes) =>
  sendCall('storage/writeNewFile', [INTERNAL_LOCATION, name, [bytes]]);

export const runSql = (sql) => sendCall('connection/run', [sql, []]);

/** Starts the same installation again. `query` adds URL parameters, such as 'denyAccess'. */
export const restartApp =
  (query = '') =>
  async (page) => {
    await page.goto(`${page.url()}&${query}`);
    await page.getByRole('heading').first().waitFor();
  };
