// How the app's queue resolves a failed command on an order. See core/command.js.

const NOTE_PART_PATTERN = /[^]{1,1000}/gu;
// A note is read by members who may not read the resident's details.
const RESIDENT_FIELDS = ['residentName', 'residentPhone'];
const CALLER_KINDS = ['add-caller', 'rate'];
const MASKED_TEXT = '•••';

// By event kind: the statuses that imply that its transition has been applied.
const LATER_STATUSES = {
  accept: ['Accepted', 'InProgress', 'Completed', 'Verified'],
  start: ['InProgress', 'Completed', 'Verified'],
};

export function isEventSatisfied({ kind, assigneeId }, order, actor) {
  switch (kind) {
    case 'assign':
      return order.assigneeId === assigneeId;
    case 'accept':
    case 'start':
      return (
        order.assigneeId === actor.id &&
        LATER_STATUSES[kind].includes(order.status)
      );
    case 'verify':
      return order.status === 'Verified';
    case 'cancel':
      return order.status === 'Cancelled';
    case 'confirm-charge':
      return Boolean(order.billId);
    default:
      return false;
  }
}

/** The note that keeps an event's text, photos and costs. A caller's words are not for every reader. */
export function convertEventToNote({
  kind,
  text,
  photoKeys,
  costLines,
  isFinishedWork = kind === 'complete',
}) {
  return (text || photoKeys?.length) && !CALLER_KINDS.includes(kind)
    ? { kind: 'note', text, photoKeys, costLines, isFinishedWork }
    : null;
}

const listUnappliedEntries = (payload, order) =>
  Object.entries(payload).filter(([field, value]) => value !== order?.[field]);

export const isEditSatisfied = (payload, order) =>
  listUnappliedEntries(payload, order).length === 0;

/** The `addOrderEvent` payloads of the notes that list what an edit would have changed in `target`. */
export function convertEditToNotes(
  payload,
  { target, describeFields = Object.values },
) {
  const fields = listUnappliedEntries(payload, target).map(([field, value]) => [
    field,
    RESIDENT_FIELDS.includes(field) ? MASKED_TEXT : value,
  ]);
  return describeFields(Object.fromEntries(fields))
    .join('\n')
    .trim()
    .match(NOTE_PART_PATTERN)
    ?.map(text => ({ kind: 'note', text }));
}
