import { useTranslation } from 'react-i18next';
import ChipField from '../../../components/forms/ChipField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { joinParts } from '../../../utils/text.js';
import CostLines from '../components/CostLines.js';
import { useChargePayer } from '../hooks/useChargePayer.js';
import { useOrderEventForm } from '../hooks/useOrderEventForm.js';

export default function ChargeSheet({ order, ...sheetProps }) {
  const { t } = useTranslation();
  const { residents, payer } = useChargePayer(order);
  const form = useOrderEventForm(order, 'confirm-charge', {
    initialValues: { residentId: payer?.id },
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={t('orders.submitLabels.confirm-charge')}
    >
      <CostLines {...order} />
      <ChipField
        form={form}
        name="residentId"
        label={t('orders.costs.payer')}
        options={residents.map(({ id, name, role }) => ({
          value: id,
          label: joinParts(name, t(`unitResidents.roles.${role}`)),
        }))}
      />
    </FormSheet>
  );
}
