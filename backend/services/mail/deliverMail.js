import {
  addMilliseconds,
  DAY_MS,
  getDayEnd,
  HOUR_MS,
  toLocalDate,
} from '@estatecrew/domain/core/time.js';
import { updateDelivery } from '@estatecrew/domain/mail/deliveries.js';
import { renderDeliveries } from '@estatecrew/domain/mail/letters.js';
import { readAsSystem } from '../commands/systemReads.js';
import { getRecord } from '../sync/reads.js';

const DEFAULT_DAILY_MAIL_LIMIT = 5000;
// With the queue's backoff, the last retry follows the first attempt by about two days.
const MAX_RETRY_COUNT = 16;

/** Whether the SMTP server rejected this recipient or content. Any other error, even a 5xx, is an outage or a wrong setting. */
const isMessageRejection = ({ responseCode, command }) =>
  responseCode >= 450 && ['RCPT TO', 'DATA'].includes(command);

/** Counts one message of the project on its local `date`. Resolves to `refund()`, or to null beyond the limit. */
const consumeDailyLimit = ({ rateLimits, config }, project, date) =>
  rateLimits
    .consumeLimit(
      {
        subject: 'messages of this project',
        maxCount: config.dailyMailLimit ?? DEFAULT_DAILY_MAIL_LIMIT,
        windowMs: 2 * DAY_MS,
      },
      `${project.id}:${date}`,
    )
    .catch(error =>
      error.code === 'rate_limited' ? null : Promise.reject(error),
    );

/** Reads the address and the content as they are now, since staff may have corrected either. */
function* composeMessage(context, delivery) {
  const { records } = context;
  const mailing = yield* records.get('mailings', delivery.mailingId);
  return {
    resident: yield* records.get('residents', delivery.residentId),
    page: yield* renderDeliveries(context, mailing, [delivery]),
  };
}

/** Makes one attempt at `delivery`, and resolves to its next fields, with `isOutage`. */
async function attemptDelivery(services, delivery, isLastAttempt) {
  const { models, mailer, clock, logger, publicUrl } = services;
  const { id, projectId } = delivery;
  const now = clock.getNow();
  const project = await getRecord(models, projectId, 'projects', projectId);
  if (project.suspendedAt) {
    return { sendAfter: addMilliseconds(now, HOUR_MS) };
  }
  const { resident, page } = await readAsSystem(services, project, context =>
    composeMessage(context, delivery),
  );
  const { email } = resident;
  if (!page || !email) {
    return { status: page ? 'unaddressed' : 'skipped', email };
  }
  const today = toLocalDate(now, project.timeZone);
  const refund = await consumeDailyLimit(services, project, today);
  if (!refund) {
    return { status: 'waiting', sendAfter: getDayEnd(today, project.timeZone) };
  }
  try {
    await mailer.sendQueuedMail({
      to: { name: resident.name ?? '', address: email },
      subject: `${project.name}: ${page.title}`,
      html: page.html,
      // A retry after a lost SMTP response repeats this id, so that the mailbox can drop the copy.
      messageId: `<${id}@${new URL(publicUrl).hostname}>`,
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
    return { status: 'sent', email };
  } catch (error) {
    const { code, responseCode } = error;
    logger.warn({ code, responseCode, projectId }, 'mail not accepted');
    await refund();
    const isOutage = !isMessageRejection(error);
    const hasFailed = isLastAttempt || (!isOutage && responseCode >= 500);
    return { status: hasFailed ? 'failed' : 'retrying', email, isOutage };
  }
}

/** Runs a job of the mail queue, and resolves to `{ needsRetry, isOutage }`. */
export async function deliverMail(services, { data, retryCount }) {
  const { models, transactions } = services;
  const { projectId, deliveryId } = data;
  const delivery = await getRecord(
    models,
    projectId,
    'mailDeliveries',
    deliveryId,
  );
  if (delivery.closedAt) {
    return {};
  }
  const { isOutage, ...fields } = await attemptDelivery(
    services,
    delivery,
    retryCount >= MAX_RETRY_COUNT,
  );
  await transactions.runOperation({ projectId }, context =>
    updateDelivery(context, deliveryId, fields),
  );
  return { needsRetry: fields.status === 'retrying', isOutage };
}
