import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { FALLBACK_LANGUAGE } from '../../locales/languages';
import { listKeys } from './flattenTranslations';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SOURCE_DIRECTORIES = [
  'api',
  'components',
  'context',
  'database',
  'device',
  'hooks',
  'navigation',
  'queries',
  'screens',
  'services',
  'stores',
  'utils',
];

// A string or template literal of dotted names, such as 'media.play' or `sources.${kind}.add`.
const DOTTED_LITERAL_PATTERN = /(\bt\(\s*)?['"`](\w+(?:\.(?:\w+|\$\{\w+(?:\.\w+)*\}))+)['"`]/g;

// Comments name properties with dots too, and TheMealDB has an endpoint named 'search.php'.
const NON_KEY_PATTERN = /^\s*(\/\/|\/?\*).*|'\w+\.php'/gm;

const englishKeys = listKeys(FALLBACK_LANGUAGE);
const sectionNames = new Set(englishKeys.map((key) => key.split('.')[0]));

const listSourceFiles = (directory) =>
  readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((filePath) => filePath.endsWith('.js'))
    .map((filePath) => path.join(directory, filePath));

// Keys also stand in tables, so a literal counts if `t` receives it or it starts with a section.
const listReferences = (filePath) => {
  const source = readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
  return [...source.replace(NON_KEY_PATTERN, '').matchAll(DOTTED_LITERAL_PATTERN)]
    .filter(([, call, literal]) => call || sectionNames.has(literal.split('.')[0]))
    .map(([, , literal]) => literal);
};

/** A substitution matches any one name. A reference to `strings` matches each string of that game. */
const buildKeyPattern = (reference) => {
  const source = reference.replace(/\$\{.*?\}/g, '\\w+').replaceAll('.', '\\.');
  return new RegExp(reference.endsWith('.strings') ? `^${source}\\.\\w+$` : `^${source}$`);
};

const references = ['App.js', ...SOURCE_DIRECTORIES.flatMap(listSourceFiles)].flatMap(
  listReferences,
);
const keyPatterns = references.map(buildKeyPattern);

test('English has every key that the source uses', () => {
  const undefinedKeys = references.filter(
    (reference, index) => !englishKeys.some((key) => keyPatterns[index].test(key)),
  );

  expect(undefinedKeys).toEqual([]);
});

test('the source uses every English key', () => {
  const unusedKeys = englishKeys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
