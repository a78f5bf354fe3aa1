import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import english from '@estatecrew/domain/locales/en/index.js';
import { addBundles, createOptions } from '@estatecrew/domain/locales/setup.js';

const BUNDLE_LOADERS = {
  en: async () => ({ default: english }),
  zh: () => import('@estatecrew/domain/locales/zh/index.js'),
};

export const LANGUAGES = Object.keys(BUNDLE_LOADERS);

export const getDeviceLocale = () =>
  Intl.DateTimeFormat().resolvedOptions().locale;

i18next.use(initReactI18next).init(createOptions());
addBundles(i18next, 'en', english);

/** Switches to `chosenLanguage`, or to the device's language if it is null. */
export async function applyLanguage(chosenLanguage) {
  const language =
    chosenLanguage ??
    LANGUAGES.find(code => getDeviceLocale().startsWith(code)) ??
    'en';
  if (!i18next.hasResourceBundle(language, 'translation')) {
    addBundles(i18next, language, (await BUNDLE_LOADERS[language]()).default);
  }
  if (language !== i18next.language) {
    await i18next.changeLanguage(language);
  }
}
