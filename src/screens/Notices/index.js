import { t } from 'i18next';
import { formatDate } from '../../utils/dates.js';
import { openScreen } from '../../utils/navigate.js';

export default {
  screens: [
    {
      name: 'Notices',
      path: 'notices',
      page: { group: 'units', position: 50 },
      pane: 'Notice',
      roles: ['service'],
      load: () => import('./NoticeListScreen.js'),
    },
    {
      name: 'NoticeForm',
      path: 'notices/edit',
      roles: ['service'],
      load: () => import('./NoticeFormScreen.js'),
    },
    {
      name: 'Notice',
      path: 'notices/:id',
      detailOf: 'notices',
      load: () => import('./NoticeScreen.js'),
    },
  ],
  queueDescriptions: [
    {
      entity: 'notices',
      describeItem: ({ payload, seenRecord }) => ({
        subtitle: payload.title ?? seenRecord.title,
        lines: [payload.text],
      }),
      describeRecord: notice => ({
        [t('notices.fields.title')]: notice.title,
        [t('notices.fields.text')]: notice.text,
        [t('notices.fields.buildings')]: notice.buildings?.join(
          t('common.listSeparator'),
        ),
        [t('notices.fields.fromDate')]:
          notice.fromDate && formatDate(notice.fromDate),
        [t('notices.fields.toDate')]:
          notice.toDate && formatDate(notice.toDate),
        [t('notices.fields.status')]:
          notice.withdrawnAt && t('notices.states.withdrawn'),
      }),
      editItem: ({ localId }) => openScreen('NoticeForm', { localId }),
    },
  ],
};
