import { t } from 'i18next';

/** The user's text for a DomainError. */
export const describeError = ({ code, details }) =>
  t([`errors.${code}`, 'errors.internal_error'], { replace: details });

export const describeFieldError = ({ code, ...details }) =>
  describeError({ code, details });
