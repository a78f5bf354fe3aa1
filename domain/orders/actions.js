import { canAddEvent, canClaimOrder, canEditOrder } from './rules.js';

/** The actions that move an order to its next status. */
export const STEP_ACTIONS = [
  'accept',
  'start',
  'complete',
  'verify',
  'assign',
  'claim',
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
    callResident: order.residentPhone,
    note: canAdd('note'),
    supervise: canAdd('supervise'),
    reassign: canAdd('assign') && order.assigneeId,
    callAssignee: assignee?.phone && assignee.id !== member.id,
    edit: canEditOrder(order, member),
    print: true,
    cancel: canAdd('cancel'),
  };
  return Object.keys(isAllowed).filter(name => isAllowed[name]);
}
