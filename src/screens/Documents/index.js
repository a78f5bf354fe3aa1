import { t } from 'i18next';
import {
  formatOwner,
  useExpiredDocuments,
} from '../../components/records/documents/useDocuments.js';
import { formatDate } from '../../utils/dates.js';
import { openScreen } from '../../utils/navigate.js';
import ExpiredDocumentsCard from './components/ExpiredDocumentsCard.js';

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
  tiles: [
    {
      screen: 'Documents',
      labelKey: 'screens.Documents',
      roles: ['manager'],
      icon: 'document-text',
      tone: 'blue',
      section: 'admin',
      position: 136,
    },
  ],
  homeCards: [
    {
      name: 'expiredDocuments',
      roles: ['manager'],
      Component: ExpiredDocumentsCard,
      position: 25,
    },
  ],
  supervisionSections: [
    {
      name: 'expiredDocuments',
      titleKey: 'documents.expiredSection',
      position: 35,
      useItems: useExpiredDocuments,
      load: () => import('./components/DocumentCard.js'),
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
