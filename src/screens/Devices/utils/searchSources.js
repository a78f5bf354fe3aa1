import { t } from 'i18next';
import { joinParts } from '../../../utils/text.js';

export const SEARCH_SOURCES = [
  {
    entity: 'devices',
    position: 30,
    icon: 'hardware-chip-outline',
    tone: 'amber',
    listScreen: 'Devices',
    describeMatch: ({ name, code, locationText, status }) => ({
      title: name,
      hint: joinParts(
        code,
        locationText,
        status !== 'normal' && t(`devices.statuses.${status}`),
      ),
    }),
  },
];
