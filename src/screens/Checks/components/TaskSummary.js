import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import Row from '../../../components/layout/Row.js';
import PhotoGrid from '../../../components/photos/PhotoGrid.js';
import Note from '../../../components/ui/Note.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';
import { openRecord } from '../../../utils/navigate.js';
import TaskStatusBadge from '../../../components/records/checks/TaskStatusBadge.js';
import { useTaskActions } from '../../../components/records/checks/useTaskActions.js';
import { useTaskText } from '../../../components/records/checks/useTaskText.js';

function AttemptNote({ attempt: { obstacle, note, photoKeys, actorId, at } }) {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  const heading = joinParts(
    t(`checks.obstacles.${obstacle}`),
    getMemberName(actorId),
    formatDateTime(at, useProject().timeZone),
  );
  return (
    <Note text={note ? `${heading}\n${note}` : heading}>
      <PhotoGrid photoKeys={photoKeys} />
    </Note>
  );
}

function TaskSummary({ task, children }) {
  const text = useTaskText(task);
  const { buttons, sheet } = useTaskActions(task);
  return (
    <Card
      actions={
        buttons.length > 0 &&
        buttons.map(button => (
          <Button key={button.label} grow variant="pill" {...button} />
        ))
      }
    >
      <Row isSpread wraps>
        <TaskStatusBadge task={task} />
        <AppText variant="detail">{text.time}</AppText>
      </Row>
      <InfoRow
        icon="hardware-chip-outline"
        text={text.device}
        onPress={() => openRecord('devices', task.deviceId)}
      />
      <InfoRow icon="location-outline" text={text.location} />
      <InfoRow icon="person-outline" text={text.person} />
      {task.attempts.map(attempt => (
        <AttemptNote key={attempt.id} attempt={attempt} />
      ))}
      {children}
      {sheet}
    </Card>
  );
}

export default memo(TaskSummary);
