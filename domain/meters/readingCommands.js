import { defineCommand } from '../core/command.js';
import {
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { auditMeter, meterSchema } from './meterCommands.js';
import { assertFit, loadChain, openChain } from './readingChain.js';
import { defineValueField, METER_ROLES } from './rules.js';

const evidenceSchema = defineObjectField({
  photoKey: defineIdField(),
  seenSerialNo: defineTextField(60),
});

const EVIDENCE = {
  entity: 'meters',
  roles: METER_ROLES,
  acceptsFormerRoles: true,
  checksVisibility: false,
};

/** Stores a reading of the target. The app rejects one that does not fit, and the server keeps it for review. */
function* storeReading(context, fields, path) {
  const { target, payload, at, receivedAt, createId } = context;
  // The latest reading depends on no other, so the app replays a long round without queries.
  const isAppend = !fields.nextSerialNo && at >= (target.lastReadAt ?? at);
  const chain = isAppend
    ? openChain(context, target, [])
    : yield* loadChain(context, target);
  const draft = chain.draftReading({
    id: createId(),
    photoKey: payload.photoKey,
    seenSerialNo: payload.seenSerialNo,
    ...fields,
  });
  if (!receivedAt) {
    assertFit(draft, path);
  }
  return chain.addReading(draft);
}

export const recordReading = defineCommand({
  ...EVIDENCE,
  name: 'recordReading',
  path: '/meters/:id/readings',
  resultEntity: 'meterReadings',
  schema: evidenceSchema.shape({ value: defineValueField().required() }),
  run: context =>
    storeReading(context, { value: context.payload.value }, 'value'),
});

export const replaceMeter = defineCommand({
  ...EVIDENCE,
  name: 'replaceMeter',
  path: '/meters/:id/replacements',
  schema: evidenceSchema.shape({
    finalValue: defineValueField().required(),
    serialNo: meterSchema.fields.serialNo,
    initialValue: meterSchema.fields.initialValue,
  }),
  *run(context) {
    const { target, payload } = context;
    const { finalValue, serialNo, initialValue } = payload;
    const fields = {
      value: finalValue,
      nextSerialNo: serialNo,
      nextValue: initialValue,
    };
    const [repeated] = yield* context.records.find('meterReadings', {
      filter: { meterId: target.id, status: { ne: 'discarded' }, ...fields },
    });
    if (!repeated) {
      yield* storeReading(context, fields, 'finalValue');
      yield* auditMeter(context, 'meterReplaced', target, {
        nextSerialNo: serialNo,
      });
    }
    return target;
  },
});

function* loadTargetChain(context, action, details) {
  const { records, target } = context;
  const meter = yield* records.get('meters', target.meterId);
  yield* auditMeter(context, action, meter, {
    previousValue: target.value,
    ...details,
  });
  return yield* loadChain(context, meter);
}

export const correctReading = defineCommand({
  name: 'correctReading',
  method: 'patch',
  path: '/meter-readings/:id',
  entity: 'meterReadings',
  roles: METER_ROLES,
  schema: defineObjectField({
    value: defineValueField().required(),
    nextValue: defineValueField(),
  }),
  *run(context) {
    const { target, payload } = context;
    const { value } = payload;
    const chain = yield* loadTargetChain(context, 'readingCorrected', {
      value,
    });
    return chain.correctReading(target, {
      value,
      nextValue: target.nextSerialNo && (payload.nextValue ?? target.nextValue),
    });
  },
});

export const discardReading = defineCommand({
  name: 'discardReading',
  path: '/meter-readings/:id/discard',
  entity: 'meterReadings',
  roles: METER_ROLES,
  checksVersion: () => true,
  isSatisfied: (_payload, { status }) => status === 'discarded',
  *run(context) {
    const chain = yield* loadTargetChain(context, 'readingDiscarded');
    return chain.discardReading(context.target);
  },
});
