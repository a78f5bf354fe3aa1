import { t } from 'i18next';
import { openScreen } from '../../utils/navigate.js';

const TEXT_FIELDS = ['name', 'trade', 'phone', 'email'];

export default {
  screens: [
    {
      name: 'Contractors',
      path: 'contractors',
      page: { group: 'equipment', position: 70, roles: ['repair', 'service'] },
      pane: 'Contractor',
      load: () => import('./ContractorListScreen.js'),
    },
    {
      name: 'ContractorForm',
      path: 'contractors/edit',
      roles: ['manager'],
      load: () => import('./ContractorFormScreen.js'),
    },
    {
      name: 'Contractor',
      path: 'contractors/:id',
      detailOf: 'contractors',
      load: () => import('./ContractorScreen.js'),
    },
  ],
  orderLinks: [
    {
      name: 'contractor',
      position: 90,
      load: () => import('./components/OrderContractor.js'),
    },
  ],
  queueDescriptions: [
    {
      entity: 'contractors',
      describeItem: ({ payload, seenRecord }) => ({
        subtitle: payload.name ?? seenRecord.name,
        lines: [payload.trade, payload.phone, payload.email],
      }),
      describeRecord: contractor => ({
        ...Object.fromEntries(
          TEXT_FIELDS.map(name => [
            t(`contractors.fields.${name}`),
            contractor[name],
          ]),
        ),
        [t('checks.fields.status')]: t(
          `contractors.tabs.${contractor.archivedAt ? 'archived' : 'active'}`,
        ),
      }),
      editItem: ({ localId }) => openScreen('ContractorForm', { localId }),
    },
  ],
};
