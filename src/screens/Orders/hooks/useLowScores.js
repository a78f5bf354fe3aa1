import { useRecords } from '../../../hooks/useRecords.js';

/** The member's unopened reminders of a low score. */
export const useLowScores = () =>
  useRecords('reminders', {
    filter: { kind: 'low-score', readAt: null },
    sort: ['createdAt', 'id'],
  });
