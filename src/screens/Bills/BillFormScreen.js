import {
  createBill,
  editBill,
  getBillKey,
} from '@estatecrew/domain/billing/bills.js';
import { definePeriodField } from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card.js';
import Note from '../../components/ui/Note.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useProject, useRecordMap } from '../../store/context.js';
import { formatAmountInput, parseAmountField } from '../../utils/money.js';
import AmountField from '../../components/forms/AmountField.js';
import ChargeFields from './components/ChargeFields.js';
import CollectorField from './components/CollectorField.js';
import { findUnitLabel } from '../../components/records/fees/feeText.js';
import PayerField from '../../components/records/fees/PayerField.js';
import { useUnitAccounts } from '../../components/records/fees/useUnitAccounts.js';
import UnitField from '../../components/records/units/UnitField.js';
import { useInitialCharge } from './hooks/useInitialCharge.js';

function BillForm({ billId, unitId, residentId, localId }) {
  const { t } = useTranslation();
  const project = useProject();
  const units = useRecordMap('units');
  const initialCharge = useInitialCharge();
  const form = useRecordForm({
    createCommand: createBill,
    editCommand: editBill,
    id: billId,
    localId,
    draftId: billId ?? residentId ?? unitId,
    toValues: fields =>
      fields.amountCents
        ? {
            ...fields,
            amountCents: formatAmountInput(fields.amountCents, project),
          }
        : {
            unitId,
            residentId: residentId ?? units.get(unitId)?.ownerId,
            ...initialCharge,
            collectorId: units.get(unitId)?.collectorId,
          },
    toPayload: values => ({
      ...values,
      amountCents: parseAmountField(values, 'amountCents', {
        currency: project.currency,
      }),
    }),
    savedMessage: t('fees.bills.saved'),
  });
  const { values, record: bill } = form;
  const accounts = useUnitAccounts(values.unitId);
  const command = bill ? editBill : createBill;
  const billKey = getBillKey({
    ...values,
    period: definePeriodField().cast(values.period),
  });
  const isRepeat = useRecords('bills', {
    filter: {
      unitId: values.unitId ?? null,
      status: { ne: 'void' },
      id: { ne: bill?.id },
    },
  }).some(other => getBillKey(other) === billKey);

  return (
    <RecordFormScreen
      title={t(`commands.${command.name}`)}
      subtitle={findUnitLabel({ units }, bill?.unitId)}
      form={form}
    >
      <Card>
        {!bill && (
          <UnitField
            form={form}
            onSelect={id => {
              form.setValue('collectorId', units.get(id).collectorId);
              form.setValue('residentId', units.get(id).ownerId);
            }}
          />
        )}
        {!bill && <PayerField form={form} accounts={accounts} />}
        <ChargeFields form={form} />
        {isRepeat && !form.isSubmitting && (
          <Note text={t('fees.bills.repeatWarning')} />
        )}
        <AmountField form={form} />
        <CollectorField form={form} />
      </Card>
    </RecordFormScreen>
  );
}

export default function BillFormScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader entity="bills" id={params?.id} title={t('screens.BillForm')}>
      {bill => (
        <BillForm
          billId={bill?.id}
          unitId={params?.unitId}
          residentId={params?.residentId}
          localId={params?.localId}
        />
      )}
    </RecordLoader>
  );
}
