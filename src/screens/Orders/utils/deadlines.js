import { runQuery } from '@estatecrew/domain/core/query.js';
import { addMilliseconds } from '@estatecrew/domain/core/time.js';
import { VISIT_REMINDER_LEAD_MS } from '@estatecrew/domain/orders/rules.js';
import { buildViewQuery } from '@estatecrew/domain/orders/views.js';
import { t } from 'i18next';

function getReminderTimes({
  nearDueAt,
  dueAt,
  silencedUntil,
  holdUntil,
  visitFrom,
}) {
  return {
    'near-due': nearDueAt <= silencedUntil ? null : nearDueAt,
    overdue: dueAt,
    'hold-end': holdUntil,
    visit: visitFrom && addMilliseconds(visitFrom, -VISIT_REMINDER_LEAD_MS),
  };
}

/** The coming reminder times of the member's open orders. */
export function listDeadlines({ records, member, now }) {
  const titles = {};
  return runQuery(
    records.orders.values(),
    buildViewQuery('mine', { member }),
  ).flatMap(order =>
    Object.entries(getReminderTimes(order))
      .filter(([, at]) => at > now)
      .map(([kind, at]) => ({
        kind,
        at,
        title: (titles[kind] ??= t(`reminderKinds.${kind}`)),
        body: order.title,
        entity: 'orders',
        recordId: order.id,
      })),
  );
}
