import { defineEnumColumn, TEXT, TIME } from '../spreadsheets/exportColumns.js';
import { listClosings, listEvents } from './rules.js';

const joinValues = values => values.filter(Boolean).join('; ') || null;

const COLUMNS = {
  createdAt: TIME,
  kind: defineEnumColumn('logbook.kinds'),
  unitLabel: TEXT,
  personName: TEXT,
  text: TEXT,
  authorName: TEXT,
  status: defineEnumColumn('logbook.statuses'),
  dueAt: TIME,
  endedAt: TIME,
  closedBy: {
    ...TEXT,
    getValue: entry =>
      joinValues(listClosings(entry).map(({ actorName }) => actorName)),
  },
  closingText: {
    ...TEXT,
    getValue: entry => joinValues(listClosings(entry).map(({ text }) => text)),
  },
  corrections: {
    ...TEXT,
    getValue: entry =>
      joinValues(
        listEvents(entry, 'correct').map(
          ({ actorName, text }) => text && `${text} (${actorName})`,
        ),
      ),
  },
};

export default [
  {
    entity: 'logEntries',
    exportColumns: Object.fromEntries(
      Object.entries(COLUMNS).map(([name, column]) => [
        name,
        { ...column, titleKey: `logbook.columns.${name}` },
      ]),
    ),
  },
];
