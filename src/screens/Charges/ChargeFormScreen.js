import {
  createCharge,
  editCharge,
} from '@estatecrew/domain/charges/charges.js';
import {
  CHARGE_BASES,
  INTERVAL_MONTH_COUNTS,
  PAYER_ROLES,
} from '@estatecrew/domain/charges/rules.js';
import { toMonth } from '@estatecrew/domain/core/months.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../components/forms/ChipField.js';
import FieldRow from '../../components/forms/FieldRow.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import SelectField from '../../components/forms/SelectField.js';
import TextField from '../../components/forms/TextField.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import UnitField from '../../components/records/units/UnitField.js';
import { useBuildingOptions } from '../../components/records/units/useBuildingOptions.js';
import Card from '../../components/ui/Card.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useToday } from '../../hooks/useToday.js';
import { useProject } from '../../store/context.js';
import RateFields from './components/RateFields.js';
import {
  LATE_FEE_NUMBERS,
  toChargePayload,
  toChargeValues,
} from './utils/chargeForm.js';

const SCOPES = ['all', 'chosen'];

function ChargeForm({ id, localId }) {
  const { t } = useTranslation();
  const project = useProject();
  const period = toMonth(useToday());
  const buildingOptions = useBuildingOptions();
  const lateFeeName = t('charges.fields.lateFee');
  const form = useRecordForm({
    createCommand: createCharge,
    editCommand: editCharge,
    id,
    localId,
    toValues: fields =>
      toChargeValues(fields, project, { period, lateFeeName }),
    toPayload: values => toChargePayload(values, project),
  });
  const { basis, scope, hasLateFee } = form.values;
  const bindField = (name, labelName = name) => ({
    form,
    name,
    label: t(`charges.fields.${labelName}`),
  });
  const listOptions = (values, getLabel) =>
    values.map(value => ({ value, label: getLabel(value) }));
  return (
    <RecordFormScreen
      form={form}
      title={
        form.record ? t('commands.editCharge') : t('commands.createCharge')
      }
    >
      <Card>
        <TextField {...bindField('name')} hint={t('charges.hints.name')} />
        <ChipField
          {...bindField('basis')}
          options={listOptions(CHARGE_BASES, value =>
            t(`charges.bases.${value}`),
          )}
        />
        {basis === 'meter' && (
          <TextField
            {...bindField('measureUnit')}
            hint={t('charges.hints.measureUnit')}
            autoCapitalize="none"
          />
        )}
        <ChipField
          {...bindField('intervalMonths')}
          options={listOptions(INTERVAL_MONTH_COUNTS, value =>
            t(`charges.intervals.${value}`),
          )}
        />
      </Card>
      <RateFields form={form} period={period} />
      <Card>
        <TextField
          {...bindField('dueDay')}
          hint={t('charges.hints.dueDay')}
          inputMode="numeric"
        />
        <ChipField
          {...bindField('payerRole')}
          hint={t('charges.hints.payerRole')}
          options={listOptions(PAYER_ROLES, value =>
            t(`unitResidents.roles.${value}`),
          )}
        />
        <ChipField
          {...bindField('scope')}
          options={listOptions(SCOPES, value => t(`charges.scopes.${value}`))}
        />
        {scope === 'chosen' && (
          <>
            <SelectField
              {...bindField('buildings')}
              options={buildingOptions}
            />
            <UnitField {...bindField('units.ids', 'unitIds')} />
          </>
        )}
      </Card>
      <Card>
        <ChipField
          {...bindField('hasLateFee', 'lateFee')}
          hint={t('charges.hints.lateFee')}
          options={listOptions([false, true], value => t(`booleans.${value}`))}
        />
        {hasLateFee && (
          <>
            <FieldRow>
              {LATE_FEE_NUMBERS.map(name => (
                <TextField
                  key={name}
                  {...bindField(`lateFee.${name}`, name)}
                  inputMode="decimal"
                />
              ))}
            </FieldRow>
            <TextField {...bindField('lateFee.name', 'lateFeeName')} />
          </>
        )}
      </Card>
    </RecordFormScreen>
  );
}

export default function ChargeFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="charges"
      id={params.id}
      title={t('screens.ChargeForm')}
    >
      {() => <ChargeForm id={params.id} localId={params.localId} />}
    </RecordLoader>
  );
}
