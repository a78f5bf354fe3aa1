import { t } from 'i18next';

/** The order's number, or "Draft-n" until the server has assigned one. */
export const formatOrderNumber = ({ number, draftNumber }) =>
  number ?? t('orders.draftNumber', { number: draftNumber });
