import { createUnit, editUnit } from '@estatecrew/domain/units/units.js';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import SelectField from '../../components/forms/SelectField.js';
import TextField from '../../components/forms/TextField.js';
import { useAreaOptions } from '../../hooks/forms/useAreaOptions.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { formatNumberInput, parseAmountField } from '../../utils/money.js';
import ContactFields from './components/ContactFields.js';
import OwnerEditQuestion, {
  assertOwnerEditChosen,
} from './components/OwnerEditQuestion.js';
import SimilarUnitNote from './components/SimilarUnitNote.js';

const OWNER_FIELDS = {
  name: 'ownerName',
  phone: 'ownerPhone',
  email: 'ownerEmail',
};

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
    toPayload(values) {
      assertOwnerEditChosen(values, 'ownerName');
      return { ...values, floorAreaM2: parseFloorArea(values) };
    },
    savedMessage: t('fees.units.saved'),
  });
  const areaOptions = useAreaOptions(form.values.areaId);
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
        {areaOptions.length > 0 && (
          <SelectField
            form={form}
            name="areaId"
            label={t('fees.fields.area')}
            options={areaOptions}
            isOptional
          />
        )}
        <TextField {...getFieldProps('note')} isOptional multiline />
      </Card>
      <Card>
        <TextField
          {...getFieldProps('ownerName')}
          isOptional
          autoCapitalize="words"
        />
        <OwnerEditQuestion
          form={form}
          unit={form.record}
          fields={OWNER_FIELDS}
        />
        <ContactFields
          form={form}
          phoneField="ownerPhone"
          emailField="ownerEmail"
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
