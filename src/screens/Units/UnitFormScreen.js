import { createUnit, editUnit } from '@estatecrew/domain/units/units.js';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import TextField from '../../components/forms/TextField.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { formatNumberInput, parseAmountField } from '../../utils/money.js';
import SimilarUnitNote from './components/SimilarUnitNote.js';

const parseFloorArea = values =>
  values.floorAreaM2.trim()
    ? parseAmountField(values, 'floorAreaM2', { decimalCount: 2 }) / 100
    : null;

function UnitForm({ unit, localId }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    createCommand: createUnit,
    editCommand: editUnit,
    id: unit?.id,
    localId,
    toValues: fields => ({
      ...fields,
      floorAreaM2: formatNumberInput(fields.floorAreaM2),
    }),
    toPayload: values => ({ ...values, floorAreaM2: parseFloorArea(values) }),
    savedMessage: t('fees.units.saved'),
  });
  const command = form.record ? editUnit : createUnit;
  const getFieldProps = name => ({
    form,
    name,
    label: t(`fees.fields.${name}`),
  });
  return (
    <RecordFormScreen title={t(`commands.${command.name}`)} form={form}>
      <Card>
        <TextField {...getFieldProps('building')} />
        <TextField {...getFieldProps('entrance')} isOptional />
        <TextField {...getFieldProps('room')} />
        <SimilarUnitNote form={form} />
        <TextField
          {...getFieldProps('floorAreaM2')}
          isOptional
          inputMode="decimal"
          hint={t('fees.units.floorAreaHint')}
        />
      </Card>
      <Card>
        <TextField
          {...getFieldProps('ownerName')}
          isOptional
          autoCapitalize="words"
        />
        <TextField
          {...getFieldProps('ownerPhone')}
          isOptional
          inputMode="tel"
        />
      </Card>
    </RecordFormScreen>
  );
}

export default function UnitFormScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader entity="units" id={params?.id} title={t('screens.UnitForm')}>
      {unit => <UnitForm unit={unit} localId={params?.localId} />}
    </RecordLoader>
  );
}
