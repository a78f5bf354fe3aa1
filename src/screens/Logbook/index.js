import { LOGBOOK_ROLES } from '@estatecrew/domain/logbook/rules.js';
import { t } from 'i18next';
import { formatRecentTime } from '../../utils/dates.js';
import { joinParts } from '../../utils/text.js';
import BriefingCard from './components/BriefingCard.js';
import LogCard from './components/LogCard.js';
import OpenCounter from './components/OpenCounter.js';
import { useOverdueKeys } from './hooks/useOverdueKeys.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';

export default {
  screens: [
    {
      name: 'Logbook',
      path: 'logbook',
      page: { group: 'shifts', position: 10 },
      pane: 'LogEntry',
      roles: LOGBOOK_ROLES,
      load: () => import('./LogbookScreen.js'),
    },
    {
      name: 'NewLogEntry',
      path: 'logbook/new',
      roles: LOGBOOK_ROLES,
      load: () => import('./NewLogEntryScreen.js'),
    },
    {
      name: 'LogReaders',
      path: 'logbook/readers',
      page: { group: 'shifts', position: 15 },
      pane: 'LogReader',
      roles: ['manager'],
      load: () => import('./LogReadersScreen.js'),
    },
    {
      name: 'LogReader',
      path: 'logbook/readers/:id',
      roles: ['manager'],
      load: () => import('./LogReaderScreen.js'),
    },
    {
      name: 'LogEntry',
      path: 'logbook/:id',
      detailOf: 'logEntries',
      load: () => import('./LogEntryScreen.js'),
    },
  ],
  counters: [
    {
      name: 'logbook',
      position: 60,
      roles: LOGBOOK_ROLES,
      Component: OpenCounter,
    },
  ],
  homeCards: [
    { name: 'briefing', position: -7, Component: BriefingCard },
    {
      name: 'log',
      position: 40,
      column: 'plan',
      roles: LOGBOOK_ROLES,
      Component: LogCard,
    },
  ],
  effects: [
    {
      name: 'logCloseSheet',
      roles: LOGBOOK_ROLES,
      load: () => import('./components/CloseSheetHost.js'),
    },
    {
      name: 'visitorPhotos',
      load: () => import('./components/VisitorPhotoCleanup.js'),
    },
  ],
  orderLinks: [
    {
      name: 'incident',
      load: () => import('./components/OrderIncidentLink.js'),
    },
  ],
  supervisionSections: [
    {
      name: 'overdueKeys',
      titleKey: 'logbook.overdueKeys',
      position: 37,
      icon: 'key-outline',
      tone: 'amber',
      useItems: useOverdueKeys,
      describeItem: (entry, { project, now }) => ({
        title: t('logbook.keyStillOut', { name: entry.text }),
        hint: joinParts(
          entry.personName,
          t('logbook.due', {
            time: formatRecentTime(entry.dueAt, project.timeZone, now),
          }),
        ),
        memberIds: [entry.authorId],
        since: entry.dueAt,
        entity: 'logEntries',
        recordId: entry.id,
      }),
      load: () => import('./components/EntryCard.js'),
    },
  ],
  queueDescriptions: QUEUE_DESCRIPTIONS,
};
