// The allow-list of the tracking page. Its template receives only what `readTracking` returns.
import { DomainError } from '../core/errors.js';
import {
  defineEnumField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { getLatest } from '../core/time.js';
import {
  addScore,
  findCaller,
  getJoinedCallerFields,
  INITIAL_CALLER,
} from '../orders/callers.js';
import { getSurvivingOrder } from '../orders/events.js';
import { isOrderOpen, SCORES } from '../orders/rules.js';
import { hasLinkExpired, hasTrackingEnded } from './trackingLinks.js';

export const scoreSchema = defineObjectField({
  score: defineEnumField(SCORES.map(String)).required(),
  comment: defineTextField(1000),
});

/** Returns the link's `{ report, order, callerId }`, or throws `not_found` once it has expired. */
function* resolveLink(context, link) {
  const { records, at } = context;
  const report =
    link.reportId && (yield* records.get('residentReports', link.reportId));
  const { id, orderId } = report ?? link;
  const order =
    orderId &&
    (yield* getSurvivingOrder(context, yield* records.get('orders', orderId)));
  const hasEnded = order
    ? hasTrackingEnded(order, at)
    : report.handledAt && hasLinkExpired(report.handledAt, at);
  if (hasEnded) {
    throw new DomainError('not_found', `tracking link ${link.id} has expired`);
  }
  return {
    report,
    order,
    callerId: report?.status === 'accepted' ? orderId : id,
  };
}

/** Lists `[name, at]` for the order's steps. `at` is null for one that is still to come. */
function listOrderSteps(order, isOnHold) {
  const findTime = kind =>
    order.events.findLast(event => event.kind === kind)?.at;
  if (order.status === 'Cancelled') {
    return [['cancelled', order.statusChangedAt]];
  }
  return [
    ['assigned', order.assigneeId && findTime('assign')],
    order.visitFrom && ['visit', findTime('schedule')],
    order.status === 'InProgress' && ['started', order.statusChangedAt],
    isOnHold && ['waiting', findTime('hold')],
    ['done', order.completedAt],
  ].filter(Boolean);
}

const listReportSteps = ({ handledAt }) =>
  handledAt
    ? [['declined', handledAt]]
    : [
        ['assigned', null],
        ['done', null],
      ];

const canScore = (order, callerId) =>
  Boolean(order?.completedAt) && !findCaller(order, callerId)?.score;

export function* readTracking(context, link) {
  const { report, order, callerId } = yield* resolveLink(context, link);
  const isOpen = Boolean(order) && isOrderOpen(order);
  const isOnHold = isOpen && order.holdUntil > context.at;
  const receivedAt =
    report?.createdAt ??
    order.events.find(
      event => event.kind === 'add-caller' && event.callerId === callerId,
    )?.at ??
    order.createdAt;
  const steps = order
    ? listOrderSteps(order, isOnHold)
    : listReportSteps(report);
  return {
    report: report && {
      description: report.description,
      locationText: report.locationText,
      photoKeys: report.photoKeys,
      declineReason: report.declineReason,
    },
    number: order?.number,
    steps: [['received', receivedAt], ...steps].map(([name, at]) => ({
      name,
      // A caller who joined later sees no time before their own report.
      at: at && getLatest(at, receivedAt),
    })),
    visit: isOpen &&
      order.visitTo > context.at && {
        visitFrom: order.visitFrom,
        visitTo: order.visitTo,
      },
    hold: isOnHold && { until: order.holdUntil, reason: order.holdReason },
    canScore: canScore(order, callerId),
    score: order && findCaller(order, callerId)?.score,
  };
}

/** Records the score of the link's caller, unless the work is not completed or they have scored it. */
export function* scoreThroughLink(context, link, { score, comment }) {
  const { order, callerId } = yield* resolveLink(context, link);
  if (!canScore(order, callerId)) {
    return;
  }
  // An order does not list a first caller who gave neither name nor phone.
  const missingCallers = findCaller(order, callerId)
    ? []
    : [{ ...INITIAL_CALLER, id: callerId }];
  yield* addScore(
    context,
    context.records.update(
      'orders',
      order,
      getJoinedCallerFields(order, missingCallers),
    ),
    { callerId, score: Number(score), text: comment },
  );
}
