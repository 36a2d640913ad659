import { Buffer } from 'buffer';
import { FileSystem } from 'react-native-file-access';

export const getFileInfo = async (location) => {
  try {
    const { size, lastModified } = await FileSystem.stat(location);
    return { sizeBytes: size, modifiedMs: lastModified };
  } catch (error) {
    if (error.code === 'ENOENT') {
      return null;
    }
    throw error;
  }
};

/** Expo's ranged reads either block the JavaScript thread or take a 32-bit offset. */
export const readBytes = async (location, { offset, length }) => {
  const { size } = await FileSystem.stat(location);
  // readFileChunk pads a short read with zeros.
  const availableLength = Math.max(0, Math.min(length, size - offset));
  const base64 = await FileSystem.readFileChunk(location, offset, availableLength, 'base64');
  return new Uint8Array(Buffer.from(base64, 'base64'));
};
