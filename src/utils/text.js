import { t } from 'i18next';

export { joinParts } from '@estatecrew/domain/printing/formats.js';

/** Joins `items` with the language's list separator. */
export const formatList = items => items.join(t('common.listSeparator'));
