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

const overwriteEvent = (event, fields = {}) =>
  Object.keys(fields).some(field => field in event)
    ? { ...event, ...fields }
    : event;

const overwriteFields = (order, fields, fieldsByKind) => ({
  ...order,
  ...fields,
  ...(order.events && {
    events: order.events.map(event =>
      overwriteEvent(event, fieldsByKind[event.kind]),
    ),
  }),
});

/** For a member outside the office: costs are the assignee's alone, and residents also the creator's. */
export function redactOrder(order, member, { creatorId, assigneeId }) {
  if (assigneeId === member.id) {
    return order;
  }
  const withoutCosts = overwriteFields(order, COST_FIELDS, COST_EVENT_FIELDS);
  return creatorId === member.id
    ? withoutCosts
    : overwriteFields(withoutCosts, RESIDENT_FIELDS, RESIDENT_EVENT_FIELDS);
}
