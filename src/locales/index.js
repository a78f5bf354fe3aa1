import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import english from './en/index.js';

const BUNDLE_LOADERS = {
  en: async () => ({ default: english }),
  zh: () => import('./zh/index.js'),
};

export const LANGUAGES = Object.keys(BUNDLE_LOADERS);

export const getDeviceLocale = () =>
  Intl.DateTimeFormat().resolvedOptions().locale;

// A language's files merge into one tree, so that each module adds its own `errors`, `screens` and so on.
const addBundles = (language, bundles) =>
  bundles.forEach(bundle =>
    i18next.addResourceBundle(language, 'translation', bundle, true),
  );

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  // There is one namespace, so no key needs to be scanned for another.
  nsSeparator: false,
  interpolation: { escapeValue: false },
});
addBundles('en', english);

/** Switches to `chosenLanguage`, or to the device's language if it is null. */
export async function applyLanguage(chosenLanguage) {
  const language =
    chosenLanguage ??
    LANGUAGES.find(code => getDeviceLocale().startsWith(code)) ??
    'en';
  if (!i18next.hasResourceBundle(language, 'translation')) {
    addBundles(language, (await BUNDLE_LOADERS[language]()).default);
  }
  if (language !== i18next.language) {
    await i18next.changeLanguage(language);
  }
}
