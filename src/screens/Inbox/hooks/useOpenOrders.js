import { listRelatedOrders } from '@estatecrew/domain/orders/locations.js';
import { OPEN_STATUSES } from '@estatecrew/domain/orders/rules.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useRecordMap } from '../../../store/context.js';

/** Returns the `openOrders`, newest first, and the `relatedOrders` among them that share the report's device or location. */
export function useOpenOrders(report) {
  const openOrders = useRecords('orders', {
    filter: { status: { in: OPEN_STATUSES } },
    sort: ['createdAt', 'id'],
    isDescending: true,
  });
  const matches = listRelatedOrders(openOrders, report, {
    units: useRecordMap('units'),
    now: report.createdAt,
  });
  return { openOrders, relatedOrders: matches.map(({ order }) => order) };
}
