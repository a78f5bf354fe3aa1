import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { repeatsSource } from '@estatecrew/domain/checks/itemOrders.js';
import { getElapsedMs } from '@estatecrew/domain/core/time.js';
import { isOrderOpen } from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import PhotoGrid from '../../../components/photos/PhotoGrid.js';
import Row from '../../../components/layout/Row.js';
import { TONES } from '../../../constants/theme.js';
import { useContributions } from '../../../hooks/useContributions.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useNow } from '../../../hooks/useNow.js';
import { useProject, useRecord } from '../../../store/context.js';
import { formatDateTime, formatDuration } from '../../../utils/dates.js';
import ActionPills from './ActionPills.js';
import OrderLink from '../../../components/records/orders/OrderLink.js';
import DeadlineBar from './DeadlineBar.js';
import OrderCountdown from '../../../components/records/orders/OrderCountdown.js';
import OrderPriorityBadge from '../../../components/records/orders/OrderPriorityBadge.js';
import OrderStatusBadge from '../../../components/records/orders/OrderStatusBadge.js';
import {
  describeHold,
  describeUnlinked,
  formatLocation,
  formatVisit,
} from '../../../components/records/orders/orderText.js';
import { useAssigneeText } from '../../../components/records/orders/useAssigneeText.js';

// A phone's header may truncate a longer title.
const MAX_HEADLINE_LENGTH = 32;
const VISIT_ACTIONS = ['schedule', 'reschedule', 'nobody-home'];

export default function OrderSummary({ order }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const area = useRecord('areas', order.areaId);
  const { completedAt, dueAt } = order;
  const unit = useRecord('units', order.unitId);
  const location = formatLocation(order, area);
  const isWide = useIsWide();
  const isOnHold = order.holdUntil > useNow();
  const isLate = completedAt > dueAt;
  return (
    <Card>
      <Row isSpread wraps>
        <Row gap={6}>
          <OrderStatusBadge status={order.status} />
          <OrderPriorityBadge priority={order.priority} />
        </Row>
        {isOrderOpen(order) && <OrderCountdown order={order} />}
        {completedAt && (
          <AppText
            variant="detail"
            color={TONES[isLate ? 'red' : 'green'].text}
          >
            {isLate
              ? t('orders.finishedLate', {
                  duration: formatDuration(getElapsedMs(dueAt, completedAt)),
                })
              : t('orders.finishedOnTime')}
          </AppText>
        )}
      </Row>
      {!isWide && order.title.length > MAX_HEADLINE_LENGTH && (
        <AppText variant="strong" selectable>
          {order.title}
        </AppText>
      )}
      {isOrderOpen(order) && <DeadlineBar order={order} />}
      {order.description && !repeatsSource(order) && (
        <AppText selectable>{order.description}</AppText>
      )}
      <View style={styles.facts}>
        <InfoRow
          icon="location-outline"
          text={!(unit && location === formatUnitLabel(unit)) && location}
        />
        <InfoRow icon="person-outline" text={useAssigneeText(order)} />
        <InfoRow
          icon="alarm-outline"
          text={t('orders.dueAt', { time: formatDateTime(dueAt, timeZone) })}
        />
        <InfoRow
          icon="calendar-outline"
          text={
            order.visitFrom &&
            t('orders.visit', { visit: formatVisit(order, timeZone) })
          }
        />
        <InfoRow
          icon="pause-outline"
          text={isOnHold && describeHold(order, timeZone)}
        />
        {describeUnlinked(order).map(text => (
          <InfoRow key={text} icon="unlink-outline" text={text} />
        ))}
        <OrderLink
          id={order.mergedIntoId}
          icon="git-merge-outline"
          label={t('orders.mergedInto')}
        />
        <OrderLink
          id={order.repeatOfId}
          icon="repeat"
          label={t('orders.repeatOf')}
        />
        {useContributions('orderLinks').map(({ name, Component }) => (
          <Component key={name} order={order} />
        ))}
      </View>
      <PhotoGrid photoKeys={order.photoKeys} />
      <ActionPills
        order={order}
        names={[...VISIT_ACTIONS, isOnHold ? 'resume' : 'hold', 'repeat']}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ facts: { gap: 8 } });
