import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError } from '../core/errors.js';
import {
  defineArrayField,
  defineBooleanField,
  defineIdField,
  defineIntegerField,
  defineObjectField,
  defineTextField,
  parseInput,
} from '../core/fields.js';
import { addMilliseconds } from '../core/time.js';
import { getActiveMember } from '../projects/members.js';
import { COORDINATE_FIELDS, defineTimeOfDayField } from './fields.js';
import { hashLabelToken } from './labels.js';
import { insertRevision } from './revisions.js';
import { LIST_FIELDS, mergeRouteEdit } from './routeMerge.js';
import { canPatrol, DEFAULT_RADIUS_M, START_WINDOW_MS } from './rules.js';
import { scheduleRuns } from './schedule.js';

const NO_LABEL = { qrToken: null, qrTokenHash: null };

export const checkpointSchema = defineObjectField({
  id: defineIdField(),
  name: defineTextField(60).required(),
  ...COORDINATE_FIELDS,
  radiusM: defineIntegerField(1, 1000),
  isIndoor: defineBooleanField(),
});

const routeSchema = defineObjectField({
  name: defineTextField(60).required(),
  checkpoints: defineArrayField(checkpointSchema.required(), 100)
    .min(1)
    .required(),
  times: defineArrayField(defineTimeOfDayField().required(), 48),
  weekdays: defineArrayField(defineIntegerField(1, 7).required(), 7).min(1),
  guardIds: defineArrayField(defineIdField().required(), 100),
});

/** Only the server has `createSecret`, so a label exists once its route is synced. */
function createLabel({ createSecret }) {
  const qrToken = createSecret?.();
  return qrToken ? { qrToken, qrTokenHash: hashLabelToken(qrToken) } : NO_LABEL;
}

function buildCheckpoints(context, inputs) {
  return inputs.map((input, index) => {
    if (input.id && inputs.findIndex(({ id }) => id === input.id) < index) {
      throw createFieldError(
        'duplicate',
        `checkpoints[${index}].id`,
        `checkpoint id ${input.id} is repeated`,
      );
    }
    const stored = context.target?.checkpoints.find(
      ({ id }) => id === input.id,
    );
    const checkpoint = {
      isIndoor: false,
      ...stored,
      ...input,
      id: input.id ?? context.createId(),
      radiusM: input.radiusM ?? stored?.radiusM ?? DEFAULT_RADIUS_M,
    };
    if (!checkpoint.isIndoor) {
      return { ...checkpoint, ...NO_LABEL };
    }
    return stored?.isIndoor
      ? checkpoint
      : { ...checkpoint, ...createLabel(context) };
  });
}

/** Returns the active guard or manager that the payload field at `path` refers to. */
export function* getGuard(context, guardId, path) {
  const member = yield* getActiveMember(context, guardId, path);
  if (!canPatrol(member)) {
    throw createFieldError(
      'not_a_guard',
      path,
      `member ${guardId} does not have the role security`,
    );
  }
  return member;
}

function* buildRouteFields(context, input) {
  const { name, checkpoints, times, weekdays, guardIds } = input;
  for (const guardId of guardIds ?? []) {
    yield* getGuard(context, guardId, 'guardIds');
  }
  return {
    ...(name && { name }),
    ...(checkpoints && { checkpoints: buildCheckpoints(context, checkpoints) }),
    ...(times && { times: [...new Set(times)].sort() }),
    ...(weekdays && { weekdays: [...new Set(weekdays)].sort() }),
    ...(guardIds && { guardIds: [...new Set(guardIds)] }),
  };
}

/** Stores an edit of `route`, and on the server applies it to the runs whose time is still to come. */
export function* reviseRoute(context, route, fields) {
  const { records, receivedAt } = context;
  if (!receivedAt) {
    return records.revise('routes', route, fields);
  }
  // Runs that fell due while the server was down follow the route of their time.
  if (route.scheduledThrough < receivedAt) {
    yield* scheduleRuns(context, route);
  }
  insertRevision(context, route);
  const revised = records.revise('routes', route, {
    ...fields,
    scheduledThrough: null,
  });
  yield* scheduleRuns(context, revised);
  return revised;
}

export const createRoute = defineCommand({
  name: 'createRoute',
  path: '/routes',
  entity: 'routes',
  roles: ['manager'],
  schema: routeSchema,
  *run(context) {
    const { records, recordId, payload, receivedAt } = context;
    const route = records.insert('routes', {
      id: recordId,
      times: [],
      guardIds: [],
      archivedAt: null,
      // A new route also gets the runs that can still be started.
      scheduledThrough:
        receivedAt && addMilliseconds(receivedAt, -START_WINDOW_MS),
      ...(yield* buildRouteFields(context, payload)),
    });
    if (receivedAt) {
      yield* scheduleRuns(context, route);
    }
    return route;
  },
});

export const editRoute = defineCommand({
  name: 'editRoute',
  method: 'patch',
  path: '/routes/:id',
  entity: 'routes',
  roles: ['manager'],
  schema: routeSchema.partial().shape({
    isArchived: defineBooleanField(),
    base: routeSchema.pick(LIST_FIELDS).partial().nullable().default(undefined),
  }),
  *run(context) {
    const { target, payload, at } = context;
    const isArchived = payload.isArchived ?? Boolean(target.archivedAt);
    if (isArchived && !target.archivedAt) {
      addAuditEntry(context, 'routeArchived', { name: target.name });
    }
    // A merged list may be empty or over its limit.
    const merged = parseInput(
      routeSchema.partial(),
      mergeRouteEdit(target, payload),
    );
    return yield* reviseRoute(context, target, {
      ...(yield* buildRouteFields(context, merged)),
      archivedAt: isArchived ? (target.archivedAt ?? at) : null,
    });
  },
});

export const replaceCheckpointLabel = defineCommand({
  name: 'replaceCheckpointLabel',
  path: '/routes/:id/labels',
  entity: 'routes',
  roles: ['manager'],
  schema: defineObjectField({ checkpointId: defineIdField().required() }),
  checksVersion: () => true,
  *run(context) {
    const { target, payload } = context;
    const replaced = target.checkpoints.find(
      ({ id, isIndoor }) => id === payload.checkpointId && isIndoor,
    );
    if (!replaced) {
      throw createFieldError(
        'reference_not_found',
        'checkpointId',
        `route ${target.id} has no indoor checkpoint ${payload.checkpointId}`,
      );
    }
    addAuditEntry(context, 'checkpointLabelReplaced', {
      name: replaced.name,
      routeName: target.name,
    });
    return yield* reviseRoute(context, target, {
      checkpoints: target.checkpoints.map(checkpoint =>
        checkpoint === replaced
          ? { ...checkpoint, ...createLabel(context) }
          : checkpoint,
      ),
    });
  },
});
