import i18next from 'i18next';

import { LANGUAGES } from '../../locales/languages';
import { navigationRef } from '../../navigation/navigationRef';

const showLanguage = async (code) => {
  if (code !== i18next.language) {
    i18next.addResourceBundle(code, 'translation', LANGUAGES[code].loadTranslations());
    await i18next.changeLanguage(code);
  }
};

/** Lets the screenshots and the crawl change screen and language without a slow page load. */
export const exposeApp = () => {
  window.snug = { navigationRef, showLanguage };
};
