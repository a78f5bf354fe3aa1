import { useTranslation } from 'react-i18next';
import SelectField from '../../forms/SelectField.js';
import { useRecordMap } from '../../../store/context.js';
import { useDeviceOptions } from './deviceOptions.js';

/** Picks the form's optional `deviceId`, whose location fills an empty `locationText`. */
export default function DeviceField({ form }) {
  const { t } = useTranslation();
  const devices = useRecordMap('devices');
  const options = useDeviceOptions([form.values.deviceId]);
  const fillLocation = deviceId =>
    deviceId &&
    !form.values.locationText &&
    form.setValue('locationText', devices.get(deviceId).locationText);
  return (
    options.length > 0 && (
      <SelectField
        form={form}
        name="deviceId"
        label={t('checks.fields.deviceId')}
        isOptional
        options={options}
        onSelect={fillLocation}
      />
    )
  );
}
