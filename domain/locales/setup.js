/** The i18next options of the app and the server. */
export const createOptions = () => ({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  // There is one namespace, so no key needs to be scanned for another.
  nsSeparator: false,
  // Every key is a path, so none needs to be tested for being a sentence or a flat key.
  keySeparator: '.',
  ignoreJSONStructure: false,
  interpolation: { escapeValue: false },
});

/** Merges a language's files into one tree, so that each module adds its own `errors`, `screens` and so on. */
export const addBundles = (i18n, language, bundles) =>
  bundles.forEach(bundle =>
    i18n.addResourceBundle(language, 'translation', bundle, true),
  );
