import { applyException } from '@estatecrew/domain/payments/exceptions.js';
import {
  getBalanceCents,
  getUnresolvedCents,
} from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../../components/forms/ChipField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import Note from '../../../components/ui/Note.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { useProject } from '../../../store/context.js';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';
import { formatCharge } from '../../../components/records/fees/feeText.js';
import UnitField from '../../../components/records/units/UnitField.js';
import { useOpenBills } from '../hooks/useOpenBills.js';

export default function ApplyExceptionSheet({ exception, onClose }) {
  const { t } = useTranslation();
  const project = useProject();
  const oldestBill = useOpenBills(exception.unitId).find(
    ({ residentId }) => residentId === exception.residentId,
  );
  const form = useCommandForm(applyException, {
    recordId: exception.id,
    initialValues: { unitId: exception.unitId, billId: oldestBill?.id },
    onDone: () => onClose(),
  });
  const bills = useOpenBills(form.values.unitId);
  return (
    <FormSheet
      title={t('commands.applyException')}
      subtitle={formatAmount(getUnresolvedCents(exception), project)}
      form={form}
      onClose={onClose}
      submitLabel={t('fees.exceptions.apply')}
      canSubmit={bills.length > 0}
    >
      <UnitField form={form} onSelect={() => form.setValue('billId', null)} />
      {bills.length > 0 ? (
        <ChipField
          form={form}
          name="billId"
          label={t('screens.BillDetail')}
          hint={t('fees.exceptions.applyHint')}
          options={bills.map(bill => ({
            value: bill.id,
            label: joinParts(
              formatCharge(bill),
              bill.residentId !== exception.residentId && bill.debtorName,
              formatAmount(getBalanceCents(bill), project),
            ),
          }))}
        />
      ) : (
        form.values.unitId && <Note text={t('fees.exceptions.noOpenBill')} />
      )}
    </FormSheet>
  );
}
