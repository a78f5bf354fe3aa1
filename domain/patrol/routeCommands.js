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
} from '../core/fields.js';
import { getActiveMember } from '../projects/members.js';
import { COORDINATE_FIELDS, defineTimeOfDayField } from './fields.js';
import { hashLabelToken } from './labels.js';
import { canPatrol, DEFAULT_RADIUS_M } from './rules.js';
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

function* buildRouteFields(context) {
  const { name, checkpoints, times, guardIds } = context.payload;
  for (const guardId of guardIds ?? []) {
    if (!canPatrol(yield* getActiveMember(context, guardId, 'guardIds'))) {
      throw createFieldError(
        'not_a_guard',
        'guardIds',
        `member ${guardId} does not have the role security`,
      );
    }
  }
  return {
    ...(name && { name }),
    ...(checkpoints && { checkpoints: buildCheckpoints(context, checkpoints) }),
    ...(times && { times: [...new Set(times)].sort() }),
    ...(guardIds && { guardIds: [...new Set(guardIds)] }),
  };
}

/** Stores an edit of `route`, and on the server carries it to the unstarted runs. */
export function* reviseRoute(context, route, fields) {
  const { records, receivedAt } = context;
  const revised = records.revise('routes', route, fields);
  if (!receivedAt) {
    return revised;
  }
  yield* scheduleRuns(context, revised);
  if (revised.guardIds.join() !== route.guardIds.join()) {
    const unstarted = yield* records.find('patrolRuns', {
      filter: { routeId: route.id, guardId: null },
    });
    unstarted.forEach(run =>
      records.update('patrolRuns', run, {
        guardIds: revised.guardIds,
        ...(run.status === 'scheduled' && {
          rosteredGuardIds: revised.guardIds,
        }),
      }),
    );
  }
  return revised;
}

export const createRoute = defineCommand({
  name: 'createRoute',
  path: '/routes',
  entity: 'routes',
  roles: ['manager'],
  schema: routeSchema,
  *run(context) {
    const route = context.records.insert('routes', {
      id: context.recordId,
      times: [],
      guardIds: [],
      archivedAt: null,
      ...(yield* buildRouteFields(context)),
    });
    if (context.receivedAt) {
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
  schema: routeSchema.partial().shape({ isArchived: defineBooleanField() }),
  *run(context) {
    const { target, payload, at } = context;
    const isArchived = payload.isArchived ?? Boolean(target.archivedAt);
    if (isArchived && !target.archivedAt) {
      addAuditEntry(context, 'routeArchived', { name: target.name });
    }
    return yield* reviseRoute(context, target, {
      ...(yield* buildRouteFields(context)),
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
