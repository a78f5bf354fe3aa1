import { t } from 'i18next';
import { formatList } from './text.js';

export const formatRoles = roles =>
  formatList(roles.map(role => t(`roles.${role}`)));
