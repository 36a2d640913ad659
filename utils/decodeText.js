import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';

// Detection makes some 30 passes, which takes seconds for a film's subtitles without a JIT.
const SAMPLE_LENGTH_BYTES = 4096;
// The sample starts just before the first byte outside ASCII, since only those tell encodings apart.
const SAMPLE_LEAD_BYTES = 256;
// chardet's score for valid UTF-8 with few accents. English prose scores higher as Latin-1.
const VALID_UTF8_CONFIDENCE = 80;
// Invalid UTF-8 decodes to U+FFFD, and UTF-16 to NULs.
const NOT_UTF8_PATTERN = /[\ufffd\0]/;

const isValidUtf8 = ({ name, confidence }) =>
  name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE;

const detectEncoding = (bytes) => {
  const offset = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - SAMPLE_LEAD_BYTES);
  const matches = analyse(bytes.subarray(offset, offset + SAMPLE_LENGTH_BYTES));
  const match = matches.find(isValidUtf8) ?? matches.find(({ name }) => iconv.encodingExists(name));
  return match?.name ?? 'utf-8';
};

/** Decodes a text file in whichever encoding it was saved, and drops its byte order mark. */
export const decodeText = (bytes) => {
  const buffer = Buffer.from(bytes);
  const text = iconv.decode(buffer, 'utf-8');
  return NOT_UTF8_PATTERN.test(text) ? iconv.decode(buffer, detectEncoding(bytes)) : text;
};
