import { joinReport } from '@estatecrew/domain/inbox/residentReports.js';
import { getReportTitle } from '@estatecrew/domain/inbox/rules.js';
import { useTranslation } from 'react-i18next';
import SelectField from '../../../components/forms/SelectField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { showToast } from '../../../store/toasts.js';
import { formatOrderNumber } from '../../../utils/orderNumber.js';
import { joinParts } from '../../../utils/text.js';
import { useOpenOrders } from '../hooks/useOpenOrders.js';

export default function JoinSheet({ report, onClose }) {
  const { t } = useTranslation();
  const { openOrders, relatedOrders } = useOpenOrders(report);
  const form = useCommandForm(joinReport, {
    recordId: report.id,
    initialValues: {
      orderId: relatedOrders.length === 1 ? relatedOrders[0].id : null,
    },
    onDone() {
      onClose();
      showToast(t('commands.joinReport'));
    },
  });
  return (
    <FormSheet
      title={t('inbox.join')}
      subtitle={getReportTitle(report)}
      submitLabel={t('orders.addThisCaller')}
      form={form}
      onClose={onClose}
    >
      <SelectField
        form={form}
        name="orderId"
        label={t('inbox.fields.orderId')}
        hint={t('inbox.joinHint')}
        options={Array.from(
          new Set([...relatedOrders, ...openOrders]),
          order => ({
            value: order.id,
            label: order.title,
            hint: joinParts(formatOrderNumber(order), order.locationText),
          }),
        )}
      />
    </FormSheet>
  );
}
