import { voidBill } from '@estatecrew/domain/billing/corrections.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { useTranslation } from 'react-i18next';
import ReasonFormSheet from '../../../components/sheets/ReasonFormSheet.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useProject } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { formatAmount } from '../../../utils/money.js';

/** Voids `bills` with one reason. */
export default function VoidBillsSheet({ bills, onDone, onClose }) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  const amount = formatAmount(sumCents(bills), useProject());
  const form = useForm({
    async onSubmit(payload) {
      await dispatchEach(voidBill, bills, payload);
      showToast(t('desk.bills.voided', { count: bills.length }));
      onDone();
      onClose();
    },
  });
  return (
    <ReasonFormSheet
      title={t('desk.bills.voidTitle', { count: bills.length })}
      message={t('desk.bills.voidMessage', { amount })}
      submitLabel={t('desk.bills.void')}
      form={form}
      onClose={onClose}
    />
  );
}
