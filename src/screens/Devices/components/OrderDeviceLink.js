import InfoRow from '../../../components/ui/InfoRow.js';
import { openRecord } from '../../../utils/navigate.js';
import { useRecord } from '../../../store/context.js';
import { formatDevice } from '../../../components/records/checks/checkText.js';

export default function OrderDeviceLink({ order: { deviceId } }) {
  return (
    <InfoRow
      icon="hardware-chip-outline"
      text={formatDevice(useRecord('devices', deviceId))}
      onPress={() => openRecord('devices', deviceId)}
    />
  );
}
