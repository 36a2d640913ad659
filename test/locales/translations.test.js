import { FALLBACK_LANGUAGE, LANGUAGES } from '../../locales/languages';
import {
  flattenTranslations,
  isPluralKey,
  listKeys,
  removePluralSuffix,
} from './flattenTranslations';

const LANGUAGE_CODES = Object.keys(LANGUAGES);
const TRANSLATION_CODES = LANGUAGE_CODES.filter((code) => code !== FALLBACK_LANGUAGE);
const ENGLISH_TEXTS = flattenTranslations(FALLBACK_LANGUAGE);
const ENGLISH_KEYS = listKeys(FALLBACK_LANGUAGE);
const PLURAL_KEYS = ENGLISH_KEYS.filter((key) => `${key}_other` in ENGLISH_TEXTS);

// i18next's variables have double braces, and those of the original games have single braces.
const VARIABLE_PATTERN = /\{+[^{}]*\}+/g;

const listVariables = (text) => (text.match(VARIABLE_PATTERN) ?? []).sort();

/** A plural form that English lacks, such as `_many`, corresponds to its `_other`. */
const getEnglishText = (key) =>
  ENGLISH_TEXTS[key] ?? ENGLISH_TEXTS[`${removePluralSuffix(key)}_other`];

describe.each(TRANSLATION_CODES)('%s', (code) => {
  const texts = flattenTranslations(code);
  const keys = listKeys(code);

  test('has every English key', () => {
    expect(ENGLISH_KEYS.filter((key) => !keys.includes(key))).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect(keys.filter((key) => !ENGLISH_KEYS.includes(key))).toEqual([]);
  });

  test('interpolates the same variables as English', () => {
    const sharedKeys = Object.keys(texts).filter(getEnglishText);

    expect(Object.fromEntries(sharedKeys.map((key) => [key, listVariables(texts[key])]))).toEqual(
      Object.fromEntries(sharedKeys.map((key) => [key, listVariables(getEnglishText(key))])),
    );
  });

  test('keeps TMDB’s notice in English, as TMDB’s terms require', () => {
    expect(texts['about.tmdbNotice']).toBe(ENGLISH_TEXTS['about.tmdbNotice']);
  });
});

test.each(LANGUAGE_CODES)('%s has exactly the plural forms of its language', (code) => {
  const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
  const expectedKeys = PLURAL_KEYS.flatMap((key) =>
    pluralCategories.map((category) => `${key}_${category}`),
  );

  const pluralKeys = Object.keys(flattenTranslations(code)).filter(isPluralKey);

  expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
});

test('French has a no-break space before double punctuation and inside guillemets', () => {
  const texts = Object.values(flattenTranslations('fr'));

  expect(texts.filter((text) => /[^\u00a0][:;?!»]|«[^\u00a0]/.test(text))).toEqual([]);
});
