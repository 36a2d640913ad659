// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ENGLISH } from './en';

i18next.use(initReactI18next).init({
  resources: { en: { translation: ENGLISH } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native draws text as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
