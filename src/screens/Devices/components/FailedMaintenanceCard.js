import { reviewMaintenance } from '@estatecrew/domain/checks/maintenance.js';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useWorkspace } from '../../../store/context.js';
import { openRecord } from '../../../utils/navigate.js';
import { openFaultReport } from '../utils/openFaultReport.js';
import DeviceBadges from './DeviceBadges.js';

export default function FailedMaintenanceCard({ item: device }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const markReviewed = useAction(() =>
    workspace.dispatch(reviewMaintenance, { recordId: device.id }),
  );
  return (
    <Card
      role="group"
      aria-label={device.name}
      onPress={() => openRecord('checkTasks', device.failedMaintTaskId)}
      actions={
        <>
          <Button
            grow
            variant="pill"
            tone="red"
            icon="warning-outline"
            label={t('devices.reportFault')}
            onPress={() => openFaultReport(device)}
          />
          <Button
            grow
            variant="pill"
            tone="green"
            icon="checkmark"
            label={t('devices.markReviewed')}
            onPress={markReviewed}
          />
        </>
      }
    >
      <Row isSpread wraps>
        <DeviceBadges device={device} />
        <AppText variant="caption">{device.code}</AppText>
      </Row>
      <AppText variant="title">{device.name}</AppText>
      <InfoRow icon="location-outline" text={device.locationText} />
    </Card>
  );
}
