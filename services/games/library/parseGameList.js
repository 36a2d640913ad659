import { XMLParser } from 'fast-xml-parser';
import iconv from 'iconv-lite';

// The JavaScript thread is free during each read, and parses a chunk in a few milliseconds.
const CHUNK_BYTES = 8 * 1024;
// A game with a description takes about 1 kB. A longer entry than this is skipped.
const MAXIMUM_ENTRY_LENGTH = 32 * 1024;
const ENTRY_START_PATTERN = /<game[\s>]/i;
const ENTRY_END_PATTERN = /<\/game\s*>/i;
const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];

const parser = new XMLParser({
  parseTagValue: false,
  htmlEntities: true,
  transformTagName: (name) => name.toLowerCase(),
  // Otherwise the parser builds a path string for every element.
  jPath: false,
});

const isPath = (value) => typeof value === 'string' && value !== '';

/** Parses the text before one `</game>`, which may start with other elements. */
const parseEntry = (text) => {
  const startIndex = text.search(ENTRY_START_PATTERN);
  try {
    const { game } = startIndex < 0 ? {} : parser.parse(`${text.slice(startIndex)}</game>`);
    return [game ?? []]
      .flat()
      .filter(({ path }) => isPath(path))
      .map(({ path, thumbnail, image }) => [path, thumbnail, image].filter(isPath));
  } catch {
    // A damaged entry costs only its box art.
    return [];
  }
};

/** Returns `[romPath, ...imagePaths]` for each whole game in `text`, the box's image first. */
export const parseGameList = (text) =>
  text.split(ENTRY_END_PATTERN).slice(0, -1).flatMap(parseEntry);

/**
 * Returns `parseGameList` of a gamelist.xml, which `read(offset, length)` supplies in chunks. A path
 * in a legacy code page keeps its ASCII characters, by which createPathIndex finds the file.
 */
export const readGameList = async (read, sizeBytes) => {
  const isUtf16 = UTF16_BYTE_ORDER_MARKS.includes((await read(0, 2)).toString('hex'));
  const decoder = iconv.getDecoder(isUtf16 ? 'utf-16' : 'utf-8');
  const games = [];
  let unfinishedEntry = '';
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    const text = unfinishedEntry + decoder.write(await read(offset, CHUNK_BYTES));
    games.push(...parseGameList(text));
    unfinishedEntry = text.split(ENTRY_END_PATTERN).at(-1).slice(-MAXIMUM_ENTRY_LENGTH);
  }
  return games;
};
