import { getDeadlineState } from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../ui/AppText.js';
import { COLORS, TONES } from '../../../constants/theme.js';
import { useNow } from '../../../hooks/useNow.js';
import { useProject } from '../../../store/context.js';
import { formatRecentTime } from '../../../utils/dates.js';
import { formatCountdown, formatVisit } from './orderText.js';

export const TICK_INTERVAL_MS = 10_000;
const STATE_COLORS = {
  'on-time': COLORS.detail,
  'near-due': TONES.amber.text,
  overdue: COLORS.danger,
};

/**
 * The time left for an open order or, with `showsPlan`, its visit or hold unless it is overdue.
 * It owns its timer, so a tick renders nothing else.
 */
export default function OrderCountdown({ order, showsPlan }) {
  const { t } = useTranslation();
  const now = useNow(TICK_INTERVAL_MS);
  const state = getDeadlineState(order, now);
  const { timeZone } = useProject();
  if (
    showsPlan &&
    state !== 'overdue' &&
    (order.visitFrom || order.holdUntil > now)
  ) {
    return (
      <AppText variant="detail">
        {order.visitFrom
          ? t('orders.visit', { visit: formatVisit(order, timeZone, now) })
          : t('orders.waitingUntil', {
              time: formatRecentTime(order.holdUntil, timeZone, now),
            })}
      </AppText>
    );
  }
  return (
    <AppText
      variant="detail"
      color={STATE_COLORS[state]}
      style={state !== 'on-time' && styles.emphasized}
    >
      {formatCountdown(order, state, now)}
    </AppText>
  );
}

const styles = StyleSheet.create({ emphasized: { fontWeight: '700' } });
