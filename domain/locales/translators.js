// Loads every language, for the server. The app loads only its user's.
import { createInstance } from 'i18next';
import en from './en/index.js';
import { addBundles, createOptions } from './setup.js';
import zh from './zh/index.js';

const BUNDLES = { en, zh };

export const LANGUAGES = Object.keys(BUNDLES);

const i18n = createInstance();
i18n.init(createOptions());
LANGUAGES.forEach(language => addBundles(i18n, language, BUNDLES[language]));

/** Returns i18next's `t` for `language`. */
export const getTranslator = language => i18n.getFixedT(language);

/** The text of `key` in every language. */
export const listTranslations = key =>
  LANGUAGES.map(language => getTranslator(language)(key));
