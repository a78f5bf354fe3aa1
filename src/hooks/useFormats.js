import { createFormats } from '@estatecrew/domain/printing/formats.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '../store/context.js';
import { getNumberLocale } from '../utils/money.js';

/** The `formats` that the domain's descriptions and printed pages take. */
export function useFormats() {
  const { t, i18n } = useTranslation();
  const project = useProject();
  const { language } = i18n;
  return useMemo(
    () => ({ ...createFormats(t, project, getNumberLocale()), language }),
    [t, project, language],
  );
}
