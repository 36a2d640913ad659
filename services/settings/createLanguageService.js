import '../../locales/initializeTranslations';

import i18next from 'i18next';

import { FALLBACK_LANGUAGE, LANGUAGES } from '../../locales/languages';

const NAMESPACE = 'translation';

/** Applies the `language` setting at once, and again whenever it changes. */
export const createLanguageService = ({ adapters, settingsStore }) => {
  const applyLanguage = ({ language }) => {
    const preferredCodes = [language, ...adapters.systemInfo.getLanguageCodes()];
    const code = preferredCodes.find((candidate) => candidate in LANGUAGES) ?? FALLBACK_LANGUAGE;
    // Every change renders all text again and restarts matching.
    if (code !== i18next.language) {
      i18next.addResourceBundle(code, NAMESPACE, LANGUAGES[code].loadTranslations());
      i18next.changeLanguage(code);
    }
  };

  applyLanguage(settingsStore.getState());
  return { stop: settingsStore.subscribe(applyLanguage) };
};
