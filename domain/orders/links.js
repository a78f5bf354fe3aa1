import { createFieldError } from '../core/errors.js';
import {
  defineArrayField,
  defineEnumField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';

// By link field: the fields of the linked record that name it, and the order's field that depends on it.
const LINKS = {
  sourceRunId: {
    entity: 'patrolRuns',
    labelFields: ['routeName'],
    dependentField: 'sourceCheckpointId',
  },
  sourceTaskId: {
    entity: 'checkTasks',
    labelFields: ['name'],
    dependentField: 'sourceItemId',
  },
  sourceItemId: { labelFields: ['label'] },
  sourceLogEntryId: { entity: 'logEntries', labelFields: [] },
  // No label, since the order's readers may not read the report.
  sourceReportId: { entity: 'residentReports', labelFields: [] },
  deviceId: { entity: 'devices', labelFields: ['code', 'name'] },
  unitId: { entity: 'units', labelFields: ['building', 'entrance', 'room'] },
  areaId: { entity: 'areas', labelFields: ['name'] },
  repeatOfId: { entity: 'orders', labelFields: ['number'] },
  assigneeId: { entity: 'members', labelFields: ['name'] },
};
const LINK_FIELDS = Object.keys(LINKS);

/** The links that an order arrived without, each as `{ field, label }`. */
export const unlinkedField = defineArrayField(
  defineObjectField({
    field: defineEnumField(LINK_FIELDS).required(),
    label: defineTextField(300),
  }).required(),
  LINK_FIELDS.length,
);

/** The fields of an order, or of its payload, that replace the link `field` with the name of `record`. */
function getUnlinkFields({ unlinked = [] }, field, record) {
  const { labelFields, dependentField } = LINKS[field];
  const label = labelFields.flatMap(name => record[name] ?? []).join(' · ');
  return {
    [field]: null,
    ...(dependentField && { [dependentField]: null }),
    unlinked: [
      ...unlinked.filter(link => link.field !== field),
      { field, label: label || null },
    ],
  };
}

export const unlinkOrder = ({ records }, order, field, record) =>
  records.update(
    'orders',
    order,
    getUnlinkFields(
      records.getChange('orders', order.id)?.record ?? order,
      field,
      record,
    ),
  );

/** Returns the `createOrder` payload without its link to `record`, whose creation the server rejected. */
export function dropLink(payload, record) {
  const field = LINK_FIELDS.find(name => payload[name] === record.id);
  return field
    ? { ...payload, ...getUnlinkFields(payload, field, record) }
    : payload;
}

/**
 * For a trigger on orders: returns the record that `order[field]` names, or null if there is none to link.
 * A new order loses a link whose record fails `canLink`. An edit with such a link is rejected, and so,
 * on the server, is an id that the project does not have.
 */
export function* resolveOrderLink(
  context,
  { order, previous },
  field,
  canLink = () => true,
) {
  const id = order[field];
  const record = id && (yield* context.records.get(LINKS[field].entity, id));
  if (record && (id === previous?.[field] || canLink(record))) {
    return record;
  }
  if (record && !previous) {
    unlinkOrder(context, order, field, record);
  } else if (record || (id && context.receivedAt)) {
    throw createFieldError(
      'reference_not_found',
      field,
      `${field} ${id} cannot be linked in this project`,
    );
  }
  return null;
}
