import {
  canCompleteTask,
  getTaskStatus,
  isTaskOpen,
} from '@estatecrew/domain/checks/rules.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import InfoRow from '../../ui/InfoRow.js';
import Row from '../../layout/Row.js';
import { COLORS } from '../../../constants/theme.js';
import { useToday } from '../../../hooks/useToday.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import { formatPassRate } from './checkText.js';
import KindBadge from './KindBadge.js';
import TaskStatusBadge from './TaskStatusBadge.js';
import { useTaskActions } from './useTaskActions.js';
import { useTaskText } from './useTaskText.js';
import { useMember } from '../../../store/context.js';

function TaskCard({ item: task }) {
  const { t } = useTranslation();
  const member = useMember();
  const text = useTaskText(task);
  const { buttons, sheet } = useTaskActions(task);
  const isOverdue = getTaskStatus(task, useToday()) === 'overdue';
  const openTask = () => openRecord('checkTasks', task.id);
  return (
    <>
      <Card
        role="group"
        aria-label={joinParts(task.name, text.device ?? text.location)}
        onPress={openTask}
        actions={
          isTaskOpen(task) &&
          canCompleteTask(task, member) && (
            <>
              <Button
                grow
                variant="pill"
                icon="play-outline"
                tone="green"
                label={t('checks.start')}
                onPress={openTask}
              />
              {buttons[0] && <Button grow variant="pill" {...buttons[0]} />}
            </>
          )
        }
      >
        <Row isSpread wraps>
          <KindBadge kind={task.kind} />
          <AppText variant="caption">
            {task.status === 'done'
              ? t('checks.passRateValue', { rate: formatPassRate(task) })
              : t('templates.itemCount', { count: task.items.length })}
          </AppText>
        </Row>
        <AppText variant="title">{task.name}</AppText>
        <InfoRow icon="hardware-chip-outline" text={text.device} />
        <InfoRow
          icon="location-outline"
          text={text.location}
          numberOfLines={2}
        />
        <InfoRow icon="person-outline" text={text.person} numberOfLines={1} />
        <Row isSpread wraps>
          <TaskStatusBadge task={task} />
          <AppText variant="detail" color={isOverdue && COLORS.danger}>
            {text.time}
          </AppText>
        </Row>
      </Card>
      {sheet}
    </>
  );
}

export default memo(TaskCard);
