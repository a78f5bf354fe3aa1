import { getDueAt, getNearDueAt } from './rules.js';

export function getDeadlineFields(createdAt, priority) {
  const dueAt = getDueAt(createdAt, priority);
  return { dueAt, nearDueAt: getNearDueAt({ createdAt, dueAt }) };
}
