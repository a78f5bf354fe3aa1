import { getDeadlineState } from '@estatecrew/domain/orders/rules.js';
import { StyleSheet, View } from 'react-native';
import { HOLD_ICONS } from '../../../components/records/orders/appearance.js';
import OrderCountdown from '../../../components/records/orders/OrderCountdown.js';
import {
  describeHold,
  formatCallerCount,
} from '../../../components/records/orders/orderText.js';
import { useAssigneeText } from '../../../components/records/orders/useAssigneeText.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import TintedIcon from '../../../components/ui/TintedIcon.js';
import Touchable from '../../../components/ui/Touchable.js';
import { COLORS, GAP, MIN_TARGET_SIZE } from '../../../constants/theme.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMember, useProject } from '../../../store/context.js';
import { formatTime } from '../../../utils/dates.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

const MAX_ROW_COUNT = 4;

function PlanMarker({ order, isWaiting, now }) {
  const { timeZone } = useProject();
  if (isWaiting) {
    return <TintedIcon name={HOLD_ICONS[order.holdReason]} tone="grey" />;
  }
  if (order.visitFrom) {
    return (
      <AppText variant="label" color={COLORS.action} style={styles.window}>
        {`${formatTime(order.visitFrom, timeZone)}\n${formatTime(order.visitTo, timeZone)}`}
      </AppText>
    );
  }
  return getDeadlineState(order, now) === 'overdue' ? (
    <TintedIcon name="alarm-outline" tone="red" />
  ) : (
    <TintedIcon name="construct-outline" tone="blue" />
  );
}

function PlanRow({ order, isWaiting, now }) {
  const { timeZone } = useProject();
  const assigneeText = useAssigneeText(order);
  const isOwn = order.assigneeId === useMember().id;
  const hint = isWaiting
    ? describeHold(order, timeZone, now)
    : joinParts(order.locationText, !isOwn && assigneeText);
  return (
    <Touchable
      style={styles.row}
      onPress={() => openRecord('orders', order.id)}
    >
      <PlanMarker order={order} isWaiting={isWaiting} now={now} />
      <View style={styles.texts}>
        <AppText variant="strong">
          {joinParts(order.title, formatCallerCount(order))}
        </AppText>
        {hint ? <AppText variant="detail">{hint}</AppText> : null}
        {!isWaiting && !(order.visitTo > now) && (
          <OrderCountdown order={order} />
        )}
      </View>
    </Touchable>
  );
}

/** The first of `orders` with their visit, their deadline or, with `isWaiting`, their hold. `link` opens them all. */
export default function PlanCard({ title, link, orders, isWaiting }) {
  const now = useNow();
  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      accessory={<Button variant="link" style={styles.link} {...link} />}
    >
      {orders.slice(0, MAX_ROW_COUNT).map(order => (
        <PlanRow key={order.id} order={order} isWaiting={isWaiting} now={now} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: MIN_TARGET_SIZE,
  },
  window: { minWidth: MIN_TARGET_SIZE, flexShrink: 0, textAlign: 'center' },
  texts: { flex: 1, gap: 2 },
  link: { marginVertical: -GAP, marginRight: -GAP },
});
