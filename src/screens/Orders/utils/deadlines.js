import { runQuery } from '@estatecrew/domain/core/query.js';
import { buildViewQuery } from '@estatecrew/domain/orders/views.js';
import { t } from 'i18next';

/** The coming near-due and overdue times of the member's open orders. */
export function listDeadlines({ records, member, now }) {
  const titles = {};
  return runQuery(
    records.orders.values(),
    buildViewQuery('mine', { member }),
  ).flatMap(order =>
    Object.entries({ 'near-due': order.nearDueAt, overdue: order.dueAt })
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
