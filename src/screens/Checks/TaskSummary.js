import { memo } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import InfoRow from '../../components/InfoRow.js';
import Row from '../../components/Row.js';
import { openRecord } from '../../navigation/navigate.js';
import TaskStatusBadge from './TaskStatusBadge.js';
import { useTaskActions } from './useTaskActions.js';
import { useTaskText } from './useTaskText.js';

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
