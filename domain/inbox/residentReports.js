import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { hasAnyRole } from '../core/roles.js';
import { buildContainsFilters } from '../core/text.js';
import { addCaller, getResidentFields } from '../orders/callers.js';
import { getSurvivingOrder } from '../orders/events.js';
import { resolveOrderLink } from '../orders/links.js';
import { DISPATCHER_ROLES, isOrderOpen } from '../orders/rules.js';
import { getReportTitle, REPORT_STATUSES, reportSchema } from './rules.js';

/** What a resident sent through a poster. An `accepted` one became `orderId`, and a `joined` one is a caller of it. */
export const residentReports = defineEntity({
  name: 'residentReports',
  path: '/resident-reports',
  readRoles: DISPATCHER_ROLES,
  getAudience: () => DISPATCHER_ROLES,
  getClosedAt: ({ handledAt }) => handledAt,
  getMediaKeys: ({ photoKeys }) => photoKeys,
  listSchema: defineObjectField({
    status: defineEnumField([...REPORT_STATUSES, 'handled']),
    search: defineTextField(100),
  }),
  buildListQuery: ({ status, search }) => ({
    filter: {
      status: status === 'handled' ? { ne: 'new' } : status,
      or:
        search &&
        buildContainsFilters(Object.keys(reportSchema.fields), search),
    },
    sort: ['createdAt', 'id'],
    isDescending: status !== 'new',
  }),
});

function assertUnhandled({ id, status }) {
  if (status !== 'new') {
    throw new DomainError(
      'report_handled',
      `report ${id} has status ${status}`,
    );
  }
}

const closeReport = ({ records, actor, at }, report, fields) =>
  records.revise('residentReports', report, {
    declineReason: null,
    ...fields,
    handlerId: actor.id,
    handledAt: at,
  });

export const joinReport = defineCommand({
  name: 'joinReport',
  path: '/resident-reports/:id/join',
  entity: 'residentReports',
  roles: DISPATCHER_ROLES,
  schema: defineObjectField({
    orderId: defineIdField().required(),
    unitId: defineIdField(),
  }),
  checksVersion: () => true,
  isSatisfied: ({ orderId }, report) => report.orderId === orderId,
  *run(context) {
    const { records, target: report, payload } = context;
    assertUnhandled(report);
    const order = yield* getSurvivingOrder(
      context,
      yield* records.getReferenced('orders', payload.orderId, 'orderId'),
    );
    if (!isOrderOpen(order)) {
      throw createFieldError(
        'merge_target_closed',
        'orderId',
        `orderId ${order.id} has status ${order.status}`,
      );
    }
    if (payload.unitId) {
      yield* records.getReferenced('units', payload.unitId, 'unitId');
    }
    addCaller(context, order, {
      unitId: payload.unitId,
      callerId: report.id,
      residentName: report.residentName,
      residentPhone: report.residentPhone,
      text: [report.description, report.locationText]
        .filter(Boolean)
        .join('\n'),
      photoKeys: report.photoKeys,
    });
    return closeReport(context, report, {
      status: 'joined',
      orderId: order.id,
    });
  },
});

export const declineReport = defineCommand({
  name: 'declineReport',
  path: '/resident-reports/:id/decline',
  entity: 'residentReports',
  roles: DISPATCHER_ROLES,
  schema: defineObjectField({ reason: defineTextField(500).required() }),
  checksVersion: () => true,
  isSatisfied: (_payload, { status }) => status === 'declined',
  *run(context) {
    const { target: report, payload } = context;
    assertUnhandled(report);
    addAuditEntry(context, 'reportDeclined', {
      title: getReportTitle(report),
      reason: payload.reason,
    });
    return closeReport(context, report, {
      status: 'declined',
      declineReason: payload.reason,
    });
  },
});

/** The fields that give `order` the report's photos and caller, where its `payload` omits them. */
function getInheritedFields(order, payload, report) {
  const { photoKeys, residentName, residentPhone } = report;
  const contact = { residentName, residentPhone };
  const isOmitted = field => payload[field] === undefined;
  return {
    ...(isOmitted('photoKeys') && {
      photoKeys,
      events: order.events.map(event =>
        event.kind === 'create' ? { ...event, photoKeys } : event,
      ),
    }),
    ...(Object.keys(contact).every(isOmitted) && {
      ...contact,
      ...getResidentFields({ ...order, ...contact }),
    }),
  };
}

/** Closes the `sourceReportId` of a new order. If the report already has an order, the new one loses the link. */
export const acceptReport = {
  entity: 'orders',
  *run(context, order, previous) {
    if (previous || !order.sourceReportId) {
      return;
    }
    const { records, actor, payload } = context;
    const roles = [...actor.roles, ...Object.keys(actor.formerRoles)];
    if (!hasAnyRole({ roles }, DISPATCHER_ROLES)) {
      throw new DomainError(
        'forbidden',
        `roles [${actor.roles}] may not set sourceReportId`,
      );
    }
    const report = yield* resolveOrderLink(
      context,
      { order, previous },
      'sourceReportId',
      ({ orderId }) => !orderId,
    );
    if (report) {
      records.update(
        'orders',
        order,
        getInheritedFields(order, payload, report),
      );
      closeReport(context, report, { status: 'accepted', orderId: order.id });
    }
  },
};
