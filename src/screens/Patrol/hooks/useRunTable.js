import { isManager } from '@estatecrew/domain/core/roles.js';
import {
  canAssignRun,
  canReviewRun,
  listResponsibleGuardIds,
} from '@estatecrew/domain/patrol/rules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import AssignRunSheet from '../components/AssignRunSheet.js';
import RunStatusBadge, {
  getDisplayStatus,
} from '../../../components/records/patrol/RunStatusBadge.js';
import { formatMeters } from '../../../components/records/patrol/runText.js';
import { defineInstantValue } from '../../../components/table/columnValues.js';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMember, useProject, useRecordMap } from '../../../store/context.js';
import { formatList, joinParts } from '../../../utils/text.js';
import ReviewSheet from '../components/ReviewSheet.js';

/** A column of the measurement `name`, which is empty until the run is done. */
const defineMeasurement = (name, label, formatValue) => ({
  name,
  label,
  width: 104,
  isNumeric: true,
  getSortValue: run => (run.status === 'done' ? run[name] : null),
  getText(run) {
    const text = run[name] === null ? '—' : formatValue(run[name]);
    return run.status === 'done' ? text : '';
  },
});

function buildColumns({ t, timeZone, members, now }) {
  const describeReview = run =>
    (run.flagged && t('patrol.flagged')) ||
    (canReviewRun(run) && t('patrol.review.due')) ||
    (run.review && t('patrol.review.done'));
  return [
    {
      name: 'route',
      label: t('columns.routeName'),
      width: 140,
      grow: 4,
      priority: 5,
      getText: run => run.routeName,
      getHint: run =>
        joinParts(run.isExtra && t('patrol.extra'), describeReview(run)),
    },
    {
      name: 'scheduledAt',
      label: t('columns.scheduledAt'),
      width: 160,
      priority: 4,
      ...defineInstantValue('scheduledAt', timeZone),
    },
    {
      name: 'guard',
      label: t('columns.guardId'),
      width: 110,
      grow: 4,
      priority: 2,
      getText: run =>
        formatList(
          listResponsibleGuardIds(run).map(id =>
            formatMemberName(members.get(id)),
          ),
        ),
    },
    {
      name: 'status',
      label: t('patrol.filters.status'),
      width: 124,
      priority: 3,
      getSortValue: run => t(`patrol.statuses.${getDisplayStatus(run, now)}`),
      render: run => <RunStatusBadge run={run} now={now} />,
    },
    defineMeasurement(
      'coveragePct',
      t('patrol.statistics.coverage'),
      percent => `${Math.round(percent)}%`,
    ),
    defineMeasurement('steps', t('patrol.statistics.steps'), steps =>
      t('patrol.stepCount', { steps }),
    ),
    defineMeasurement(
      'distanceM',
      t('patrol.statistics.distance'),
      formatMeters,
    ),
  ];
}

/** The `table` of a ListScreen of runs. `hasOpenRuns` adds the action that gives runs to a guard. */
export function useRunTable(hasOpenRuns) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const members = useRecordMap('members');
  const now = useNow();
  const managerActions = [
    hasOpenRuns && {
      icon: 'person-add-outline',
      tone: 'violet',
      label: t('patrol.assign.action'),
      requirement: t('patrol.assign.requirement'),
      isAllowed: run => canAssignRun(run, now),
      renderSheet: ({ records, ...props }) => (
        <AssignRunSheet records={records} {...props} />
      ),
    },
    {
      icon: 'checkmark',
      tone: 'green',
      label: t('patrol.review.mark'),
      requirement: t('patrol.review.requirement'),
      isAllowed: run => canReviewRun(run) && !run.flagged,
      renderSheet: ({ records, ...props }) => (
        <ReviewSheet records={records} {...props} />
      ),
    },
  ];
  return {
    label: t('sheets.patrolRuns'),
    columns: useMemo(
      () => buildColumns({ t, timeZone, members, now }),
      [t, timeZone, members, now],
    ),
    bulkActions: isManager(useMember()) ? managerActions : [],
  };
}
