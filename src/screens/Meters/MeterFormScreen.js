import {
  createMeter,
  editMeter,
} from '@estatecrew/domain/meters/meterCommands.js';
import { useTranslation } from 'react-i18next';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import SelectField from '../../components/forms/SelectField.js';
import TextField from '../../components/forms/TextField.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import UnitField from '../../components/records/units/UnitField.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import Note from '../../components/ui/Note.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useRecordMap } from '../../store/context.js';
import { formatNumberInput } from '../../utils/money.js';
import { openScreen } from '../../utils/navigate.js';
import ValueField from './components/ValueField.js';
import { getMeterTitle, parseValueField } from './utils/meterText.js';

function MeterForm({ id, localId }) {
  const { t } = useTranslation();
  const units = useRecordMap('units');
  const charges = useRecords('charges', {
    filter: { basis: 'meter', archivedAt: null },
    sort: ['name', 'id'],
  });
  const form = useRecordForm({
    createCommand: createMeter,
    editCommand: editMeter,
    id,
    localId,
    toValues: ({
      unitId,
      chargeId = charges[0]?.id,
      serialNo = '',
      initialValue,
    }) => ({
      unitId,
      chargeId,
      serialNo,
      initialValue: formatNumberInput(initialValue),
    }),
    toPayload: ({ seenRecord, ...values }) => ({
      ...values,
      initialValue: parseValueField(values, 'initialValue'),
    }),
  });
  const isNew = !form.record;
  return (
    <RecordFormScreen
      form={form}
      title={isNew ? t('commands.createMeter') : t('commands.editMeter')}
      subtitle={getMeterTitle({ units }, form.record)}
    >
      {isNew && charges.length === 0 && (
        <Note text={t('meters.emptyHint')}>
          <Button
            variant="link"
            label={t('commands.createCharge')}
            onPress={() => openScreen('ChargeForm')}
          />
        </Note>
      )}
      <Card>
        {isNew && <UnitField form={form} />}
        {isNew && (
          <SelectField
            form={form}
            name="chargeId"
            label={t('meters.fields.charge')}
            options={charges.map(charge => ({
              value: charge.id,
              label: charge.name,
            }))}
          />
        )}
        <TextField
          form={form}
          name="serialNo"
          label={t('meters.fields.serialNo')}
          hint={!isNew && t('meters.serialHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ValueField
          form={form}
          name="initialValue"
          hint={t('meters.initialValueHint')}
        />
      </Card>
    </RecordFormScreen>
  );
}

export default function MeterFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader entity="meters" id={params.id} title={t('screens.MeterForm')}>
      {() => <MeterForm id={params.id} localId={params.localId} />}
    </RecordLoader>
  );
}
