import { XMLParser } from 'fast-xml-parser';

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
