import { hasMockedPositions } from '@estatecrew/domain/patrol/rules.js';
import { useTranslation } from 'react-i18next';
import Badge from '../../ui/Badge.js';
import Row from '../../layout/Row.js';
import RunStatusBadge from './RunStatusBadge.js';

export default function RunBadges({ run, now }) {
  const { t } = useTranslation();
  return (
    <Row wraps gap={6}>
      <RunStatusBadge run={run} now={now} />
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
