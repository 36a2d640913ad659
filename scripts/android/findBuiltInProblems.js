import {
  ITERATOR_FACTORIES,
  MISSING_GLOBALS,
  MISSING_ITERATOR_HELPERS,
  MISSING_METHODS,
  MISSING_STATIC_MEMBERS,
} from './missingBuiltIns';

// The uses that libraries guard, or that Snug's calls never reach.
const SAFE_USES_BY_PACKAGE = {
  // Only for multipart requests, and guarded.
  axios: ['crypto'],
  // Intl.Locale is guarded. The others serve the `list` and `relativetime` formats.
  i18next: ['Intl.ListFormat', 'Intl.Locale', 'Intl.RelativeTimeFormat'],
  // Only with the `signal` option, which Snug must not pass to either library.
  'music-metadata': ['throwIfAborted'],
  'p-queue': ['throwIfAborted'],
  // Only for `using` declarations, and guarded.
  tslib: ['Symbol.asyncDispose', 'Symbol.dispose'],
  // Guarded.
  'whatwg-url-minimum': ['Symbol.dispose'],
};

const COMMENT_LINE_PATTERN = /^\s*(\/\/|\/?\*).*$/gm;

const joinAlternatives = (names) => `(?:${names.join('|')})`;

const USE_PATTERN = new RegExp(
  [
    String.raw`(?<=\bnew )${joinAlternatives(MISSING_GLOBALS)}\b`,
    String.raw`(?<![.\w])${joinAlternatives(MISSING_GLOBALS)}(?=\.\w)`,
    ...Object.entries(MISSING_STATIC_MEMBERS).map(
      ([objectName, names]) => String.raw`\b${objectName}\.${joinAlternatives(names)}\b`,
    ),
    String.raw`(?<=\.)${joinAlternatives(MISSING_METHODS)}(?=\()`,
    String.raw`(?<=\.)${joinAlternatives(ITERATOR_FACTORIES)}\(\)\s*\.${joinAlternatives(MISSING_ITERATOR_HELPERS)}(?=\()`,
  ].join('|'),
  'g',
);

const getPackageName = (source) => /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1];

/**
 * Returns a message for each use of a built-in that Hermes lacks. `sourcesContent` holds the text
 * of each module in `sources`. The search is by name, so it misses a use through an alias.
 */
export const findBuiltInProblems = ({ sources, sourcesContent }) =>
  sources.flatMap((source, index) => {
    const uses = new Set(
      sourcesContent[index].replace(COMMENT_LINE_PATTERN, '').match(USE_PATTERN),
    );
    const safeUses = SAFE_USES_BY_PACKAGE[getPackageName(source)] ?? [];
    return [...uses]
      .filter((use) => !safeUses.includes(use))
      .map((use) => `${source} uses ${use}, which Hermes lacks`);
  });
