import { getElapsedMs } from '@estatecrew/domain/core/time.js';
import { getDeadlineState } from '@estatecrew/domain/orders/rules.js';
import ProgressBar from '../../../components/ui/ProgressBar.js';
import { COLORS } from '../../../constants/theme.js';
import { useNow } from '../../../hooks/useNow.js';
import { TICK_INTERVAL_MS } from '../../../components/records/orders/OrderCountdown.js';

const STATE_COLORS = { 'near-due': COLORS.accent, overdue: COLORS.danger };

/** The elapsed share of an open order's time limit. */
export default function DeadlineBar({ order }) {
  const now = useNow(TICK_INTERVAL_MS);
  return (
    <ProgressBar
      fraction={
        getElapsedMs(order.createdAt, now) /
        getElapsedMs(order.createdAt, order.dueAt)
      }
      color={STATE_COLORS[getDeadlineState(order, now)]}
    />
  );
}
