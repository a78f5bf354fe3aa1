import { useEffect, useState } from 'react';
import { applyLanguage } from '../utils/i18n.js';
import { useAppStore } from '../store/context.js';

/** Applies the language setting. Returns false until then, so that no text appears in another language first. */
export function useIsLanguageReady() {
  const language = useAppStore(state => state.settings.language);
  const isKnown = useAppStore(
    state => state.hasSettings || Boolean(state.startError),
  );
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isKnown) {
      applyLanguage(language)
        .catch(error => console.warn('language bundle failed to load', error))
        .then(() => setIsReady(true));
    }
  }, [isKnown, language]);
  return isReady;
}
