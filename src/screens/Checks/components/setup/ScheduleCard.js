import { editCheckSchedule } from '@estatecrew/domain/checks/schedules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/ui/AppText.js';
import Badge from '../../../../components/ui/Badge.js';
import Button from '../../../../components/ui/Button.js';
import Card from '../../../../components/ui/Card.js';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet.js';
import InfoRow from '../../../../components/ui/InfoRow.js';
import Row from '../../../../components/layout/Row.js';
import { useAction } from '../../../../hooks/forms/useAction.js';
import { useMemberName } from '../../../../hooks/useMemberName.js';
import { openScreen } from '../../../../utils/navigate.js';
import {
  useRecord,
  useRecordMap,
  useWorkspace,
} from '../../../../store/context.js';
import { formatDate } from '../../../../utils/dates.js';
import { useEmptySchedules } from '../../hooks/useEmptySchedules.js';
import Note from '../../../../components/ui/Note.js';
import { joinParts } from '../../../../utils/text.js';
import {
  formatRecurrence,
  formatScope,
} from '../../../../components/records/checks/checkText.js';
import KindBadge from '../../../../components/records/checks/KindBadge.js';

export default function ScheduleCard({ item: schedule }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const getMemberName = useMemberName();
  const { id, scope, assigneeId, windowDays, nextRunDate } = schedule;
  const template = useRecord('templates', schedule.templateId);
  const isEmpty = useEmptySchedules({ id }).length > 0;
  const areas = useRecordMap('areas');
  const devices = useRecordMap('devices');
  const [idToDelete, setIdToDelete] = useState(null);
  const isActive = schedule.status === 'active';
  const setStatus = (recordId, status) =>
    workspace.dispatch(editCheckSchedule, { recordId, payload: { status } });
  const togglePaused = useAction(() =>
    setStatus(id, isActive ? 'paused' : 'active'),
  );
  return (
    <Card
      role="group"
      aria-label={template?.name}
      onPress={() => openScreen('ScheduleForm', { id })}
      actions={
        <>
          <Button
            grow
            variant="pill"
            tone="blue"
            icon={isActive ? 'pause-outline' : 'play-outline'}
            label={isActive ? t('schedules.pause') : t('schedules.resume')}
            onPress={togglePaused}
          />
          <Button
            grow
            variant="pill"
            tone="red"
            icon="trash-outline"
            label={t('schedules.delete')}
            onPress={() => setIdToDelete(id)}
          />
          {idToDelete && (
            <ConfirmSheet
              isDestructive
              title={t('schedules.deleteTitle')}
              message={t('schedules.deleteMessage')}
              confirmLabel={t('schedules.delete')}
              onConfirm={() => setStatus(idToDelete, 'deleted')}
              onClose={() => setIdToDelete(null)}
            />
          )}
        </>
      }
    >
      <Row isSpread wraps>
        {template && <KindBadge kind={template.kind} />}
        {isEmpty && (
          <Badge
            isUpperCase
            tone="red"
            icon="warning-outline"
            label={t('schedules.nothingToCheck')}
          />
        )}
        {isActive && !isEmpty && (
          <AppText variant="caption">
            {t('schedules.nextRun', { date: formatDate(nextRunDate) })}
          </AppText>
        )}
        {!isActive && (
          <Badge
            isUpperCase
            icon="pause"
            label={t('schedules.statuses.paused')}
          />
        )}
      </Row>
      <AppText variant="title">{template?.name}</AppText>
      <InfoRow
        icon="repeat"
        text={joinParts(
          formatRecurrence(schedule),
          windowDays > 1 && t('schedules.window', { count: windowDays }),
        )}
      />
      <InfoRow
        icon={scope === 'area' ? 'location-outline' : 'hardware-chip-outline'}
        text={formatScope(schedule, { devices, areas })}
        numberOfLines={2}
      />
      <InfoRow
        icon="person-outline"
        text={assigneeId ? getMemberName(assigneeId) : t('checks.unassigned')}
      />
      {isEmpty && (
        <Note tone="red" text={t(`schedules.emptyScopes.${scope}`)} />
      )}
    </Card>
  );
}
