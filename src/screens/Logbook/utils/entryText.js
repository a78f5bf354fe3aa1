import { wasReceivedLate } from '@estatecrew/domain/core/time.js';
import {
  isAddressed,
  isEntryOpen,
  isKeyOverdue,
  isNoteOrIncident,
  listEvents,
  LOG_KINDS,
} from '@estatecrew/domain/logbook/rules.js';
import { t } from 'i18next';
import { formatDateTime, formatRecentTime } from '../../../utils/dates.js';
import { formatRoles } from '../../../utils/roleNames.js';
import { joinParts } from '../../../utils/text.js';

// By kind: the entry's fields, the most identifying first.
const FIELD_ORDERS = {
  visitor: ['personName', 'text', 'unitLabel'],
  parcel: ['unitLabel', 'personName', 'text'],
};
const DEFAULT_FIELD_ORDER = ['text', 'personName', 'unitLabel'];

/** Returns `{ title, details }`, which together hold the entry's text, name and unit. */
export function describeEntry(entry) {
  const [title = t(`logbook.kinds.${entry.kind}`), ...details] = [
    entry.erasedAt && t('logbook.erased'),
    ...(FIELD_ORDERS[entry.kind] ?? DEFAULT_FIELD_ORDER).map(
      field => entry[field],
    ),
  ].filter(Boolean);
  return { title, details: joinParts(...details) };
}

/** The status in the words of the entry's kind, or null if it needs no closing. */
export function formatEntryStatus(entry, now) {
  if (isNoteOrIncident(entry)) {
    return null;
  }
  if (isEntryOpen(entry)) {
    return isKeyOverdue(entry, now)
      ? t('logbook.overdue')
      : t(`logbook.openStates.${entry.kind}`);
  }
  return entry.endedAt
    ? t(`logbook.closedStates.${entry.kind}`)
    : t('logbook.neverClosed');
}

/** What `event` of `entry` records, with its text. */
export function formatEvent(entry, { kind, text, undoneIds }) {
  if (kind === 'close') {
    return entry.kind === 'parcel' && text
      ? t('logbook.collectedBy', { name: text })
      : joinParts(t(`logbook.closedStates.${entry.kind}`), text);
  }
  return joinParts(
    t(`logbook.events.${kind}`),
    undoneIds?.length > 0 && t('logbook.reopened'),
    text,
  );
}

export const formatCorrections = entry =>
  listEvents(entry, 'correct')
    .map(event => formatEvent(entry, event))
    .join('\n');

/** The `{ title, hint }` of a row for the open key `entry`. */
export const describeLentKey = (entry, timeZone, now) => ({
  title: t('logbook.keyStillOut', { name: entry.text }),
  hint: joinParts(
    describeEntry(entry).details,
    t('logbook.due', { time: formatRecentTime(entry.dueAt, timeZone, now) }),
    formatCorrections(entry),
  ),
});

export const formatAddressees = entry =>
  isAddressed(entry) &&
  t('logbook.addressedTo', { roles: formatRoles(entry.addressedRoles) });

/** Who wrote an entry or event and when, with the time of receipt if it was sent late. */
export const formatAuthorship = ({ actorName, at, receivedAt }, timeZone) =>
  joinParts(
    actorName,
    formatDateTime(at, timeZone),
    wasReceivedLate(at, receivedAt) &&
      t('orders.receivedAt', { time: formatDateTime(receivedAt, timeZone) }),
  );

export const listKindOptions = () =>
  LOG_KINDS.map(value => ({ value, label: t(`logbook.kinds.${value}`) }));
