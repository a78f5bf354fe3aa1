import { buildViewQuery } from '@estatecrew/domain/orders/views.js';
import { useDeadlineTime } from '../../../components/records/orders/useDeadlineTime.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMember } from '../../../store/context.js';

const useViewQuery = view =>
  buildViewQuery(view, { member: useMember(), now: useDeadlineTime() });

export const useOrderView = view => useRecords('orders', useViewQuery(view));

export const useOrderCount = view =>
  useRecords('orders', { filter: useViewQuery(view).filter }).length;
