import { addOrderEvent } from '@estatecrew/domain/orders/commands.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { navigationRef } from '../../../utils/navigate.js';
import { useRecord, useWorkspace } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import AddCallerSheet from './AddCallerSheet.js';
import AssignSheet from './AssignSheet.js';
import CallBackSheet from './CallBackSheet.js';
import ChargeSheet from './ChargeSheet.js';
import HoldSheet from './HoldSheet.js';
import MergeSheet from './MergeSheet.js';
import OrderEventSheet from './OrderEventSheet.js';
import OrderMenuSheet from './OrderMenuSheet.js';
import VisitSheet from './VisitSheet.js';
import {
  closeOrderSheet,
  useOrderSheetStore,
} from '../../../components/records/orders/orderSheetStore.js';

// By action name: the sheets that queue their command themselves.
const SHEETS = {
  schedule: VisitSheet,
  reschedule: VisitSheet,
  hold: HoldSheet,
  'add-caller': AddCallerSheet,
  merge: MergeSheet,
  rate: CallBackSheet,
  'confirm-charge': ChargeSheet,
};

/** Renders the sheet that `openOrderSheet` names, until it closes or the screen changes. */
export default function OrderSheetHost() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const getMemberName = useMemberName();
  const { name, seenOrder } = useOrderSheetStore(state => state.sheet) ?? {};
  const order = useRecord('orders', seenOrder?.id) ?? seenOrder;
  useEffect(() => closeOrderSheet, [workspace]);
  useEffect(() => navigationRef.addListener('state', closeOrderSheet), []);

  async function submitEvent(payload, reapplyOptions) {
    await workspace.dispatch(addOrderEvent, {
      recordId: order.id,
      seenFields: seenOrder,
      payload,
      ...reapplyOptions,
    });
    closeOrderSheet();
    showToast(
      t(`orders.confirmations.${payload.kind}`, {
        name: getMemberName(payload.assigneeId),
      }),
    );
  }

  if (!order) {
    return null;
  }
  if (name === 'menu') {
    return <OrderMenuSheet order={order} onClose={closeOrderSheet} />;
  }
  const sheetProps = {
    order,
    title: t(`orders.actions.${name}`),
    subtitle: order.title,
    onClose: closeOrderSheet,
  };
  const Sheet = SHEETS[name];
  if (Sheet) {
    return <Sheet {...sheetProps} />;
  }
  return name === 'assign' || name === 'reassign' ? (
    <AssignSheet {...sheetProps} onSubmit={submitEvent} />
  ) : (
    <OrderEventSheet {...sheetProps} kind={name} onSubmit={submitEvent} />
  );
}
