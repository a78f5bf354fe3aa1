import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { DomainError } from '../core/errors.js';
import {
  defineBooleanField,
  defineDateField,
  defineEnumField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { ROLES } from '../core/roles.js';
import { buildContainsFilters } from '../core/text.js';
import { addDays, toInstant, toLocalDate } from '../core/time.js';
import { insertMailing } from '../mail/mailings.js';
import { listRecipients } from '../mail/recipients.js';
import { DISPATCHER_ROLES } from '../orders/rules.js';
import { assertPeriod, buildCurrentFilter, buildingsField } from './rules.js';

/** An announcement from `fromDate` through `toDate`, or without end. Empty `buildings` means all. */
export const notices = defineEntity({
  name: 'notices',
  path: '/notices',
  getAudience: () => ROLES,
  getClosedAt: ({ withdrawnAt, toDate }) =>
    withdrawnAt ?? (toDate && toInstant(addDays(toDate, 1))),
  listSchema: defineObjectField({
    status: defineEnumField(['current', 'past']),
    search: defineTextField(100),
  }),
  buildListQuery({ status, search }, { project, now }) {
    const today = toLocalDate(now, project.timeZone);
    const statusFilter = {
      current: buildCurrentFilter(today),
      past: { or: [{ withdrawnAt: { ne: null } }, { toDate: { lt: today } }] },
    }[status];
    return {
      filter: {
        and: statusFilter && [statusFilter],
        or: search && buildContainsFilters(['title', 'text'], search),
      },
      sort: ['createdAt', 'id'],
      isDescending: true,
    };
  },
});

const detailsSchema = defineObjectField({
  title: defineTextField(100).required(),
  text: defineTextField(2000).required(),
  buildings: buildingsField,
  fromDate: defineDateField(),
  toDate: defineDateField(),
});

function assertNotWithdrawn({ id, withdrawnAt }) {
  if (withdrawnAt) {
    throw new DomainError('notice_withdrawn', `notice ${id} is withdrawn`);
  }
}

export const createNotice = defineCommand({
  name: 'createNotice',
  path: '/notices',
  entity: 'notices',
  roles: DISPATCHER_ROLES,
  schema: detailsSchema.shape({ sendsMail: defineBooleanField() }),
  *run(context) {
    const { records, recordId, payload, project, actor, at } = context;
    const notice = records.insert('notices', {
      id: recordId,
      title: payload.title,
      text: payload.text,
      buildings: payload.buildings ?? [],
      fromDate: payload.fromDate ?? toLocalDate(at, project.timeZone),
      toDate: payload.toDate ?? null,
      creatorId: actor.id,
      withdrawnAt: null,
    });
    assertPeriod(notice, 'fromDate', 'toDate');
    addAuditEntry(context, 'noticePosted', { title: notice.title });
    const selection = { kind: 'notice', recordIds: [recordId] };
    const recipients = payload.sendsMail
      ? yield* listRecipients(context, selection)
      : [];
    if (recipients.length > 0) {
      yield* insertMailing(context, context.createId(), selection, recipients);
    }
    return notice;
  },
});

export const editNotice = defineCommand({
  name: 'editNotice',
  method: 'patch',
  path: '/notices/:id',
  entity: 'notices',
  roles: DISPATCHER_ROLES,
  schema: detailsSchema
    .partial()
    .shape({ fromDate: defineDateField().nonNullable() }),
  *run(context) {
    const { records, target, payload } = context;
    assertNotWithdrawn(target);
    const notice = records.revise('notices', target, payload);
    assertPeriod(notice, 'fromDate', 'toDate');
    addAuditEntry(context, 'noticeEdited', { title: notice.title });
    return notice;
  },
});

export const withdrawNotice = defineCommand({
  name: 'withdrawNotice',
  path: '/notices/:id/withdraw',
  entity: 'notices',
  roles: DISPATCHER_ROLES,
  checksVersion: () => true,
  isSatisfied: (_payload, { withdrawnAt }) => Boolean(withdrawnAt),
  *run(context) {
    const { records, target, at } = context;
    assertNotWithdrawn(target);
    addAuditEntry(context, 'noticeWithdrawn', { title: target.title });
    return records.revise('notices', target, { withdrawnAt: at });
  },
});
