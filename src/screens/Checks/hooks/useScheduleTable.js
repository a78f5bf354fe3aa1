import { editCheckSchedule } from '@estatecrew/domain/checks/schedules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatRecurrence,
  formatScope,
} from '../../../components/records/checks/checkText.js';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import Badge from '../../../components/ui/Badge.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import { useRecordMap } from '../../../store/context.js';
import { formatDate } from '../../../utils/dates.js';
import { openRecord } from '../../../utils/navigate.js';
import { useEmptySchedules } from './useEmptySchedules.js';

function useScheduleColumns() {
  const { t } = useTranslation();
  const templates = useRecordMap('templates');
  const devices = useRecordMap('devices');
  const areas = useRecordMap('areas');
  const members = useRecordMap('members');
  const emptySchedules = useEmptySchedules();
  return useMemo(() => {
    function renderNextRun(schedule) {
      if (emptySchedules.includes(schedule)) {
        return (
          <Badge
            tone="red"
            icon="warning-outline"
            label={t('schedules.nothingToCheck')}
          />
        );
      }
      return schedule.nextRunDate ? (
        <Badge tone="blue" label={formatDate(schedule.nextRunDate)} />
      ) : (
        <Badge icon="pause" label={t('schedules.statuses.paused')} />
      );
    }
    return [
      {
        name: 'name',
        label: t('checks.fields.templateId'),
        width: 190,
        grow: 2,
        priority: 3,
        getText: ({ templateId }) => templates.get(templateId)?.name,
      },
      {
        name: 'scope',
        label: t('schedules.fields.scope'),
        width: 180,
        grow: 2,
        priority: 1,
        getText: schedule => formatScope(schedule, { devices, areas }),
      },
      {
        name: 'frequency',
        label: t('schedules.fields.frequency'),
        width: 180,
        grow: 3,
        getText: formatRecurrence,
        getHint: ({ windowDays }) =>
          windowDays > 1 && t('schedules.window', { count: windowDays }),
      },
      {
        name: 'assignee',
        label: t('checks.fields.assigneeId'),
        width: 130,
        getText: ({ assigneeId }) =>
          assigneeId
            ? formatMemberName(members.get(assigneeId))
            : t('checks.unassigned'),
      },
      {
        name: 'nextRun',
        label: t('schedules.nextRound'),
        width: 150,
        priority: 2,
        getSortValue: ({ nextRunDate }) => nextRunDate,
        render: renderNextRun,
      },
    ];
  }, [t, templates, devices, areas, members, emptySchedules]);
}

/** The schedule list's RecordTable props. */
export function useScheduleTable() {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  const setStatus = (schedules, status) =>
    dispatchEach(
      editCheckSchedule,
      schedules.filter(schedule => schedule.status !== status),
      { status },
    );
  return {
    label: t('screens.Schedules'),
    columns: useScheduleColumns(),
    onOpen: ({ id }) => openRecord('checkSchedules', id),
    bulkActions: [
      {
        label: t('schedules.pause'),
        icon: 'pause-outline',
        tone: 'blue',
        run: records => setStatus(records, 'paused'),
      },
      {
        label: t('schedules.resume'),
        icon: 'play-outline',
        tone: 'blue',
        run: records => setStatus(records, 'active'),
      },
      {
        label: t('schedules.delete'),
        icon: 'trash-outline',
        tone: 'red',
        renderSheet: ({ records, onDone, onClose }) => (
          <ConfirmSheet
            isDestructive
            title={t('schedules.deleteManyTitle', { count: records.length })}
            message={t('schedules.deleteMessage')}
            confirmLabel={t('schedules.delete')}
            onConfirm={() => setStatus(records, 'deleted').then(onDone)}
            onClose={onClose}
          />
        ),
      },
    ],
  };
}
