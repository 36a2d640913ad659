import { strFromU8, strToU8 } from 'fflate';

import { hashText } from '../../../utils/hashText';

/** Serialises `data` with a checksum, under a header of { kind, gameId, version }. */
export const encodeSaveData = (header, data) =>
  strToU8(JSON.stringify({ ...header, checksum: hashText(JSON.stringify(data)), data }));

/** Returns the data in `bytes`. Throws when they are damaged or their header is not `expected`. */
export const decodeSaveData = (expected, bytes) => {
  const { kind, gameId, version, checksum, data } = JSON.parse(strFromU8(bytes));
  if (kind !== expected.kind || gameId !== expected.gameId) {
    throw new Error(`Expected a ${expected.kind} of ${expected.gameId}, got ${kind} of ${gameId}`);
  }
  if (version !== expected.version) {
    throw new RangeError(`Expected ${kind} version ${expected.version}, got ${version}`);
  }
  if (checksum !== hashText(JSON.stringify(data))) {
    throw new Error(`The checksum of the ${kind} of ${gameId} does not match its data`);
  }
  return data;
};
