import { Buffer } from 'buffer';

import {
  CHUNK_SIZE_BYTES,
  COMMANDS,
  MAXIMUM_TRANSFER_BYTES,
  parseAppMessage,
} from '../services/games/page/protocol';
import { describeFailure } from './PageError';

/** Returns the page's side of the protocol. */
export const createBridge = (postMessage) => {
  const acknowledgementCallbacks = new Map();
  let nextTransferId = 1;

  const sendMessage = (message) => postMessage(JSON.stringify(message));

  const sendBytes = async (bytes) => {
    // The app drops the chunks of a larger transfer, so no acknowledgement would arrive.
    if (bytes.length > MAXIMUM_TRANSFER_BYTES) {
      throw new RangeError(`${bytes.length} bytes exceed the limit of ${MAXIMUM_TRANSFER_BYTES}`);
    }
    const transferId = nextTransferId++;
    let offset = 0;
    do {
      const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
      const base64 = Buffer.from(chunk).toString('base64');
      await new Promise((resolve) => {
        acknowledgementCallbacks.set(transferId, resolve);
        sendMessage({ type: 'chunk', transferId, totalBytes: bytes.length, base64 });
      });
      offset += CHUNK_SIZE_BYTES;
    } while (offset < bytes.length);
    acknowledgementCallbacks.delete(transferId);
    return transferId;
  };

  const sendWithFields = async (header, fields = {}) => {
    const payload = {};
    const transfers = {};
    for (const [name, value] of Object.entries(fields)) {
      if (value instanceof Uint8Array) transfers[name] = await sendBytes(value);
      else payload[name] = value;
    }
    sendMessage({ ...header, payload, transfers });
  };

  const runCommand = async ({ id, name, parameters }, commandHandlers) => {
    try {
      const result = await commandHandlers[name](COMMANDS[name].parameters.parse(parameters));
      await sendWithFields({ type: 'result', id }, result);
    } catch (error) {
      sendMessage({ type: 'failure', id, failure: describeFailure(error) });
    }
  };

  return {
    emitEvent: (name, fields) => sendWithFields({ type: 'event', name }, fields),
    receiveMessage: (text, commandHandlers) => {
      const message = parseAppMessage(text);
      if (message?.type === 'command') runCommand(message, commandHandlers);
      if (message?.type === 'chunkReceived') acknowledgementCallbacks.get(message.transferId)?.();
    },
  };
};
