import { t } from 'i18next';

/** Joins the non-empty `parts` of one line. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** Joins `items` with the language's list separator. */
export const formatList = items => items.join(t('common.listSeparator'));
