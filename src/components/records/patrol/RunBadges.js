import {
  getRunStatus,
  hasMockedPositions,
  isRunIncomplete,
} from '@estatecrew/domain/patrol/rules.js';
import { useTranslation } from 'react-i18next';
import Badge from '../../ui/Badge.js';
import Row from '../../layout/Row.js';

const STATUS_BADGES = {
  scheduled: { icon: 'time-outline', tone: 'violet' },
  active: { icon: 'walk', tone: 'blue' },
  done: { icon: 'checkmark', tone: 'green' },
  incomplete: { icon: 'remove-circle-outline', tone: 'amber' },
  missed: { icon: 'close-circle-outline', tone: 'red' },
};

export default function RunBadges({ run, now }) {
  const { t } = useTranslation();
  const status = isRunIncomplete(run) ? 'incomplete' : getRunStatus(run, now);
  return (
    <Row wraps gap={6}>
      <Badge
        isUpperCase
        {...STATUS_BADGES[status]}
        label={t(`patrol.statuses.${status}`)}
      />
      {run.flagged && (
        <Badge tone="red" icon="flag" label={t('patrol.flagged')} />
      )}
      {hasMockedPositions(run) && (
        <Badge tone="amber" icon="warning-outline" label={t('patrol.mocked')} />
      )}
      {run.isExtra && <Badge label={t('patrol.extra')} />}
      {run.review && !run.flagged && (
        <Badge icon="eye-outline" label={t('patrol.review.done')} />
      )}
    </Row>
  );
}
