import { t } from 'i18next';
import { formatWeekdays } from '../../../components/records/patrol/runText.js';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import { openScreen } from '../../../utils/navigate.js';
import { formatList } from '../../../utils/text.js';

function describeItem({ entity, payload, recordId, seenRecord }, { records }) {
  const record = records[entity].get(recordId) ?? seenRecord;
  const checkpoint = record?.checkpoints?.find(
    ({ id }) => id === payload.checkpointId,
  );
  return {
    subtitle: payload.name ?? record?.routeName ?? record?.name,
    lines: [checkpoint?.name, payload.note].filter(Boolean),
  };
}

export const QUEUE_DESCRIPTIONS = [
  {
    entity: 'patrolRuns',
    describeItem,
    describeRecord: ({ status, review, assignedGuardId }, { records }) => ({
      [t('patrol.filters.status')]: t(`patrol.statuses.${status}`),
      ...(assignedGuardId && {
        [t('patrol.filters.guard')]: formatMemberName(
          records.members.get(assignedGuardId),
        ),
      }),
      ...(review && {
        [t('patrol.review.note')]: review.note ?? t('patrol.review.done'),
      }),
    }),
  },
  {
    entity: 'routes',
    describeItem,
    describeRecord: (
      { name, checkpoints, times, weekdays, guardIds, archivedAt },
      { records },
    ) => ({
      [t('routes.name')]: name,
      [t('routes.checkpoints')]: formatList(
        checkpoints.map(checkpoint => checkpoint.name),
      ),
      [t('routes.times')]: formatList(times),
      [t('routes.weekdays')]: formatWeekdays(weekdays),
      ...(archivedAt && { [t('patrol.filters.status')]: t('routes.archived') }),
      [t('routes.guards')]: formatList(
        guardIds.map(id => formatMemberName(records.members.get(id))),
      ),
    }),
    editItem({ op, localId, payload, seenRecord }) {
      const isFromEditor =
        op !== 'replaceCheckpointLabel' && payload.isArchived === undefined;
      if (isFromEditor) {
        openScreen('RouteEditor', {
          localId,
          ...(seenRecord && { id: seenRecord.id }),
        });
      }
      return isFromEditor;
    },
  },
  { entity: 'sitePlans', describeItem },
];
