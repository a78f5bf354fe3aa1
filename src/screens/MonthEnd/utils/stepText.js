import { t } from 'i18next';

/** The text of `titleKey`, with the name of the month of any `period`. */
export const formatStepTitle = (titleKey, period) =>
  t(titleKey, {
    month: period && t('dates.monthNames').split(',')[period.slice(5) - 1],
  });
