import { definePeriodField, FEE_ROLES } from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineArrayField,
  defineEnumField,
  defineIdField,
} from '../core/fields.js';
import { createIdSequence, deriveId } from '../core/ids.js';
import { hasAnyRole, SYSTEM_ACTOR } from '../core/roles.js';
import { ensureCallerLink } from '../inbox/trackingLinks.js';
import { getToday } from '../ledger/entries.js';
import { statementSchema } from '../ledger/statement.js';
import { assertPeriod, buildingsField } from '../notices/rules.js';
import { DELIVERY_STATUSES, MAIL_ROLES } from './entities.js';
import { listRecipients } from './recipients.js';

export const MAX_MAILED_RECORD_COUNT = 10_000;
const BATCH_SIZE = 1000;

// By kind whose mailing is about one record: that record's entity, and its field that names the mailing.
const SOURCES = {
  notice: { entity: 'notices', labelField: 'title' },
  visit: { entity: 'orders', labelField: 'number' },
  completion: { entity: 'orders', labelField: 'number' },
};

/** Creates the mailing `id` for the `recipients` of `selection`. Only the server creates its deliveries. */
export function* insertMailing(context, id, selection, recipients) {
  const { records, actor, receivedAt } = context;
  const { kind, recordIds, from = null, to = null } = selection;
  const { entity, labelField } = SOURCES[kind] ?? {};
  const sourceId = recordIds?.length === 1 ? recordIds[0] : null;
  const source = entity && (yield* records.get(entity, sourceId));
  const queuedCount = recipients.filter(({ email }) => email).length;
  const mailing = records.insert('mailings', {
    id,
    kind,
    sourceId,
    label:
      source?.[labelField] ??
      (recipients.length === 1 ? recipients[0].addressee : null),
    fromDate: from,
    toDate: to,
    creatorId: actor.id,
    counts: {
      ...Object.fromEntries(DELIVERY_STATUSES.map(status => [status, 0])),
      queued: queuedCount,
      unaddressed: recipients.length - queuedCount,
    },
  });
  const createDeliveryId = createIdSequence(deriveId(id, 'deliveries'));
  for (const [position, recipient] of (receivedAt
    ? recipients
    : []
  ).entries()) {
    if (entity === 'orders') {
      yield* ensureCallerLink(context, source, recipient.recordIds[0]);
    }
    if (position > 0 && position % BATCH_SIZE === 0) {
      yield* records.flush();
    }
    records.insert('mailDeliveries', {
      ...recipient,
      id: createDeliveryId(),
      mailingId: id,
      kind,
      position,
      status: recipient.email ? 'queued' : 'unaddressed',
      sendAfter: null,
      postponementCount: 0,
    });
  }
  return mailing;
}

function assertSelection({ kind, recordIds, period }) {
  if (!recordIds && (SOURCES[kind] || kind === 'receipt')) {
    throw createFieldError(
      'required',
      'recordIds',
      `kind ${kind} needs recordIds`,
    );
  }
  if (!recordIds && kind === 'bill' && !period) {
    throw createFieldError(
      'required',
      'period',
      'kind bill needs recordIds or period',
    );
  }
  if (SOURCES[kind] && recordIds.length > 1) {
    throw createFieldError(
      'too_many',
      'recordIds',
      `kind ${kind} takes one of recordIds`,
      { max: 1 },
    );
  }
}

/**
 * `recordIds` are bills, receipts, residents (statement, demand), one notice or one order.
 * Without them, `buildings` select the open bills of `period`, the accounts, or those in arrears.
 */
export const createMailing = defineCommand({
  name: 'createMailing',
  path: '/mailings',
  entity: 'mailings',
  roles: FEE_ROLES,
  schema: statementSchema.shape({
    kind: defineEnumField(Object.keys(MAIL_ROLES)).required(),
    recordIds: defineArrayField(
      defineIdField().required(),
      MAX_MAILED_RECORD_COUNT,
    ).min(1),
    buildings: buildingsField,
    period: definePeriodField(),
  }),
  *run(context) {
    const { recordId, payload, actor } = context;
    const { kind } = payload;
    if (!hasAnyRole(actor, MAIL_ROLES[kind])) {
      throw new DomainError(
        'forbidden',
        `roles [${actor.roles}] may not mail kind ${kind}`,
      );
    }
    assertSelection(payload);
    const selection =
      kind === 'statement'
        ? { ...payload, to: payload.to ?? getToday(context) }
        : { ...payload, from: null, to: null };
    assertPeriod(selection, 'from', 'to');
    const recipients = yield* listRecipients(context, selection);
    if (recipients.length === 0) {
      throw new DomainError(
        'nothing_to_mail',
        `the selection of kind ${kind} has no recipient`,
      );
    }
    addAuditEntry(context, 'mailingSent', {
      kind,
      recipientCount: recipients.length,
    });
    return yield* insertMailing(context, recordId, selection, recipients);
  },
});

/** With `project.mailsOrderUpdates`, mails a booked visit or a completion to the callers who have an address. */
export const mailOrderUpdates = {
  entity: 'orders',
  *run(context, order, previous) {
    const { project, operationId, receivedAt } = context;
    if (!project.mailsOrderUpdates || !receivedAt || !previous) {
      return;
    }
    const systemContext = { ...context, actor: SYSTEM_ACTOR, at: receivedAt };
    for (const [kind, fields] of Object.entries({
      visit: ['visitFrom', 'visitTo'],
      completion: ['completedAt'],
    })) {
      if (fields.some(field => order[field] !== previous[field])) {
        const selection = { kind, recordIds: [order.id] };
        const recipients = yield* listRecipients(systemContext, selection);
        const addressed = recipients.filter(({ email }) => email);
        if (addressed.length > 0) {
          const id = deriveId(operationId, kind, order.id);
          yield* insertMailing(systemContext, id, selection, addressed);
        }
      }
    }
  },
};
