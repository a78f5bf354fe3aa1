import { useTranslation } from 'react-i18next';
import FormSheet from '../../../components/sheets/FormSheet.js';
import CostLines from '../components/CostLines.js';
import { useOrderEventForm } from '../hooks/useOrderEventForm.js';

export default function ChargeSheet({ order, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useOrderEventForm(order, 'confirm-charge', {
    initialValues: {},
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={t('orders.submitLabels.confirm-charge')}
    >
      <CostLines {...order} />
    </FormSheet>
  );
}
