const RESIDENT_FIELDS = {
  residentName: null,
  residentPhone: null,
  residentPhoneDigits: null,
  residentId: null,
  callers: [],
  callerText: null,
  signature: null,
};
const COST_FIELDS = {
  costLines: [],
  costCents: 0,
  isChargeable: false,
  billId: null,
};

// By event kind: the fields that name a resident or a cost.
const RESIDENT_EVENT_FIELDS = {
  'add-caller': {
    residentName: null,
    residentPhone: null,
    unitId: null,
    text: null,
  },
  rate: { residentName: null, text: null },
};
const COST_EVENT_FIELDS = {
  complete: { costLines: [] },
  note: { costLines: [] },
  'confirm-charge': { text: null },
  'waive-charge': { text: null },
};

const CREATOR_MASK = { fields: COST_FIELDS, fieldsByKind: COST_EVENT_FIELDS };
const READER_MASK = {
  fields: { ...COST_FIELDS, ...RESIDENT_FIELDS },
  fieldsByKind: { ...COST_EVENT_FIELDS, ...RESIDENT_EVENT_FIELDS },
};

const overwriteEvent = (event, fields) =>
  fields && Object.keys(fields).some(field => field in event)
    ? { ...event, ...fields }
    : event;

/** For a member outside the office: costs are the assignee's alone, and residents also the creator's. */
export function redactOrder(order, member, { creatorId, assigneeId }) {
  if (assigneeId === member.id) {
    return order;
  }
  const { fields, fieldsByKind } =
    creatorId === member.id ? CREATOR_MASK : READER_MASK;
  const redacted = { ...order, ...fields };
  if (order.events) {
    redacted.events = order.events.map(event =>
      overwriteEvent(event, fieldsByKind[event.kind]),
    );
  }
  return redacted;
}
