import {
  canAddEvent,
  canClaimOrder,
  canEditOrder,
  canMergeOrder,
  isOrderOpen,
} from './rules.js';

/** The actions that move an order to its next status. */
export const STEP_ACTIONS = [
  'accept',
  'start',
  'complete',
  'verify',
  'assign',
  'claim',
  'confirm-charge',
];

/** Names what `member` may do with `order`, the most likely action first. */
export function listOrderActions(order, member, assignee) {
  const canAdd = kind => canAddEvent(order, member, { kind });
  const isAllowed = {
    accept: canAdd('accept'),
    start: canAdd('start'),
    complete: canAdd('complete'),
    verify: canAdd('verify'),
    reject: canAdd('reject'),
    assign: canAdd('assign') && !order.assigneeId,
    claim: canClaimOrder(order, member),
    'confirm-charge': canAdd('confirm-charge'),
    rate: canAdd('rate') && order.callBackStatus,
    callResident: order.residentPhone,
    note: canAdd('note'),
    schedule: canAdd('schedule') && !order.visitFrom,
    reschedule: canAdd('schedule') && order.visitFrom,
    'nobody-home': canAdd('nobody-home') && order.visitFrom,
    hold: canAdd('hold'),
    resume: canAdd('resume') && order.holdUntil,
    supervise: canAdd('supervise'),
    reassign: canAdd('assign') && order.assigneeId,
    callAssignee: assignee?.phone && assignee.id !== member.id,
    'add-caller': isOrderOpen(order) && canAdd('add-caller'),
    merge: canMergeOrder(order, member),
    repeat: !isOrderOpen(order) && !order.mergedIntoId,
    edit: canEditOrder(order, member),
    print: true,
    'waive-charge': canAdd('waive-charge'),
    cancel: canAdd('cancel'),
  };
  return Object.keys(isAllowed).filter(name => isAllowed[name]);
}
