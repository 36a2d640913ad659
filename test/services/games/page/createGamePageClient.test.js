import translations from '../../../../locales/en.json';
import {
  createGamePageClient,
  READY_TIMEOUT_MS,
} from '../../../../services/games/page/createGamePageClient';
import { createGamePageError, ERROR_CODES } from '../../../../services/games/page/pageErrors';
import { CHUNK_SIZE_BYTES, MAXIMUM_TRANSFER_BYTES } from '../../../../services/games/page/protocol';
import { UserFacingError } from '../../../../utils/UserFacingError';
import { createBridge } from '../../../../webview/createBridge';
import { PageError } from '../../../../webview/PageError';

/** Connects a client to the page's real bridge, which runs `handlers`. */
const connectClient = (handlers = {}) => {
  const client = createGamePageClient({
    postMessage: (text) => bridge.receiveMessage(text, handlers),
  });
  const bridge = createBridge(client.receiveMessage);
  const events = [];
  client.subscribe((event) => events.push(event));
  return { client, bridge, events };
};

const connectReadyClient = async (handlers) => {
  const connection = connectClient(handlers);
  await connection.bridge.emitEvent('ready');
  connection.events.length = 0;
  return connection;
};

const createPendingPromise = () => new Promise(() => undefined);

afterEach(() => jest.useRealTimers());

test('a command waits until the page is ready', async () => {
  const swapDisc = jest.fn((parameters) => parameters);
  const { client, bridge } = connectClient({ swapDisc });

  const result = client.swapDisc({ discIndex: 1 });
  expect(swapDisc).not.toHaveBeenCalled();
  await bridge.emitEvent('ready');

  expect(await result).toEqual({ discIndex: 1 });
});

test('a command fails when the page never becomes ready', async () => {
  jest.useFakeTimers();
  const result = connectClient().client.pause();

  jest.advanceTimersByTime(READY_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: 'pageUnavailable' });
});

test('an outdated WebView fails every command, even if the page then reports ready', async () => {
  const { client, bridge } = connectClient({ pause: () => ({}) });
  const pendingResult = client.pause();

  client.receiveMessage(JSON.stringify({ type: 'outdatedWebView', version: 70 }));
  await bridge.emitEvent('ready');

  const expected = { code: 'outdatedWebView', values: { version: 70 } };
  await expect(pendingResult).rejects.toMatchObject(expected);
  await expect(client.pause()).rejects.toMatchObject(expected);
});

test.each([0, 1, CHUNK_SIZE_BYTES, 2 * CHUNK_SIZE_BYTES + 1])(
  'a result of %i bytes arrives intact',
  async (length) => {
    const bytes = Uint8Array.from({ length }, (_, index) => index % 251);
    const { client } = await connectReadyClient({ saveState: () => ({ bytes }) });

    const result = await client.saveState();

    expect(Buffer.compare(result.bytes, bytes)).toBe(0);
  },
);

test('the page sends no second chunk before the first is acknowledged', async () => {
  const postMessage = jest.fn();

  createBridge(postMessage).emitEvent('batterySaveChanged', {
    bytes: new Uint8Array(2 * CHUNK_SIZE_BYTES),
  });
  await new Promise(setImmediate);

  expect(postMessage).toHaveBeenCalledTimes(1);
});

test('a result over the transfer limit fails its command', async () => {
  const bytes = new Uint8Array(MAXIMUM_TRANSFER_BYTES + 1);
  const { client } = await connectReadyClient({ saveState: () => ({ bytes }) });

  await expect(client.saveState()).rejects.toMatchObject({ code: 'unexpected' });
});

test('a result with a missing chunk is refused', async () => {
  const { client } = await connectReadyClient({ saveState: createPendingPromise });
  const result = client.saveState();

  [
    { type: 'chunk', transferId: 1, totalBytes: 6, base64: 'AAAA' },
    { type: 'result', id: 1, payload: {}, transfers: { bytes: 1 } },
  ].forEach((message) => client.receiveMessage(JSON.stringify(message)));

  await expect(result).rejects.toMatchObject({ code: 'unexpected' });
});

test('a page failure becomes a UserFacingError with its values', async () => {
  const { client } = await connectReadyClient({
    saveState: () => {
      throw new PageError('fileUnreadable', 'Cannot read', { fileName: 'Game.bin' });
    },
  });

  const error = await client.saveState().catch((reason) => reason);

  expect(error).toBeInstanceOf(UserFacingError);
  expect(error).toMatchObject({
    messageKey: 'gamePage.errors.fileUnreadable',
    values: { fileName: 'Game.bin' },
  });
});

test('the error codes and the error texts match', () => {
  const messageKeys = ERROR_CODES.map((code) => createGamePageError({ code }).messageKey);

  expect(messageKeys.sort()).toEqual(
    Object.keys(translations.gamePage.errors)
      .map((name) => `gamePage.errors.${name}`)
      .sort(),
  );
});

test('invalid parameters never reach the page', async () => {
  const reassignPort = jest.fn();
  const { client } = await connectReadyClient({ reassignPort });

  await expect(client.reassignPort({ port: 5 })).rejects.toBeDefined();
  expect(reassignPort).not.toHaveBeenCalled();
});

test.each([
  ['text that is not JSON', '{'],
  ['an unknown event', { type: 'event', name: 'format', payload: {}, transfers: {} }],
  ['an invalid payload', { type: 'event', name: 'portsChanged', payload: {}, transfers: {} }],
  ['an unrequested result', { type: 'result', id: 9, payload: {}, transfers: {} }],
  [
    'an oversized transfer',
    { type: 'chunk', transferId: 1, totalBytes: MAXIMUM_TRANSFER_BYTES + 1, base64: '' },
  ],
])('%s from the page is ignored', (_, message) => {
  const postMessage = jest.fn();
  const listener = jest.fn();
  const client = createGamePageClient({ postMessage });
  client.subscribe(listener);

  client.receiveMessage(typeof message === 'string' ? message : JSON.stringify(message));

  expect([...listener.mock.calls, ...postMessage.mock.calls]).toEqual([]);
});

test('an event reaches listeners with its bytes', async () => {
  const { bridge, events } = await connectReadyClient();

  await bridge.emitEvent('batterySaveChanged', { bytes: Uint8Array.of(1, 2) });

  expect(events).toEqual([{ type: 'batterySaveChanged', bytes: Uint8Array.of(1, 2) }]);
});

test('dispose rejects pending and later commands', async () => {
  const { client } = await connectReadyClient({ pause: createPendingPromise });
  const pendingResult = client.pause();

  client.dispose();

  await expect(pendingResult).rejects.toMatchObject({ code: 'pageClosed' });
  await expect(client.pause()).rejects.toMatchObject({ code: 'pageClosed' });
});
