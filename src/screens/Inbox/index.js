import { getElapsedMs } from '@estatecrew/domain/core/time.js';
import { getReportTitle } from '@estatecrew/domain/inbox/rules.js';
import { t } from 'i18next';
import { formatDuration } from '../../utils/dates.js';
import { joinParts } from '../../utils/text.js';
import InboxCounter from './components/InboxCounter.js';
import NewReportsCard from './components/NewReportsCard.js';
import { useNewReportCount, useOverdueReports } from './hooks/useNewReports.js';
import {
  findSubject,
  formatLocation,
  openNewOrder,
} from './utils/reportText.js';

export default {
  screens: [
    {
      name: 'Inbox',
      path: 'inbox',
      page: { group: 'orders', position: 15 },
      pane: 'ResidentReport',
      roles: ['service'],
      useBadgeCount: useNewReportCount,
      load: () => import('./InboxScreen.js'),
    },
    {
      name: 'ResidentReport',
      path: 'inbox/:id',
      detailOf: 'residentReports',
      roles: ['service'],
      load: () => import('./ReportScreen.js'),
    },
    {
      name: 'Posters',
      path: 'posters',
      page: { group: 'units', position: 70 },
      pane: 'Poster',
      roles: ['manager'],
      load: () => import('./PosterListScreen.js'),
    },
    {
      name: 'Poster',
      path: 'posters/:id',
      detailOf: 'reportLinks',
      roles: ['manager'],
      load: () => import('./PosterScreen.js'),
    },
  ],
  counters: [
    {
      name: 'inbox',
      roles: ['service'],
      position: 60,
      Component: InboxCounter,
    },
  ],
  homeCards: [
    {
      name: 'newReports',
      roles: ['service'],
      position: 44,
      Component: NewReportsCard,
    },
  ],
  orderLinks: [
    {
      name: 'residents',
      roles: ['service'],
      position: 90,
      load: () => import('./components/OrderResidentLinks.js'),
    },
  ],
  supervisionSections: [
    {
      name: 'waitingReports',
      titleKey: 'inbox.overdueSection',
      icon: 'file-tray-outline',
      tone: 'red',
      position: 25,
      useItems: useOverdueReports,
      describeItem: (report, { records, now }) => ({
        title: getReportTitle(report),
        hint: joinParts(
          t('inbox.waitingFor', {
            duration: formatDuration(getElapsedMs(report.createdAt, now)),
          }),
          formatLocation(report, records),
        ),
        since: report.createdAt,
        entity: 'residentReports',
        recordId: report.id,
      }),
    },
  ],
  supervisionActions: [
    {
      sections: ['waitingReports'],
      scopes: ['row'],
      labelKey: 'inbox.accept',
      run: ([report]) => openNewOrder(report),
    },
  ],
  queueDescriptions: [
    {
      entity: 'residentReports',
      describeItem: ({ payload, seenRecord }, { records }) => ({
        subtitle: getReportTitle(seenRecord),
        lines: [payload.reason, records.orders.get(payload.orderId)?.title],
      }),
      describeRecord: ({ status, declineReason }) => ({
        [t('inbox.fields.status')]: t(`inbox.statuses.${status}`),
        [t('inbox.fields.reason')]: declineReason,
      }),
    },
    {
      entity: 'reportLinks',
      describeItem: ({ seenRecord }, { records }) => ({
        subtitle:
          findSubject(seenRecord, records) ?? t('posters.scopes.community'),
        lines: [],
      }),
    },
  ],
};
