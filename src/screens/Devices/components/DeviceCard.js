import { memo } from 'react';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import Row from '../../../components/layout/Row.js';
import { openRecord } from '../../../utils/navigate.js';
import DeviceBadges from './DeviceBadges.js';
import NextMaintenance from './NextMaintenance.js';

function DeviceCard({ device }) {
  return (
    <Card
      role="group"
      aria-label={device.name}
      onPress={() => openRecord('devices', device.id)}
    >
      <Row isSpread wraps>
        <DeviceBadges device={device} />
        <AppText variant="caption">{device.code}</AppText>
      </Row>
      <AppText variant="title">{device.name}</AppText>
      <InfoRow
        icon="location-outline"
        text={device.locationText}
        numberOfLines={2}
      />
      <NextMaintenance device={device} />
    </Card>
  );
}

export default memo(DeviceCard);
