import {
  createContractor,
  editContractor,
} from '@estatecrew/domain/contractors/contractors.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import SelectField from '../../components/forms/SelectField.js';
import TextField from '../../components/forms/TextField.js';
import { useDeviceOptions } from '../../components/records/checks/deviceOptions.js';
import Card from '../../components/ui/Card.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useContractorDevices } from './hooks/useContractorDevices.js';

export default function ContractorFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  // Fixed when the form opens, so that an unchanged list is left out of the edit.
  const [seenDeviceIds] = useState(
    useContractorDevices(params.id).map(({ id }) => id),
  );
  const form = useRecordForm({
    createCommand: createContractor,
    editCommand: editContractor,
    id: params.id,
    localId: params.localId,
    toValues: ({
      name = '',
      trade = null,
      phone = null,
      email = null,
      deviceIds = seenDeviceIds,
    }) => ({ name, trade, phone, email, deviceIds }),
    toPayload: values => values,
  });
  const bindField = name => ({
    form,
    name,
    label: t(`contractors.fields.${name}`),
  });
  const deviceOptions = useDeviceOptions(form.values.deviceIds);
  return (
    <RecordFormScreen
      form={form}
      title={form.record ? t('contractors.edit') : t('contractors.new')}
    >
      <Card>
        <TextField {...bindField('name')} />
        <TextField
          {...bindField('trade')}
          isOptional
          hint={t('contractors.tradeHint')}
        />
        <TextField {...bindField('phone')} isOptional inputMode="tel" />
        <TextField
          {...bindField('email')}
          isOptional
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {deviceOptions.length > 0 && (
          <SelectField
            {...bindField('deviceIds')}
            isOptional
            hint={t('contractors.devicesHint')}
            options={deviceOptions}
          />
        )}
      </Card>
    </RecordFormScreen>
  );
}
