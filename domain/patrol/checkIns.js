import { canRead } from '../core/entity.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineBooleanField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { createComparator } from '../core/query.js';
import { getLatest } from '../core/time.js';
import { orders } from '../orders/entity.js';
import {
  defineAccuracyField,
  defineLatitudeField,
  defineLongitudeField,
} from './fields.js';
import { hashLabelToken } from './labels.js';
import { requestMeasurement } from './measurement.js';
import { isQueued, listKnownRevisions, pickRouteCopy } from './revisions.js';
import { findCheckIn, getCoveragePct, isAccurate, isInRange } from './rules.js';
import { defineGuardCommand } from './runCommands.js';
import { getOwnRun, isDuringRun } from './runs.js';

const MAX_CHECK_IN_COUNT = 500;
const FIX_FIELDS = ['lat', 'lng', 'accuracyM'];

/** The run's checkpoint that the label `qrToken` belongs to. A label replaced during the run counts too. */
export function findLabeledCheckpoint(run, route, qrToken) {
  const hash = hashLabelToken(qrToken);
  const labeled = [...run.checkpoints, ...(route?.checkpoints ?? [])].find(
    ({ qrTokenHash }) => qrTokenHash === hash,
  );
  return run.checkpoints.find(({ id }) => id === labeled?.id);
}

function* assertLabel({ records, payload }, run, checkpoint) {
  if (!payload.qrToken) {
    throw new DomainError(
      'label_required',
      `indoor checkpoint ${checkpoint.id} needs qrToken`,
    );
  }
  const route = yield* records.get('routes', run.routeId);
  if (findLabeledCheckpoint(run, route, payload.qrToken) !== checkpoint) {
    throw new DomainError(
      'label_mismatch',
      `qrToken is not that of checkpoint ${checkpoint.id}`,
    );
  }
}

/** Returns whether `fix` verifies the check-in, which an indoor `checkpoint` does not require. Throws if it is out of range. */
export function verifyPosition(checkpoint, fix) {
  const missingField = FIX_FIELDS.find(field => fix[field] === null);
  if (checkpoint.isIndoor && (missingField || !isAccurate(fix))) {
    return false;
  }
  if (missingField) {
    throw createFieldError(
      'required',
      missingField,
      `outdoor checkpoint ${checkpoint.id} needs ${missingField}`,
    );
  }
  if (!isInRange(checkpoint, fix)) {
    throw new DomainError(
      'checkpoint_out_of_range',
      `a fix with accuracyM ${fix.accuracyM} is not in range of checkpoint ${checkpoint.id}`,
    );
  }
  return true;
}

function* assertIssueOrder({ records, actor, receivedAt }, issueOrderId) {
  const order = yield* records.get('orders', issueOrderId);
  if (receivedAt && !(order && canRead(orders, order, actor))) {
    throw createFieldError(
      'reference_not_found',
      'issueOrderId',
      `issueOrderId ${issueOrderId} is not a visible order`,
    );
  }
}

/** The id of an order from this checkpoint that arrived before its check-in, as a new order may. */
function* findEarlyOrderId({ records }, run, { id }) {
  const [order] = findCheckIn(run, id)
    ? []
    : yield* records.find('orders', {
        filter: { sourceRunId: run.id, sourceCheckpointId: id },
        sort: ['createdAt', 'id'],
        limit: 1,
      });
  return order?.id ?? null;
}

/**
 * A queued check-in at a checkpoint that `run` lacks shows that the client had another route: an earlier
 * one, if its start named no `routeVersion`, or a later one, which a sync brought while its start was
 * unsent. Returns the run with that route's checkpoints, or with that one added if it has walked both.
 */
function* adoptKnownRoute(context, run) {
  const { records, payload } = context;
  const hasCheckedCheckpoints = ({ checkpoints }) =>
    [payload, ...run.checkIns].every(({ checkpointId }) =>
      checkpoints.some(({ id }) => id === checkpointId),
    );
  if (!isQueued(context) || hasCheckedCheckpoints(run)) {
    return run;
  }
  const revisions = yield* listKnownRevisions(
    context,
    yield* records.get('routes', run.routeId),
    run.isExtra ? null : run.createdAt,
  );
  const laterRevisions = revisions.filter(
    ({ routeVersion }, index) =>
      routeVersion > run.routeVersion &&
      run.startedAt < run.startReceivedAt &&
      revisions[index - 1]?.replacedAt <= run.startReceivedAt,
  );
  const revision =
    revisions.findLast(
      each =>
        each.routeVersion < run.routeVersion && hasCheckedCheckpoints(each),
    ) ?? laterRevisions.find(hasCheckedCheckpoints);
  if (revision) {
    return records.update('patrolRuns', run, pickRouteCopy(revision));
  }
  const added = laterRevisions
    .flatMap(({ checkpoints }) => checkpoints)
    .find(({ id }) => id === payload.checkpointId);
  return added
    ? records.update('patrolRuns', run, {
        checkpoints: [...run.checkpoints, added],
      })
    : run;
}

export const updateCheckIn = ({ records }, run, checkIn, fields) =>
  records.update('patrolRuns', run, {
    checkIns: run.checkIns.map(other =>
      other === checkIn ? { ...checkIn, ...fields } : other,
    ),
  });

export const addCheckIn = defineGuardCommand({
  name: 'addCheckIn',
  path: '/patrol-runs/:id/check-ins',
  schema: defineObjectField({
    checkpointId: defineIdField().required(),
    lat: defineLatitudeField(),
    lng: defineLongitudeField(),
    accuracyM: defineAccuracyField(),
    isMocked: defineBooleanField(),
    qrToken: defineTextField(200),
    photoKey: defineIdField(),
    issueOrderId: defineIdField(),
  }),
  *run(context) {
    const { records, createId, at, receivedAt } = context;
    const { qrToken, ...fields } = context.payload;
    const run = yield* adoptKnownRoute(context, yield* getOwnRun(context));
    const checkIn = {
      id: createId(),
      runId: run.id,
      at,
      receivedAt,
      lat: null,
      lng: null,
      accuracyM: null,
      isMocked: false,
      photoKey: null,
      issueOrderId: null,
      ...fields,
    };
    if (run.checkIns.some(({ id }) => id === checkIn.id)) {
      return run;
    }
    if (!isDuringRun(run, getLatest(at, run.startedAt))) {
      throw new DomainError('run_finished', `run ${run.id} ended before ${at}`);
    }
    const checkpoint = run.checkpoints.find(
      ({ id }) => id === checkIn.checkpointId,
    );
    if (!checkpoint) {
      throw createFieldError(
        'reference_not_found',
        'checkpointId',
        `run ${run.id} has no checkpoint ${checkIn.checkpointId}`,
      );
    }
    if (run.checkIns.length >= MAX_CHECK_IN_COUNT) {
      throw new DomainError(
        'too_many',
        `run ${run.id} has ${MAX_CHECK_IN_COUNT} checkIns`,
        { details: { max: MAX_CHECK_IN_COUNT } },
      );
    }
    if (checkpoint.isIndoor) {
      yield* assertLabel(context, run, checkpoint);
    }
    if (checkIn.issueOrderId) {
      yield* assertIssueOrder(context, checkIn.issueOrderId);
    } else {
      checkIn.issueOrderId = yield* findEarlyOrderId(context, run, checkpoint);
    }
    checkIn.isByLabel = checkpoint.isIndoor;
    checkIn.isPositionVerified = verifyPosition(checkpoint, checkIn);
    const checkIns = [...run.checkIns, checkIn].sort(
      createComparator({ sort: ['at'] }),
    );
    const updated = records.update('patrolRuns', run, {
      checkIns,
      coveragePct: getCoveragePct({ ...run, checkIns }),
    });
    return yield* requestMeasurement(context, updated);
  },
});

export const addCheckInPhoto = defineGuardCommand({
  name: 'addCheckInPhoto',
  path: '/patrol-runs/:id/check-in-photos',
  schema: defineObjectField({
    checkpointId: defineIdField().required(),
    photoKey: defineIdField().required(),
  }),
  *run(context) {
    const { checkpointId, photoKey } = context.payload;
    const run = yield* getOwnRun(context);
    const checkIn = findCheckIn(run, checkpointId);
    if (!checkIn) {
      throw new DomainError(
        'check_in_required',
        `run ${run.id} has no check-in at checkpoint ${checkpointId}`,
      );
    }
    if (checkIn.photoKey && checkIn.photoKey !== photoKey) {
      throw new DomainError(
        'check_in_has_photo',
        `check-in ${checkIn.id} already has a photoKey`,
      );
    }
    return updateCheckIn(context, run, checkIn, { photoKey });
  },
});
