import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError } from '../core/errors.js';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineInstantField,
  defineIntegerField,
  defineObjectField,
  defineStringField,
  defineTextField,
} from '../core/fields.js';
import { getActiveMember } from '../projects/members.js';
import { insertDevice, reviseDevice, settleDeviceEdits } from './devices.js';
import { DEVICE_STATUSES, toMatchKey } from './rules.js';
import { getUsableTemplate } from './templates.js';

const MAX_INTERVAL_DAYS = 3650;
const dateSchema = defineDateField();
const instantSchema = defineInstantField();

export const deviceSchema = defineObjectField({
  code: defineTextField(60).required(),
  name: defineTextField(120).required(),
  category: defineTextField(60),
  locationText: defineTextField(120),
  areaId: defineIdField(),
  contractorId: defineIdField(),
  make: defineTextField(60),
  model: defineTextField(60),
  serialNo: defineTextField(60),
  warrantyEndsOn: defineDateField(),
  status: defineEnumField(DEVICE_STATUSES),
  maintIntervalDays: defineIntegerField(1, MAX_INTERVAL_DAYS),
  // An instant, or a date in the project's calendar.
  lastMaintAt: defineStringField(text => instantSchema.cast(text)).test(
    'dateOrInstant',
    text => dateSchema.isValidSync(text) || instantSchema.isValidSync(text),
  ),
  maintTemplateId: defineIdField(),
  maintAssigneeId: defineIdField(),
});

function* checkReferences(context) {
  const { records, payload, recordId, target } = context;
  const isChanged = field =>
    payload[field] && payload[field] !== target?.[field];
  if (isChanged('code')) {
    const [other] = yield* records.find('devices', {
      filter: { codeKey: toMatchKey(payload.code), id: { ne: recordId } },
    });
    if (other) {
      throw createFieldError(
        'device_code_taken',
        'code',
        `code ${payload.code} belongs to device ${other.id}`,
        { name: other.name },
      );
    }
  }
  if (isChanged('areaId')) {
    yield* records.getReferenced('areas', payload.areaId, 'areaId');
  }
  if (isChanged('contractorId')) {
    yield* records.getReferenced(
      'contractors',
      payload.contractorId,
      'contractorId',
    );
  }
  if (isChanged('maintTemplateId')) {
    yield* getUsableTemplate(
      context,
      payload.maintTemplateId,
      'maintTemplateId',
      ['maintenance'],
    );
  }
  if (isChanged('maintAssigneeId')) {
    yield* getActiveMember(context, payload.maintAssigneeId, 'maintAssigneeId');
  }
}

export const createDevice = defineCommand({
  name: 'createDevice',
  path: '/devices',
  entity: 'devices',
  roles: ['manager'],
  schema: deviceSchema,
  *run(context) {
    yield* checkReferences(context);
    return insertDevice(context, context.recordId, context.payload);
  },
});

export const editDevice = defineCommand({
  name: 'editDevice',
  method: 'patch',
  path: '/devices/:id',
  entity: 'devices',
  roles: ['manager'],
  schema: deviceSchema.partial(),
  *run(context) {
    const { target, payload } = context;
    yield* checkReferences(context);
    const device = reviseDevice(context, target, payload);
    yield* settleDeviceEdits(context);
    if (device.status === 'retired' && target.status !== 'retired') {
      const { code, name } = device;
      addAuditEntry(context, 'deviceRetired', { code, name });
    }
    return device;
  },
});
