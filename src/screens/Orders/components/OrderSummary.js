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
import { useProject, useRecord } from '../../../store/context.js';
import { formatDateTime, formatDuration } from '../../../utils/dates.js';
import { callPhone } from '../../../utils/phoneCalls.js';
import { joinParts } from '../../../utils/text.js';
import DeadlineBar from './DeadlineBar.js';
import OrderCountdown from '../../../components/records/orders/OrderCountdown.js';
import OrderPriorityBadge from '../../../components/records/orders/OrderPriorityBadge.js';
import OrderStatusBadge from '../../../components/records/orders/OrderStatusBadge.js';
import {
  describeUnlinked,
  formatLocation,
} from '../../../components/records/orders/orderText.js';
import { useAssigneeText } from '../../../components/records/orders/useAssigneeText.js';

export default function OrderSummary({ order }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const area = useRecord('areas', order.areaId);
  const { residentName, residentPhone, completedAt, dueAt } = order;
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
      <AppText variant="title" headingLevel={2} selectable>
        {order.title}
      </AppText>
      {isOrderOpen(order) && <DeadlineBar order={order} />}
      {order.description && !repeatsSource(order) && (
        <AppText selectable>{order.description}</AppText>
      )}
      <View>
        <View style={styles.facts}>
          <InfoRow icon="location-outline" text={formatLocation(order, area)} />
          <InfoRow icon="person-outline" text={useAssigneeText(order)} />
          <InfoRow
            icon="alarm-outline"
            text={t('orders.dueAt', { time: formatDateTime(dueAt, timeZone) })}
          />
          {describeUnlinked(order).map(text => (
            <InfoRow key={text} icon="unlink-outline" text={text} />
          ))}
          {!residentPhone && (
            <InfoRow icon="home-outline" text={residentName} />
          )}
        </View>
        {residentPhone && (
          <InfoRow
            icon="call-outline"
            text={joinParts(residentName, residentPhone)}
            onPress={() => callPhone(residentPhone)}
          />
        )}
        {useContributions('orderLinks').map(({ name, Component }) => (
          <Component key={name} order={order} />
        ))}
      </View>
      <PhotoGrid photoKeys={order.photoKeys} />
    </Card>
  );
}

const styles = StyleSheet.create({ facts: { gap: 8 } });
