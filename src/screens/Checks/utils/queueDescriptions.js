import { t } from 'i18next';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import { openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import {
  describeLimits,
  formatRecurrence,
  formatSubject,
  listAnswerLines,
} from '../../../components/records/checks/checkText.js';

const formatMember = (records, userId) =>
  userId && formatMemberName(records.members.get(userId));

const listItemLines = items =>
  items.map(({ label, min = null, max = null }) =>
    joinParts(label, describeLimits({ min, max })),
  );

export const QUEUE_DESCRIPTIONS = [
  {
    entity: 'checkTasks',
    describeItem: ({ payload, seenRecord }, { records }) => ({
      subtitle: joinParts(
        (seenRecord ?? records.templates.get(payload.templateId))?.name,
        formatSubject(seenRecord ?? payload, records),
      ),
      lines: payload.answers
        ? [...listAnswerLines(seenRecord.items, payload.answers), payload.note]
        : [records.members.get(payload.assigneeId)?.name],
    }),
    describeRecord: (task, { records }) => ({
      [t('checks.fields.status')]: t(`checks.statuses.${task.status}`),
      [t('checks.fields.assigneeId')]: formatMember(records, task.assigneeId),
      [t('checks.fields.doneById')]: formatMember(records, task.doneById),
    }),
  },
  {
    entity: 'templates',
    describeItem: ({ payload, seenRecord }) => ({
      subtitle: payload.name ?? seenRecord.name,
      lines: listItemLines(payload.items ?? []),
    }),
    describeRecord: ({ name, items, archivedAt }) => ({
      [t('templates.fields.name')]: name,
      [t('templates.items')]: listItemLines(items).join('\n'),
      [t('checks.fields.status')]: t(
        `templates.tabs.${archivedAt ? 'archived' : 'active'}`,
      ),
    }),
    editItem: ({ localId }) => openScreen('TemplateForm', { localId }),
  },
  {
    entity: 'checkSchedules',
    describeItem({ payload, seenRecord }, { records }) {
      const schedule = { ...seenRecord, ...payload };
      return {
        subtitle: records.templates.get(schedule.templateId)?.name,
        lines: [
          formatRecurrence(schedule),
          payload.status && t(`schedules.statuses.${payload.status}`),
        ],
      };
    },
    describeRecord: (schedule, { records }) => ({
      [t('checks.fields.templateId')]: records.templates.get(
        schedule.templateId,
      )?.name,
      [t('schedules.fields.frequency')]: formatRecurrence(schedule),
      [t('checks.fields.assigneeId')]: formatMember(
        records,
        schedule.assigneeId,
      ),
      [t('checks.fields.status')]: t(`schedules.statuses.${schedule.status}`),
    }),
    editItem: ({ localId }) => openScreen('ScheduleForm', { localId }),
  },
];
