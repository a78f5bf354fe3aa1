import { useTranslation } from 'react-i18next';
import SelectField from '../../forms/SelectField.js';
import { useRecordMap } from '../../../store/context.js';
import { useDeviceOptions } from './deviceOptions.js';

/** Picks the form's `deviceId`, which fills an empty `areaId` and `locationText`. */
export default function DeviceField({ form, isOptional = true }) {
  const { t } = useTranslation();
  const devices = useRecordMap('devices');
  const options = useDeviceOptions([form.values.deviceId]);

  function fillLocation(deviceId) {
    for (const name of ['areaId', 'locationText']) {
      if (deviceId && !form.values[name]) {
        form.setValue(name, devices.get(deviceId)[name]);
      }
    }
  }

  return (
    (options.length > 0 || !isOptional) && (
      <SelectField
        form={form}
        name="deviceId"
        label={t('checks.fields.deviceId')}
        isOptional={isOptional}
        options={options}
        onSelect={fillLocation}
      />
    )
  );
}
