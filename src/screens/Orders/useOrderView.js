import { buildViewQuery } from '@estatecrew/domain/orders/views.js';
import { useNow } from '../../hooks/useNow.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useMember } from '../../store/context.js';

export const useOrderView = view =>
  useRecords(
    'orders',
    buildViewQuery(view, { member: useMember(), now: useNow() }),
  );
