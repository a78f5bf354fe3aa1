import { listOrderActions } from '@estatecrew/domain/orders/actions.js';
import { addOrderEvent } from '@estatecrew/domain/orders/commands.js';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/forms/useAction.js';
import { openScreen } from '../../../utils/navigate.js';
import {
  useMember,
  usePlatform,
  useRecord,
  useStoreApi,
} from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { callPhone } from '../../../utils/phoneCalls.js';
import { ACTION_APPEARANCE } from './appearance.js';
import { openOrderSheet } from './orderSheetStore.js';
import { printWorkSheet } from './workSheet.js';

/** The member's actions on `order`, each `{ name, label, icon, tone, onPress }`. */
export function useOrderActions(order) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const store = useStoreApi();
  const member = useMember();
  const assignee = useRecord('members', order.assigneeId);

  async function addEvent(name, payload = { kind: name }) {
    await store.getState().workspace.dispatch(addOrderEvent, {
      recordId: order.id,
      version: order.version,
      payload,
    });
    showToast(t(`orders.confirmations.${name}`));
  }

  const handlers = {
    accept: addEvent,
    start: addEvent,
    verify: addEvent,
    claim: name => addEvent(name, { kind: 'assign', assigneeId: member.id }),
    resume: addEvent,
    async 'nobody-home'(name) {
      await addEvent(name);
      openOrderSheet('reschedule', order);
    },
    repeat: () => openScreen('NewOrder', { repeatOfId: order.id }),
    callResident: () => callPhone(order.residentPhone),
    callAssignee: () => callPhone(assignee.phone),
    edit: () => openScreen('EditOrder', { id: order.id }),
    print: () => printWorkSheet(order, store.getState(), platform),
  };
  const runAction = useAction(name =>
    handlers[name] ? handlers[name](name) : openOrderSheet(name, order),
  );

  return listOrderActions(order, member, assignee).map(name => ({
    name,
    label: t(`orders.actions.${name}`),
    ...ACTION_APPEARANCE[name],
    onPress: () => runAction(name),
  }));
}
