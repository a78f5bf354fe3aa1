import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../../../components/ui/Badge.js';
import Row from '../../../components/layout/Row.js';

const STATUS_APPEARANCE = {
  normal: { icon: 'checkmark', tone: 'grey' },
  faulty: { icon: 'warning-outline', tone: 'red' },
  retired: { icon: 'archive-outline', tone: 'grey' },
};

export default function DeviceBadges({
  device: { category, status, failedMaintTaskId },
}) {
  const { t } = useTranslation();
  return (
    <Row gap={6} wraps style={styles.badges}>
      {category && (
        <Badge label={category} icon="hardware-chip-outline" tone="cyan" />
      )}
      <Badge
        isUpperCase
        label={t(`devices.statuses.${status}`)}
        {...STATUS_APPEARANCE[status]}
      />
      {failedMaintTaskId && status !== 'retired' && (
        <Badge
          label={t('devices.failedMaintenance')}
          icon="build-outline"
          tone="red"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1 } });
