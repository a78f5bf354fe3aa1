import { getReportTitle } from '@estatecrew/domain/inbox/rules.js';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import RecentTime from '../../../components/ui/RecentTime.js';
import { useAppStore } from '../../../store/context.js';
import { openRecord } from '../../../utils/navigate.js';
import {
  formatLocation,
  formatReporter,
  openNewOrder,
} from '../utils/reportText.js';
import ReportBadge from './ReportBadge.js';

export default function ReportCard({ report }) {
  const { t } = useTranslation();
  const location = useAppStore(({ records }) =>
    formatLocation(report, records),
  );
  const photoCount = report.photoKeys.length;
  return (
    <Card
      role="group"
      aria-label={getReportTitle(report)}
      onPress={() => openRecord('residentReports', report.id)}
      actions={
        report.status === 'new' && (
          <Button
            grow
            variant="pill"
            tone="blue"
            icon="clipboard-outline"
            label={t('inbox.accept')}
            onPress={() => openNewOrder(report)}
          />
        )
      }
    >
      <Row isSpread wraps>
        <ReportBadge report={report} />
        <RecentTime instant={report.createdAt} />
      </Row>
      <AppText variant="title" numberOfLines={3}>
        {report.description}
      </AppText>
      <InfoRow icon="location-outline" text={location} />
      <InfoRow icon="person-outline" text={formatReporter(report)} />
      <InfoRow
        icon="image-outline"
        text={
          photoCount > 0 &&
          t('orders.workSheet.photoCount', { count: photoCount })
        }
      />
    </Card>
  );
}
