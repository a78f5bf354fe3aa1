import { t } from 'i18next';
import {
  formatOwner,
  openRenewal,
  useExpiredDocuments,
} from '../../components/records/documents/useDocuments.js';
import { formatDate } from '../../utils/dates.js';
import { openScreen } from '../../utils/navigate.js';
import { joinParts } from '../../utils/text.js';

export default {
  screens: [
    {
      name: 'Documents',
      path: 'documents',
      page: { group: 'equipment', position: 60 },
      pane: 'Document',
      roles: ['manager'],
      load: () => import('./DocumentListScreen.js'),
    },
    {
      name: 'DocumentForm',
      path: 'documents/edit',
      roles: ['manager'],
      load: () => import('./DocumentFormScreen.js'),
    },
    {
      name: 'Document',
      path: 'documents/:id',
      detailOf: 'documents',
      load: () => import('./DocumentScreen.js'),
    },
  ],
  supervisionSections: [
    {
      name: 'expiredDocuments',
      titleKey: 'documents.expiredSection',
      icon: 'document-text-outline',
      tone: 'red',
      position: 10,
      useItems: useExpiredDocuments,
      describeItem: (document, { records }) => ({
        title: document.title,
        hint: joinParts(
          t('documents.expiredOn', { date: formatDate(document.expiresOn) }),
          formatOwner(document, records),
        ),
        since: document.expiresOn,
        entity: 'documents',
        recordId: document.id,
      }),
    },
  ],
  supervisionActions: [
    {
      sections: ['expiredDocuments'],
      scopes: ['row'],
      labelKey: 'documents.renew',
      run: ([document]) => openRenewal(document),
    },
  ],
  queueDescriptions: [
    {
      entity: 'documents',
      describeItem: ({ payload, seenRecord }, { records }) => ({
        subtitle: payload.title ?? seenRecord.title,
        lines: [
          formatOwner({ ...seenRecord, ...payload }, records),
          payload.expiresOn && formatDate(payload.expiresOn),
        ],
      }),
      describeRecord: (document, { records }) => ({
        [t('documents.fields.title')]: document.title,
        [t('documents.owner')]: formatOwner(document, records),
        [t('documents.fields.expiresOn')]:
          document.expiresOn && formatDate(document.expiresOn),
        [t('checks.fields.status')]: t(`documents.states.${document.status}`),
      }),
      editItem: ({ localId }) => openScreen('DocumentForm', { localId }),
    },
  ],
};
