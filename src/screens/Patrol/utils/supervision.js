import { toLocalDate } from '@estatecrew/domain/core/time.js';
import {
  canAssignRun,
  canReviewRun,
  listResponsibleGuardIds,
} from '@estatecrew/domain/patrol/rules.js';
import { isOffSick } from '@estatecrew/domain/shifts/cover.js';
import { t } from 'i18next';
import {
  describeFlag,
  describeProgress,
} from '../../../components/records/patrol/runText.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useShiftCalendar } from '../../../hooks/useShiftCalendar.js';
import {
  formatDayAndMonth,
  formatRecentTime,
  formatTime,
} from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';

const useRunsToReview = () =>
  useRecords('patrolRuns', {
    filter: {
      closedAt: null,
      or: [{ flagged: true }, { review: null, coveragePct: { lt: 100 } }],
    },
    sort: ['scheduledAt', 'id'],
    isDescending: true,
  }).filter(canReviewRun);

/**
 * The open runs with nobody rostered, each with its `sickGuardId` if there is one.
 * Without a rota, a route that lists no guard is not reported.
 */
function useUncoveredRuns(now) {
  const calendar = useShiftCalendar();
  const hasRota = useRecords('rotas', { filter: { endDate: null } }).length > 0;
  return useRecords('patrolRuns', {
    filter: { closedAt: null, status: 'scheduled' },
    sort: ['scheduledAt', 'id'],
  })
    .filter(
      run =>
        run.rosteredGuardIds.length === 0 &&
        (hasRota || run.guardIds.length > 0) &&
        canAssignRun(run, now),
    )
    .map(run => ({
      ...run,
      sickGuardId: run.guardIds.find(id =>
        isOffSick(calendar, id, run.scheduledAt),
      ),
    }));
}

const describeUncoveredRun = (run, { records, project: { timeZone } }) => ({
  title: t('patrol.uncovered.title', {
    time: formatTime(run.scheduledAt, timeZone),
  }),
  hint: joinParts(
    formatDayAndMonth(toLocalDate(run.scheduledAt, timeZone)),
    run.routeName,
    run.sickGuardId &&
      t('patrol.uncovered.sick', {
        name: records.members.get(run.sickGuardId).name,
      }),
  ),
  since: run.scheduledAt,
  entity: 'patrolRuns',
  recordId: run.id,
});

const describeRunToReview = (run, { project, now }) => ({
  title: t('patrol.next.title', {
    name: run.routeName,
    time: formatRecentTime(run.scheduledAt, project.timeZone, now),
  }),
  hint: joinParts(
    run.flagged && describeFlag(run),
    run.startedAt ? describeProgress(run) : t('patrol.statuses.missed'),
  ),
  since: run.scheduledAt,
  memberIds: listResponsibleGuardIds(run),
  entity: 'patrolRuns',
  recordId: run.id,
});

export const SUPERVISION_SECTIONS = [
  {
    name: 'uncoveredRuns',
    titleKey: 'patrol.uncovered.section',
    icon: 'walk-outline',
    tone: 'amber',
    position: 20,
    useItems: useUncoveredRuns,
    describeItem: describeUncoveredRun,
  },
  {
    name: 'patrols',
    titleKey: 'patrol.supervision',
    openLabelKey: 'desk.board.review',
    icon: 'walk-outline',
    tone: 'violet',
    position: 50,
    useItems: useRunsToReview,
    describeItem: describeRunToReview,
  },
];

// A flag needs a note of its own.
const REVIEW_ACTION = {
  sections: ['patrols'],
  requirementKey: 'patrol.review.requirement',
  isAllowed: ({ flagged }) => !flagged,
  load: () => import('../components/ReviewSheet.js'),
};

export const SUPERVISION_ACTIONS = [
  {
    sections: ['uncoveredRuns'],
    labelKey: 'patrol.uncovered.action',
    load: () => import('../components/AssignRunSheet.js'),
  },
  { ...REVIEW_ACTION, scopes: ['selection'], labelKey: 'patrol.review.mark' },
  { ...REVIEW_ACTION, scopes: ['section'], labelKey: 'patrol.review.all' },
];
