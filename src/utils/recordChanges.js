import { entities } from '@estatecrew/domain/registry.js';
import { t } from 'i18next';

/**
 * Lists `{ label, before, after }` for what has changed in a queue item's record since the user
 * saw it, as `describeRecord` formats it. A field that is redacted in either state is omitted.
 */
export function listRecordChanges(describeRecord, item, scope) {
  const { entity, recordId, seenRecord } = item;
  const record = scope.records[entity].get(recordId);
  const member = scope.records.members.get(scope.userId);
  if (!describeRecord || !seenRecord || !record) {
    return [];
  }
  const { redact } = entities[entity];
  const before = describeRecord(redact(seenRecord, member, record), scope);
  const after = describeRecord(redact(record, member, seenRecord), scope);
  return Object.keys({ ...before, ...after })
    .map(label => ({
      label,
      before: before[label] || t('common.none'),
      after: after[label] || t('common.none'),
    }))
    .filter(change => change.before !== change.after);
}

/** Formats the result of a `describeRecord` as one line for each text. */
export const formatLabelledTexts = texts =>
  Object.entries(texts)
    .filter(([, value]) => value)
    .map(([label, value]) => t('orders.labelledValue', { label, value }));
