// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { FALLBACK_LANGUAGE, LANGUAGES } from './languages';

// The language service replaces the fallback once the settings have loaded.
i18next.use(initReactI18next).init({
  resources: {
    [FALLBACK_LANGUAGE]: { translation: LANGUAGES[FALLBACK_LANGUAGE].loadTranslations() },
  },
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  // React Native draws text as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
