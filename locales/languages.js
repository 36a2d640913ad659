export const FALLBACK_LANGUAGE = 'en';

/**
 * Snug's languages, by ISO 639-1 code. `name` is the language's own name. Each is required inside
 * `loadTranslations`, so that only the ones in use are evaluated.
 */
export const LANGUAGES = {
  en: { name: 'English', loadTranslations: () => require('./en.json') },
  de: { name: 'Deutsch', loadTranslations: () => require('./de.json') },
  es: { name: 'Español', loadTranslations: () => require('./es.json') },
  fr: { name: 'Français', loadTranslations: () => require('./fr.json') },
};
