import {
  getRoundStatus,
  isRound,
} from '@estatecrew/domain/checks/rounds/progress.js';
import {
  canWithdrawTask,
  getPassRate,
  getTaskStatus,
  TASK_STATUSES,
} from '@estatecrew/domain/checks/rules.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import AssignChecksSheet from '../../../components/records/checks/AssignChecksSheet.js';
import { formatPassRate } from '../../../components/records/checks/checkText.js';
import TaskStatusBadge, {
  StatusBadge,
} from '../../../components/records/checks/TaskStatusBadge.js';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMember, useRecordMap } from '../../../store/context.js';
import { formatDate } from '../../../utils/dates.js';
import { formatList, joinParts } from '../../../utils/text.js';
import WithdrawChecksSheet from '../components/WithdrawChecksSheet.js';

/** By name, the columns of a table whose rows are tasks or rounds. */
function createColumns(t, today, members) {
  const getStatus = entry =>
    (isRound(entry) ? getRoundStatus : getTaskStatus)(entry, today);
  function formatPeople(entry) {
    const ids = (entry.tasks ?? [entry]).map(
      task => task.doneById ?? task.assigneeId,
    );
    return formatList(
      [...new Set(ids)].map(id =>
        id ? formatMemberName(members.get(id)) : t('checks.unassigned'),
      ),
    );
  }
  const formatProgress = ({ doneCount, taskCount }) =>
    t('rounds.progress', { doneCount, taskCount });
  return {
    name: {
      label: t('checks.fields.templateId'),
      width: 170,
      grow: 3,
      priority: 4,
      getText: ({ name }) => name,
    },
    subject: {
      label: t('checks.subject'),
      width: 170,
      grow: 4,
      priority: 3,
      getText: entry =>
        isRound(entry)
          ? formatProgress(entry)
          : joinParts(entry.deviceCode, entry.deviceName) || entry.areaName,
      getHint: entry =>
        isRound(entry)
          ? t('screens.CheckRound')
          : joinParts(entry.deviceId && entry.areaName, entry.locationText),
    },
    progress: {
      label: t('rounds.checked'),
      width: 110,
      priority: 3,
      getText: formatProgress,
      getSortValue: ({ doneCount, taskCount }) => doneCount / taskCount,
    },
    failed: {
      label: t('rounds.failed'),
      width: 120,
      isNumeric: true,
      getText: ({ failedCount }) => failedCount,
    },
    person: {
      label: t('checks.fields.assigneeId'),
      width: 130,
      getText: formatPeople,
    },
    dueDate: {
      label: t('checks.fields.dueDate'),
      width: 110,
      priority: 1,
      getText: ({ dueDate }) => formatDate(dueDate),
      getSortValue: ({ dueDate }) => dueDate,
    },
    passRate: {
      label: t('checks.passRate'),
      width: 100,
      isNumeric: true,
      getText: entry => entry.doneAt && formatPassRate(entry),
      getSortValue: getPassRate,
    },
    status: {
      label: t('checks.fields.status'),
      width: 130,
      priority: 2,
      getSortValue: entry => TASK_STATUSES.indexOf(getStatus(entry)),
      render: entry =>
        isRound(entry) ? (
          <StatusBadge status={getStatus(entry)} />
        ) : (
          <TaskStatusBadge task={entry} />
        ),
    },
  };
}

/** The RecordTable props of a list of tasks and rounds. `columnNames` must be a constant. */
export function useCheckTable(label, columnNames) {
  const { t } = useTranslation();
  const member = useMember();
  const today = useToday();
  const members = useRecordMap('members');
  const columns = useMemo(() => {
    const definitions = createColumns(t, today, members);
    return columnNames.map(name => ({ name, ...definitions[name] }));
  }, [t, today, members, columnNames]);
  const bulkActions = [
    {
      label: t('checks.assign'),
      icon: 'person-add-outline',
      tone: 'blue',
      isAllowed: ({ closedAt }) => !closedAt,
      requirement: t('checks.assignRequirement'),
      renderSheet: ({ records, ...sheetProps }) => (
        <AssignChecksSheet records={records} {...sheetProps} />
      ),
    },
    {
      label: t('checks.withdraw'),
      icon: 'close-circle-outline',
      tone: 'red',
      isAllowed: entry => !entry.closedAt && canWithdrawTask(entry, member),
      requirement: t('checks.withdrawRequirement'),
      renderSheet: ({ records, ...sheetProps }) => (
        <WithdrawChecksSheet records={records} {...sheetProps} />
      ),
    },
  ];
  return {
    label,
    columns,
    bulkActions: isManager(member) ? bulkActions : [],
  };
}
