import { t } from 'i18next';

export const formatRoles = roles =>
  roles.map(role => t(`roles.${role}`)).join(t('common.listSeparator'));
