import { createPredicate } from '@estatecrew/domain/core/query.js';
import { getElapsedMs } from '@estatecrew/domain/core/time.js';
import { buildOverdueReportFilter } from '@estatecrew/domain/inbox/rules.js';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/ui/Badge.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatDuration } from '../../../utils/dates.js';

const STATUS_TONES = { new: 'blue', accepted: 'green', joined: 'green' };

export default function ReportBadge({ report }) {
  const { t } = useTranslation();
  const now = useNow();
  const { status, createdAt } = report;
  return createPredicate(buildOverdueReportFilter(now))(report) ? (
    <Badge
      tone="red"
      label={t('inbox.waitingFor', {
        duration: formatDuration(getElapsedMs(createdAt, now)),
      })}
    />
  ) : (
    <Badge tone={STATUS_TONES[status]} label={t(`inbox.statuses.${status}`)} />
  );
}
