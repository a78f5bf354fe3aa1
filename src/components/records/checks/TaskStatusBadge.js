import { getTaskStatus } from '@estatecrew/domain/checks/rules.js';
import { useTranslation } from 'react-i18next';
import Badge from '../../ui/Badge.js';
import { useToday } from '../../../hooks/useToday.js';
import { RESULT_APPEARANCE, STATUS_APPEARANCE } from './appearance.js';

export default function TaskStatusBadge({ task }) {
  const { t } = useTranslation();
  const status = getTaskStatus(task, useToday());
  return task.failCount > 0 ? (
    <Badge
      isUpperCase
      label={t('checks.failedCount', { failCount: task.failCount })}
      {...RESULT_APPEARANCE.fail}
    />
  ) : (
    <Badge
      isUpperCase
      label={t(`checks.statuses.${status}`)}
      {...STATUS_APPEARANCE[status]}
    />
  );
}
