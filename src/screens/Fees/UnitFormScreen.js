import { createUnit, editUnit } from '@estatecrew/domain/fees/units.js';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.js';
import RecordFormScreen from '../../components/RecordFormScreen.js';
import TextField from '../../components/TextField.js';
import { useForm } from '../../hooks/useForm.js';
import { goBack } from '../../navigation/navigate.js';
import { useWorkspace } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import { formatNumberInput, parseAmountField } from '../../utils/money.js';
import RecordLoader from './RecordLoader.js';

const parseFloorArea = values =>
  values.floorAreaM2.trim()
    ? parseAmountField(values, 'floorAreaM2', { decimalCount: 2 }) / 100
    : null;

function UnitForm({ unit }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const command = unit ? editUnit : createUnit;
  const form = useForm({
    draftKey: `unit:${unit?.id ?? 'new'}`,
    initialValues: {
      ...unit,
      floorAreaM2: formatNumberInput(unit?.floorAreaM2),
    },
    toPayload: values => ({ ...values, floorAreaM2: parseFloorArea(values) }),
    async onSubmit(payload, { version }) {
      await workspace.dispatch(command, {
        recordId: unit?.id,
        payload,
        version,
      });
      showToast(t('fees.units.saved'));
      goBack();
    },
  });
  const getFieldProps = name => ({
    form,
    name,
    label: t(`fees.fields.${name}`),
  });
  return (
    <RecordFormScreen title={t(`fees.commands.${command.name}`)} form={form}>
      <Card>
        <TextField {...getFieldProps('building')} />
        <TextField {...getFieldProps('entrance')} isOptional />
        <TextField {...getFieldProps('room')} />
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
      {unit => <UnitForm unit={unit} />}
    </RecordLoader>
  );
}
