import { isMaintenanceDue } from '@estatecrew/domain/checks/rules.js';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/ui/Badge.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import Row from '../../../components/layout/Row.js';
import { useToday } from '../../../hooks/useToday.js';
import { formatDate } from '../../../utils/dates.js';
import { formatDueDate } from '../../../components/records/checks/checkText.js';

export default function NextMaintenance({ device }) {
  const { t } = useTranslation();
  const today = useToday();
  const { nextMaintDate } = device;
  return (
    nextMaintDate && (
      <Row isSpread wraps>
        <InfoRow
          icon="build-outline"
          text={t('devices.nextMaintenance', {
            date: formatDate(nextMaintDate),
          })}
        />
        {isMaintenanceDue(device, today) && (
          <Badge
            label={formatDueDate(nextMaintDate, today)}
            tone={nextMaintDate < today ? 'red' : 'amber'}
          />
        )}
      </Row>
    )
  );
}
