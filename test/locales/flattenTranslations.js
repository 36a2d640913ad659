import { LANGUAGES } from '../../locales/languages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

const listEntries = (section, prefix) =>
  Object.entries(section).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : listEntries(value, `${prefix}${name}.`),
  );

/** Returns the language's texts by dotted key, such as `{ 'media.filmCount_one': '…' }`. */
export const flattenTranslations = (languageCode) =>
  Object.fromEntries(listEntries(LANGUAGES[languageCode].loadTranslations(), ''));

export const isPluralKey = (key) => PLURAL_SUFFIX_PATTERN.test(key);

export const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX_PATTERN, '');

/** Returns the language's keys as the source names them, without plural suffixes. */
export const listKeys = (languageCode) => [
  ...new Set(Object.keys(flattenTranslations(languageCode)).map(removePluralSuffix)),
];
