import { isKeyOverdue } from '@estatecrew/domain/logbook/rules.js';
import { useRecords } from '../../../hooks/useRecords.js';

export const useOverdueKeys = now =>
  useRecords('logEntries', {
    filter: { kind: 'key', closedAt: null },
    sort: ['dueAt', 'id'],
  }).filter(entry => isKeyOverdue(entry, now));
