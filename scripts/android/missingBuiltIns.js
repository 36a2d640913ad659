// What Node or Chromium has and Snug's Android runtime lacks, so that no test would notice its use.
// The lists come from lib/VM/JSLib of this Hermes release, less what React Native, Expo and
// intl-pluralrules add. Compare them again for another release.
const HERMES_RELEASE_LINE = '250829098.0';

const MISSING_GLOBALS = [
  'AsyncDisposableStack',
  'Atomics',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
  'crypto',
];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  JSON: ['isRawJSON', 'rawJSON'],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Symbol: ['asyncDispose', 'dispose'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const MISSING_METHODS = [
  'formatRange',
  'formatRangeToParts',
  'getFloat16',
  'getOrInsert',
  'getOrInsertComputed',
  'setFloat16',
  'setFromBase64',
  'setFromHex',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
  'transferToFixedLength',
];

// Arrays have most of these names too, so they count only on the result of an iterator factory.
const ITERATOR_FACTORIES = ['entries', 'keys', 'values'];
const MISSING_ITERATOR_HELPERS = [
  'drop',
  'every',
  'filter',
  'find',
  'flatMap',
  'forEach',
  'map',
  'reduce',
  'some',
  'take',
  'toArray',
];

module.exports = {
  HERMES_RELEASE_LINE,
  ITERATOR_FACTORIES,
  MISSING_GLOBALS,
  MISSING_ITERATOR_HELPERS,
  MISSING_METHODS,
  MISSING_STATIC_MEMBERS,
};
