import { createTransferReceiver } from './createTransferReceiver';
import { createGamePageError, describeOutdatedWebView } from './pageErrors';
import { COMMANDS, EVENTS, parsePageMessage } from './protocol';

// A slow box needs a few seconds to create a WebView and load the page.
export const READY_TIMEOUT_MS = 30_000;

/**
 * Returns the app's side of one game page load: a promise-returning function for each entry of
 * COMMANDS, and `receiveMessage`, `subscribe` and `dispose`. Commands wait until the page is ready.
 */
export const createGamePageClient = ({ postMessage }) => {
  const transferReceiver = createTransferReceiver();
  const pendingCommands = new Map();
  const listeners = new Set();
  let nextCommandId = 1;
  let isReady = false;
  let terminalError = null;
  let readyTimer = null;

  const sendMessage = (message) => postMessage(JSON.stringify(message));

  const rejectPendingCommands = (error) => {
    clearTimeout(readyTimer);
    readyTimer = null;
    pendingCommands.forEach(({ reject }) => reject(error));
    pendingCommands.clear();
  };

  /** Rejects every pending and later command with `failure`, and ignores later messages. */
  const closeClient = (failure) => {
    terminalError = createGamePageError(failure);
    rejectPendingCommands(terminalError);
  };

  const handleReadyTimeout = () =>
    rejectPendingCommands(
      createGamePageError({
        code: 'pageUnavailable',
        message: `The game page was not ready after ${READY_TIMEOUT_MS} ms`,
      }),
    );

  const sendCommand = (name, parameters = {}) =>
    new Promise((resolve, reject) => {
      if (terminalError) throw terminalError;
      const message = {
        type: 'command',
        id: nextCommandId++,
        name,
        parameters: COMMANDS[name].parameters.parse(parameters),
      };
      pendingCommands.set(message.id, { message, resolve, reject });
      if (isReady) sendMessage(message);
      else readyTimer ??= setTimeout(handleReadyTimeout, READY_TIMEOUT_MS);
    });

  const settleCommand = (message) => {
    const command = pendingCommands.get(message.id);
    if (!command) return;
    pendingCommands.delete(message.id);
    if (message.type === 'failure') {
      command.reject(createGamePageError(message.failure));
      return;
    }
    const { name } = command.message;
    const result = COMMANDS[name].result.safeParse(transferReceiver.completePayload(message));
    if (result.success) {
      command.resolve(result.data);
    } else {
      const errorMessage = `Invalid result of ${name}: ${result.error.message}`;
      command.reject(createGamePageError({ code: 'unexpected', message: errorMessage }));
    }
  };

  const handleEvent = (message) => {
    const { name } = message;
    const payload = EVENTS[name].safeParse(transferReceiver.completePayload(message));
    if (!payload.success) return;
    if (name === 'ready' && !isReady) {
      isReady = true;
      clearTimeout(readyTimer);
      pendingCommands.forEach((command) => sendMessage(command.message));
    }
    const fields = name === 'error' ? { error: createGamePageError(payload.data) } : payload.data;
    listeners.forEach((listener) => listener({ type: name, ...fields }));
  };

  /** Handles one message from the page. The page runs a user's core, so invalid text is dropped. */
  const receiveMessage = (text) => {
    const message = terminalError ? null : parsePageMessage(text);
    if (!message) return;
    if (message.type === 'chunk') {
      transferReceiver.addChunk(message);
      sendMessage({ type: 'chunkReceived', transferId: message.transferId });
    } else if (message.type === 'event') {
      handleEvent(message);
    } else if (message.type === 'outdatedWebView') {
      closeClient(describeOutdatedWebView(message.version));
    } else {
      settleCommand(message);
    }
  };

  const subscribe = (listener) => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };

  const dispose = () =>
    closeClient({ code: 'pageClosed', message: 'The game page client is disposed' });

  const commands = Object.keys(COMMANDS).map((name) => [
    name,
    (parameters) => sendCommand(name, parameters),
  ]);
  return { ...Object.fromEntries(commands), receiveMessage, subscribe, dispose };
};
