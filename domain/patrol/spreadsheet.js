import {
  BOOLEAN,
  defineEnumColumn,
  MEMBER,
  NUMBER,
  TEXT,
  TIME,
} from '../spreadsheets/exportColumns.js';
import { isRunIncomplete, listResponsibleGuardIds } from './rules.js';

/** A measurement of a patrol run, which is empty until the run starts. */
const defineMeasurement = field => ({
  ...NUMBER,
  getValue: run => run.startedAt && Math.round(run[field]),
});

export default [
  {
    entity: 'patrolRuns',
    exportColumns: {
      routeName: TEXT,
      scheduledAt: TIME,
      status: {
        ...defineEnumColumn('patrol.statuses'),
        getValue: run => (isRunIncomplete(run) ? 'incomplete' : run.status),
      },
      guardId: { ...MEMBER, getValue: listResponsibleGuardIds },
      startedAt: TIME,
      finishedAt: TIME,
      coveragePct: defineMeasurement('coveragePct'),
      steps: NUMBER,
      distanceM: defineMeasurement('distanceM'),
      flagged: BOOLEAN,
    },
  },
];
