import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { createFieldError } from '../core/errors.js';
import {
  defineArrayField,
  defineBooleanField,
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { ROLES } from '../core/roles.js';
import { buildContainsFilters } from '../core/text.js';

const MAX_DEVICE_COUNT = 1000;

export const contractors = defineEntity({
  name: 'contractors',
  path: '/contractors',
  getAudience: () => ROLES,
  defaults: { trade: null, phone: null, email: null, archivedAt: null },
  listSchema: defineObjectField({
    status: defineEnumField(['active', 'archived']),
    search: defineTextField(100),
  }),
  buildListQuery: ({ status, search }) => ({
    filter: {
      archivedAt: status === 'archived' ? { ne: null } : null,
      or: search && buildContainsFilters(['name', 'trade', 'phone'], search),
    },
    sort: ['name', 'id'],
  }),
});

const contractorSchema = defineObjectField({
  name: defineTextField(120).required(),
  trade: defineTextField(60),
  phone: defineTextField(60),
  email: defineTextField(254).email(),
  deviceIds: defineArrayField(defineIdField().required(), MAX_DEVICE_COUNT),
});

/** Makes `deviceIds`, if given, the devices that the contractor `recordId` looks after. */
function* assignDevices({ records, recordId }, deviceIds) {
  if (!deviceIds) {
    return;
  }
  const remainingIds = new Set(deviceIds);
  const devices = yield* records.find('devices', {
    filter: { or: [{ contractorId: recordId }, { id: { in: deviceIds } }] },
  });
  for (const device of devices) {
    const contractorId = remainingIds.delete(device.id) ? recordId : null;
    if (contractorId !== device.contractorId) {
      records.revise('devices', device, { contractorId });
    }
  }
  if (remainingIds.size > 0) {
    throw createFieldError(
      'reference_not_found',
      'deviceIds',
      'one of deviceIds is not in this project',
    );
  }
}

export const createContractor = defineCommand({
  name: 'createContractor',
  path: '/contractors',
  entity: 'contractors',
  roles: ['manager'],
  schema: contractorSchema,
  *run(context) {
    const { deviceIds, ...details } = context.payload;
    yield* assignDevices(context, deviceIds);
    return context.records.insert('contractors', {
      ...details,
      id: context.recordId,
    });
  },
});

/** An archived contractor loses its devices, and stays on its calls and documents. */
export const editContractor = defineCommand({
  name: 'editContractor',
  method: 'patch',
  path: '/contractors/:id',
  entity: 'contractors',
  roles: ['manager'],
  schema: contractorSchema
    .partial()
    .shape({ isArchived: defineBooleanField() }),
  *run(context) {
    const { records, target, payload, at } = context;
    const {
      deviceIds,
      isArchived = Boolean(target.archivedAt),
      ...details
    } = payload;
    yield* assignDevices(context, isArchived ? [] : deviceIds);
    if (isArchived && !target.archivedAt) {
      addAuditEntry(context, 'contractorArchived', { name: target.name });
    }
    return records.revise('contractors', target, {
      ...details,
      archivedAt: isArchived ? (target.archivedAt ?? at) : null,
    });
  },
});
