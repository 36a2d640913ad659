import { ENGLISH } from './en';

export const FALLBACK_LANGUAGE = 'en';

/**
 * Snug's languages, by ISO 639-1 code. `name` is the language's own name. Any language but the
 * fallback uses `require` inside `loadTranslations`, so that only the one in use is evaluated.
 */
export const LANGUAGES = {
  en: { name: 'English', loadTranslations: () => ENGLISH },
  de: { name: 'Deutsch', loadTranslations: () => require('./de.json') },
  es: { name: 'Español', loadTranslations: () => require('./es.json') },
  fr: { name: 'Français', loadTranslations: () => require('./fr.json') },
};
