import { getDeadlineState } from '@estatecrew/domain/orders/rules.js';
import { StyleSheet } from 'react-native';
import AgendaCard from '../../../components/lists/AgendaCard.js';
import AgendaRow from '../../../components/lists/AgendaRow.js';
import { HOLD_ICONS } from '../../../components/records/orders/appearance.js';
import OrderCountdown from '../../../components/records/orders/OrderCountdown.js';
import {
  describeHold,
  formatCallerCount,
} from '../../../components/records/orders/orderText.js';
import { useAssigneeText } from '../../../components/records/orders/useAssigneeText.js';
import AppText from '../../../components/ui/AppText.js';
import { COLORS, MIN_TARGET_SIZE } from '../../../constants/theme.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMember, useProject } from '../../../store/context.js';
import { formatTime } from '../../../utils/dates.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

const ROW_COUNTS = { phone: 3, desk: 6 };

/** The AgendaRow props that show the order's hold, visit or deadline state. */
function getMarkerProps(order, { isWaiting, timeZone, now }) {
  if (isWaiting) {
    return { icon: HOLD_ICONS[order.holdReason], tone: 'grey' };
  }
  if (order.visitFrom) {
    return {
      marker: (
        <AppText variant="label" color={COLORS.action} style={styles.window}>
          {`${formatTime(order.visitFrom, timeZone)}\n${formatTime(order.visitTo, timeZone)}`}
        </AppText>
      ),
    };
  }
  return getDeadlineState(order, now) === 'overdue'
    ? { icon: 'alarm-outline', tone: 'red' }
    : { icon: 'construct-outline', tone: 'blue' };
}

function PlanRow({ order, isWaiting, now }) {
  const { timeZone } = useProject();
  const assigneeText = useAssigneeText(order);
  const isOwn = order.assigneeId === useMember().id;
  const hint = isWaiting
    ? describeHold(order, timeZone, now)
    : joinParts(order.locationText, !isOwn && assigneeText);
  return (
    <AgendaRow
      {...getMarkerProps(order, { isWaiting, timeZone, now })}
      title={joinParts(order.title, formatCallerCount(order))}
      hint={hint}
      onPress={() => openRecord('orders', order.id)}
    >
      {!isWaiting && !(order.visitTo > now) && <OrderCountdown order={order} />}
    </AgendaRow>
  );
}

/** The first of `orders` with their visit, their deadline or, with `isWaiting`, their hold. `link` opens them all. */
export default function PlanCard({ title, link, orders, isWaiting }) {
  const now = useNow();
  const rowCount = ROW_COUNTS[useIsWide() ? 'desk' : 'phone'];
  return (
    <AgendaCard title={title} link={link}>
      {orders.slice(0, rowCount).map(order => (
        <PlanRow key={order.id} order={order} isWaiting={isWaiting} now={now} />
      ))}
    </AgendaCard>
  );
}

const styles = StyleSheet.create({
  window: { minWidth: MIN_TARGET_SIZE, flexShrink: 0, textAlign: 'center' },
});
