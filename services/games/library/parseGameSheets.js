import { XMLParser } from 'fast-xml-parser';

const CUE_FILE_PATTERN = /^FILE\s+(?:"([^"]*)"|(\S+))/i;
// A PS1 disc starts with a mode 2 track. Music CDs and other consoles' discs have none.
const MODE_2_TRACK_PATTERN = /^TRACK\s+\d+\s+MODE2/i;

const splitLines = (text) =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);

export const parseCueSheet = (text) => {
  const lines = splitLines(text);
  return {
    references: lines
      .map((line) => CUE_FILE_PATTERN.exec(line))
      .filter(Boolean)
      .map((match) => match[1] ?? match[2]),
    hasMode2Track: lines.some((line) => MODE_2_TRACK_PATTERN.test(line)),
  };
};

/** Returns the paths in an .m3u, without the "|label" that RetroArch allows after each. */
export const parsePlaylist = (text) =>
  splitLines(text)
    .filter((line) => !line.startsWith('#'))
    .map((line) => line.split('|')[0].trim());

const parseXml = (text) => {
  const parser = new XMLParser({
    parseTagValue: false,
    htmlEntities: true,
    transformTagName: (name) => name.toLowerCase(),
  });
  try {
    return parser.parse(text);
  } catch {
    // A damaged list costs only its box art.
    return {};
  }
};

const isPath = (value) => typeof value === 'string' && value !== '';

/** Returns `[romPath, ...imagePaths]` for each game in a gamelist.xml, the box's image first. */
export const parseGameList = (text) =>
  [parseXml(text).gamelist?.game ?? []]
    .flat()
    .filter((game) => isPath(game.path))
    .map((game) => [game.path, game.thumbnail, game.image].filter(isPath));
