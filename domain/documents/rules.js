import { addDays, DAY_MS, getElapsedMs } from '../core/time.js';

export const DOCUMENT_STATUSES = ['current', 'renewed', 'withdrawn'];

/** The days left at which managers are reminded. A document is valid through `expiresOn`, and has expired at -1. */
const REMINDER_STAGES = [-1, 7, 30, 90];

export const getDaysLeft = ({ expiresOn }, today) =>
  getElapsedMs(today, expiresOn) / DAY_MS;

/** The latest of REMINDER_STAGES that `document` has reached, or null. */
export const getReminderStage = (document, today) =>
  REMINDER_STAGES.find(stage => getDaysLeft(document, today) <= stage) ?? null;

export const buildExpiredFilter = today => ({
  closedAt: null,
  expiresOn: { lt: today },
});

/** The current documents that have reached a reminder stage, expired ones included. */
export const buildExpiringFilter = today => ({
  closedAt: null,
  expiresOn: { lte: addDays(today, REMINDER_STAGES.at(-1)) },
});

/** The document's `status`, or `expiring` or `expired` for a current one that needs renewing. */
export function getDocumentState(document, today) {
  if (document.closedAt || getReminderStage(document, today) === null) {
    return document.status;
  }
  return document.expiresOn < today ? 'expired' : 'expiring';
}

export const isForStaff = ({ deviceId, contractorId }) =>
  Boolean(deviceId) && !contractorId;
