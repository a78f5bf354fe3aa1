import { getTaskStatus, isTaskOpen } from '@estatecrew/domain/checks/rules.js';
import { useTranslation } from 'react-i18next';
import Badge from '../../ui/Badge.js';
import { useToday } from '../../../hooks/useToday.js';
import { RESULT_APPEARANCE, STATUS_APPEARANCE } from './appearance.js';

export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge
      isUpperCase
      label={t(`checks.statuses.${status}`)}
      {...STATUS_APPEARANCE[status]}
    />
  );
}

export default function TaskStatusBadge({ task }) {
  const { t } = useTranslation();
  const status = getTaskStatus(task, useToday());
  if (task.obstacle && isTaskOpen(task)) {
    return (
      <Badge
        isUpperCase
        label={t(`checks.obstacles.${task.obstacle}`)}
        icon="alert-circle-outline"
        tone="amber"
      />
    );
  }
  return task.failCount > 0 ? (
    <Badge
      isUpperCase
      label={t('checks.failedCount', { failCount: task.failCount })}
      {...RESULT_APPEARANCE.fail}
    />
  ) : (
    <StatusBadge status={status} />
  );
}
