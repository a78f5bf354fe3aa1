import { FEE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { t } from 'i18next';

export default {
  screens: [
    {
      name: 'Mailings',
      path: 'mail',
      page: { group: 'units', position: 60 },
      pane: 'Mailing',
      roles: FEE_ROLES,
      load: () => import('./MailingListScreen.js'),
    },
    {
      name: 'Mailing',
      path: 'mail/:id',
      detailOf: 'mailings',
      roles: FEE_ROLES,
      load: () => import('./MailingScreen.js'),
    },
  ],
  queueDescriptions: [
    {
      entity: 'mailings',
      describeItem: ({ payload }) => ({
        subtitle: t(`mail.kinds.${payload.kind}`),
        lines: payload.buildings ?? [],
      }),
    },
  ],
};
