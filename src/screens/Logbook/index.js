import { isManager } from '@estatecrew/domain/core/roles.js';
import { LOGBOOK_ROLES } from '@estatecrew/domain/logbook/rules.js';
import { t } from 'i18next';
import { useMember } from '../../store/context.js';
import { formatDateTime } from '../../utils/dates.js';
import { joinParts } from '../../utils/text.js';
import BriefingCard from './components/BriefingCard.js';
import LogCard from './components/LogCard.js';
import OpenCounter from './components/OpenCounter.js';
import { useOverdueKeys } from './hooks/useOverdueKeys.js';
import { KIND_APPEARANCE } from './utils/appearance.js';
import { describeEntry, describeLentKey } from './utils/entryText.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';

// A manager's Home starts with their own work, and has no room for another counter.
const hideFromManagers = Component =>
  function StaffContribution() {
    return !isManager(useMember()) && <Component />;
  };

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
      Component: hideFromManagers(OpenCounter),
    },
  ],
  homeCards: [
    {
      name: 'briefing',
      position: -7,
      Component: hideFromManagers(BriefingCard),
    },
    {
      name: 'log',
      position: 40,
      column: 'plan',
      roles: LOGBOOK_ROLES,
      Component: hideFromManagers(LogCard),
    },
    {
      name: 'managerBriefing',
      position: 21,
      roles: ['manager'],
      Component: BriefingCard,
    },
    {
      name: 'managerLog',
      position: 99,
      column: 'plan',
      roles: ['manager'],
      Component: LogCard,
    },
  ],
  searchSources: [
    {
      entity: 'logEntries',
      position: 80,
      roles: LOGBOOK_ROLES,
      listScreen: 'Logbook',
      hasHistory: true,
      describeMatch: (entry, { project }) => ({
        ...KIND_APPEARANCE[entry.kind],
        title: describeEntry(entry).title,
        hint: joinParts(
          t(`logbook.kinds.${entry.kind}`),
          describeEntry(entry).details,
          formatDateTime(entry.createdAt, project.timeZone),
        ),
      }),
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
        ...describeLentKey(entry, project.timeZone, now),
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
