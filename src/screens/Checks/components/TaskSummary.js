import { memo } from 'react';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import Row from '../../../components/layout/Row.js';
import { openRecord } from '../../../utils/navigate.js';
import TaskStatusBadge from '../../../components/records/checks/TaskStatusBadge.js';
import { useTaskActions } from '../../../components/records/checks/useTaskActions.js';
import { useTaskText } from '../../../components/records/checks/useTaskText.js';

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
      {children}
      {sheet}
    </Card>
  );
}

export default memo(TaskSummary);
