import InfoRow from '../../components/InfoRow.js';
import { openRecord } from '../../navigation/navigate.js';
import { useRecord } from '../../store/context.js';
import { formatDevice } from '../Checks/checkText.js';

export default function OrderDeviceLink({ order: { deviceId } }) {
  return (
    <InfoRow
      icon="hardware-chip-outline"
      text={formatDevice(useRecord('devices', deviceId))}
      onPress={() => openRecord('devices', deviceId)}
    />
  );
}
