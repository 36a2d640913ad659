import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';

/** Decodes a text file in whichever encoding it was saved, and drops its byte order mark. */
export const decodeText = (bytes) => {
  const match = analyse(bytes).find(({ name }) => iconv.encodingExists(name));
  return iconv.decode(Buffer.from(bytes), match?.name ?? 'utf-8');
};
