import { t } from 'i18next';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import { openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import {
  describeLimits,
  formatRecurrence,
  formatScope,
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
        : [
            records.members.get(payload.assigneeId)?.name,
            payload.obstacle && t(`checks.obstacles.${payload.obstacle}`),
            payload.note,
          ],
    }),
    describeRecord: (task, { records }) => ({
      [t('checks.fields.status')]: t(`checks.statuses.${task.status}`),
      [t('checks.fields.assigneeId')]: formatMember(records, task.assigneeId),
      [t('checks.fields.doneById')]: formatMember(records, task.doneById),
    }),
  },
  {
    entity: 'checkRounds',
    describeItem: ({ payload, seenRecord }, { records }) => ({
      subtitle: seenRecord.name,
      lines: [formatMember(records, payload.assigneeId)],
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
      [t('schedules.fields.windowDays')]: String(schedule.windowDays),
      [t('schedules.fields.scope')]: formatScope(schedule, records),
      [t('checks.fields.assigneeId')]: formatMember(
        records,
        schedule.assigneeId,
      ),
      [t('checks.fields.status')]: t(`schedules.statuses.${schedule.status}`),
    }),
    editItem: ({ localId }) => openScreen('ScheduleForm', { localId }),
  },
];
