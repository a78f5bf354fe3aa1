import { addOrderEvent } from '@estatecrew/domain/orders/commands.js';
import { useTranslation } from 'react-i18next';
import { closeOrderSheet } from '../../../components/records/orders/orderSheetStore.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { showToast } from '../../../store/toasts.js';
import { getEventDraftKey } from '../sheets/OrphanedDraftNote.js';

/** The form of a sheet that appends an event of `kind` to `order`. `toFields(values)` gives its payload. */
export function useOrderEventForm(
  order,
  kind,
  { initialValues, toFields = values => values },
) {
  const { t } = useTranslation();
  return useCommandForm(addOrderEvent, {
    recordId: order.id,
    draftKey: getEventDraftKey(order, kind),
    initialValues,
    toPayload: values => ({ ...toFields(values), kind }),
    onDone() {
      closeOrderSheet();
      showToast(t(`orders.confirmations.${kind}`));
    },
  });
}
