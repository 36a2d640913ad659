import { Buffer } from 'buffer';

/** Reassembles the byte arrays that the page sends as base64 chunks. */
export const createTransferReceiver = () => {
  const transfers = new Map();

  const addChunk = ({ transferId, totalBytes, base64 }) => {
    if (!transfers.has(transferId)) {
      transfers.set(transferId, { bytes: new Uint8Array(totalBytes), receivedBytes: 0 });
    }
    const transfer = transfers.get(transferId);
    const chunk = Buffer.from(base64, 'base64');
    if (transfer.receivedBytes + chunk.length <= transfer.bytes.length) {
      transfer.bytes.set(chunk, transfer.receivedBytes);
    }
    transfer.receivedBytes += chunk.length;
  };

  /** Removes a transfer and returns its bytes, or null if its length is not the announced one. */
  const takeBytes = (transferId) => {
    const transfer = transfers.get(transferId);
    transfers.delete(transferId);
    return transfer && transfer.receivedBytes === transfer.bytes.length ? transfer.bytes : null;
  };

  /** Returns a message's payload with the byte arrays that were sent ahead of it. */
  const completePayload = (message) => {
    const byteFields = Object.entries(message.transfers).map(([field, transferId]) => [
      field,
      takeBytes(transferId),
    ]);
    return { ...message.payload, ...Object.fromEntries(byteFields) };
  };

  return { addChunk, completePayload };
};
