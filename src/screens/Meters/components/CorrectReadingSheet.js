import {
  correctReading,
  discardReading,
} from '@estatecrew/domain/meters/readingCommands.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../hooks/useFormats.js';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import Button from '../../../components/ui/Button.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { formatNumberInput } from '../../../utils/money.js';
import { parseValueField } from '../utils/meterText.js';
import ValueField from './ValueField.js';

export default function CorrectReadingSheet({ reading, onClose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dispatchEach = useDispatchEach();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const names = reading.nextSerialNo ? ['value', 'nextValue'] : ['value'];
  const mapFields = getValue =>
    Object.fromEntries(names.map(name => [name, getValue(name)]));
  const form = useCommandForm(correctReading, {
    recordId: reading.id,
    draftKey: `correctReading:${reading.id}`,
    initialValues: mapFields(name => formatNumberInput(reading[name])),
    toPayload: values => mapFields(name => parseValueField(values, name)),
    onDone: () => onClose(),
  });
  return isDiscarding ? (
    <ConfirmSheet
      isDestructive
      title={t('commands.discardReading')}
      message={t('meters.discardMessage')}
      confirmLabel={t('commands.discardReading')}
      onConfirm={() => dispatchEach(discardReading, [reading])}
      onClose={onClose}
    />
  ) : (
    <FormSheet
      title={t('commands.correctReading')}
      subtitle={formats.formatDateTime(reading.at)}
      form={form}
      onClose={onClose}
    >
      <ValueField
        form={form}
        name="value"
        labelName={reading.nextSerialNo ? 'finalValue' : 'value'}
        hint={`${t('meters.fields.previousValue')}: ${formats.formatNumber(reading.previousValue)}`}
      />
      {reading.nextSerialNo && <ValueField form={form} name="nextValue" />}
      <Button
        variant="pill"
        icon="trash-outline"
        tone="red"
        label={t('commands.discardReading')}
        onPress={() => setIsDiscarding(true)}
      />
    </FormSheet>
  );
}
