import { getChargePayer } from '@estatecrew/domain/orders/charges.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useProject } from '../../../store/context.js';

/** The `residents` of a completed order's unit that the member may read, and the `payer` among them. */
export function useChargePayer(order) {
  const residents = useRecords('residents', {
    filter: { unitId: order.unitId },
    sort: ['createdAt', 'id'],
  });
  return { residents, payer: getChargePayer(order, residents, useProject()) };
}
