import { DomainError } from '../core/errors.js';
import { deriveId } from '../core/ids.js';
import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import { getReportTitle, MAX_UNHANDLED_COUNT } from './rules.js';

export const getTrackingLinkId = reportId => deriveId(reportId, 'tracking');

export function* assertInboxCapacity({ records }) {
  const unhandled = yield* records.find('residentReports', {
    filter: { closedAt: null },
    limit: MAX_UNHANDLED_COUNT,
  });
  if (unhandled.length === MAX_UNHANDLED_COUNT) {
    throw new DomainError(
      'inbox_full',
      `the project has ${MAX_UNHANDLED_COUNT} unhandled reports`,
      { status: 429 },
    );
  }
}

/** Whether a repeat of `report` with `photoCount` photos replaces its photos. */
export const acceptsPhotos = (report, photoCount) =>
  report.status === 'new' && photoCount > report.photoKeys.length;

/**
 * Stores the report `id` with its tracking link, and returns whether it is new.
 * `fields` are parsed by `reportSchema`, and have `photoKeys`.
 */
export function* insertReport(context, id, reportLink, fields) {
  const { records, createSecret } = context;
  const { photoKeys } = fields;
  const stored = yield* records.get('residentReports', id);
  if (stored) {
    if (acceptsPhotos(stored, photoKeys.length)) {
      records.update('residentReports', stored, { photoKeys });
    }
    return false;
  }
  yield* assertInboxCapacity(context);
  const report = records.insert('residentReports', {
    locationText: null,
    residentName: null,
    residentPhone: null,
    ...fields,
    id,
    reportLinkId: reportLink.id,
    areaId: reportLink.areaId,
    deviceId: reportLink.deviceId,
    status: 'new',
    orderId: null,
    declineReason: null,
    handlerId: null,
    handledAt: null,
  });
  records.insert('trackingLinks', {
    id: getTrackingLinkId(id),
    token: createSecret(),
    reportId: id,
    orderId: null,
  });
  const clerkIds = yield* findMemberIds(context, ['service']);
  addReminders(
    context,
    clerkIds.length > 0 ? clerkIds : yield* findMemberIds(context, ['manager']),
    {
      kind: 'resident-report',
      entity: 'residentReports',
      recordId: id,
      text: getReportTitle(report),
    },
  );
  return true;
}
