import {
  getRunStatus,
  isRunIncomplete,
} from '@estatecrew/domain/patrol/rules.js';
import { useTranslation } from 'react-i18next';
import Badge from '../../ui/Badge.js';

const STATUS_BADGES = {
  scheduled: { icon: 'time-outline', tone: 'violet' },
  active: { icon: 'walk', tone: 'blue' },
  done: { icon: 'checkmark', tone: 'green' },
  incomplete: { icon: 'remove-circle-outline', tone: 'amber' },
  missed: { icon: 'close-circle-outline', tone: 'red' },
};

export const getDisplayStatus = (run, now) =>
  isRunIncomplete(run) ? 'incomplete' : getRunStatus(run, now);

export default function RunStatusBadge({ run, now }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(run, now);
  return (
    <Badge
      isUpperCase
      {...STATUS_BADGES[status]}
      label={t(`patrol.statuses.${status}`)}
    />
  );
}
