import { decodeHTMLStrict } from 'entities';
import { XMLParser } from 'fast-xml-parser';

import { decodeText } from './decodeText';
import { omitEmptyValues } from './omitEmptyValues';
import { parseLinkIds } from './providerIds';

const TYPES_BY_ROOT = { movie: 'film', tvshow: 'show', episodedetails: 'episode' };
const ROOT_PATTERN = /<(movie|tvshow|episodedetails)[\s>]/;
const YEAR_PATTERN = /^(18|19|20)\d\d/;
const TMDB_ID_PATTERN = /^[1-9]\d{0,8}$/;
const IMDB_ID_PATTERN = /^tt\d{7,9}$/;

const parser = new XMLParser({
  ignoreAttributes: (name) => name !== 'type',
  // The title "007" is text, not the number 7.
  parseTagValue: false,
  // getText decodes entities, so that a file's own DOCTYPE entities are never expanded.
  processEntities: false,
  // The cast and the stream details are most of a file, and Snug shows neither.
  stopNodes: ['*.actor', '*.fileinfo'],
  // Otherwise the parser builds a path string for every element.
  jPath: false,
});

const toList = (nodes) => [nodes ?? []].flat();

const getText = (nodes) => {
  const node = Array.isArray(nodes) ? nodes[0] : nodes;
  return decodeHTMLStrict((typeof node === 'string' ? node : node?.['#text']) ?? '').trim();
};

/** `legacyNodes` are the elements that held the id before Kodi 17 added `uniqueid`. */
const findId = (root, provider, pattern, legacyNodes) =>
  [...toList(root.uniqueid).filter((node) => node['@_type'] === provider), ...legacyNodes]
    .map(getText)
    .find((text) => pattern.test(text));

const readFields = (root) => ({
  title: getText(root.title),
  year: Number(YEAR_PATTERN.exec(getText(root.year) || getText(root.premiered))?.[0]) || null,
  overview: getText(root.plot) || getText(root.outline),
  genres: toList(root.genre)
    .flatMap((node) => getText(node).split(' / '))
    .filter(Boolean),
  runtimeSec: parseInt(getText(root.runtime), 10) * 60 || null,
  // A number in <id> may be TheTVDB's, so only an IMDb id is taken from there.
  tmdbId: findId(root, 'tmdb', TMDB_ID_PATTERN, [root.tmdbid]),
  imdbId: findId(root, 'imdb', IMDB_ID_PATTERN, [root.imdbid, root.imdb_id, root.id]),
});

const parseElement = (xml, rootName) => {
  try {
    return readFields(parser.parse(xml)[rootName]);
  } catch {
    // The video keeps the title from its file name.
    return {};
  }
};

/**
 * Returns the fields that a Kodi NFO file has, of { type, title, year, overview, genres,
 * runtimeSec, tmdbId, tmdbType, imdbId }. The file holds XML, a link, or XML and then a link. Any
 * other text, such as a release group's notes, has no `type` and gives at most a link's id.
 */
export const parseNfo = (bytes) => {
  const text = decodeText(bytes);
  const rootMatch = ROOT_PATTERN.exec(text);
  if (!rootMatch) {
    return omitEmptyValues(parseLinkIds(text));
  }
  const rootName = rootMatch[1];
  const closingTag = `</${rootName}>`;
  // The file of a double episode has two root elements.
  const [content, trailingText = ''] = text.slice(rootMatch.index).split(closingTag, 2);
  return {
    type: TYPES_BY_ROOT[rootName],
    ...omitEmptyValues(parseLinkIds(trailingText)),
    ...omitEmptyValues(parseElement(content + closingTag, rootName)),
  };
};
