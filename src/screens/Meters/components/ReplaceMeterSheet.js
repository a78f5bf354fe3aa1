import { replaceMeter } from '@estatecrew/domain/meters/readingCommands.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import PhotoField from '../../../components/photos/PhotoField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { formatNumberInput } from '../../../utils/money.js';
import { parseValueField } from '../utils/meterText.js';
import ValueField from './ValueField.js';

export default function ReplaceMeterSheet({ meter, onClose }) {
  const { t } = useTranslation();
  const [seenSerialNo] = useState(meter.serialNo);
  const form = useCommandForm(replaceMeter, {
    recordId: meter.id,
    draftKey: `replaceMeter:${meter.id}`,
    initialValues: { initialValue: '0', photoKeys: [] },
    toPayload: values => ({
      finalValue: parseValueField(values, 'finalValue'),
      serialNo: values.serialNo,
      initialValue: parseValueField(values, 'initialValue'),
      photoKey: values.photoKeys[0],
      seenSerialNo,
    }),
    onDone: () => onClose(),
  });
  return (
    <FormSheet
      title={t('commands.replaceMeter')}
      subtitle={t('meters.named', { serialNo: seenSerialNo })}
      form={form}
      onClose={onClose}
    >
      <ValueField
        form={form}
        name="finalValue"
        hint={`${t('meters.fields.lastValue')}: ${formatNumberInput(meter.lastValue)}`}
      />
      <TextField
        form={form}
        name="serialNo"
        label={t('meters.fields.nextSerialNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ValueField form={form} name="initialValue" labelName="nextValue" />
      <PhotoField form={form} maxCount={1} isOptional />
    </FormSheet>
  );
}
