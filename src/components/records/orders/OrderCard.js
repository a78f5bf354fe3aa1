import { isOrderOpen } from '@estatecrew/domain/orders/rules.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../ui/AppText.js';
import Badge from '../../ui/Badge.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import IconButton from '../../ui/IconButton.js';
import InfoRow from '../../ui/InfoRow.js';
import Row from '../../layout/Row.js';
import { openRecord } from '../../../utils/navigate.js';
import { useRecord } from '../../../store/context.js';
import { formatOrderNumber } from '../../../utils/orderNumber.js';
import { TYPE_APPEARANCE } from './appearance.js';
import OrderCountdown from './OrderCountdown.js';
import OrderPriorityBadge from './OrderPriorityBadge.js';
import { openOrderSheet } from './orderSheetStore.js';
import OrderStatusBadge from './OrderStatusBadge.js';
import { formatLocation } from './orderText.js';
import { useAssigneeText } from './useAssigneeText.js';
import { useOrderActions } from './useOrderActions.js';

const SUPERVISION_ACTIONS = ['supervise', 'assign', 'reassign'];

/** With `isSupervised`, its two buttons are the manager's instead of the order's next steps. */
function OrderCard({ order, isSupervised }) {
  const { t } = useTranslation();
  const area = useRecord('areas', order.areaId);
  const buttons = useOrderActions(order)
    .filter(({ name }) =>
      isSupervised ? SUPERVISION_ACTIONS.includes(name) : name !== 'print',
    )
    .slice(0, 2);
  return (
    <Card
      role="group"
      aria-label={order.title}
      onPress={() => openRecord('orders', order.id)}
      actions={
        !order.closedAt && (
          <>
            {buttons.map(({ name, label, ...button }) => (
              <Button
                key={name}
                grow
                variant="pill"
                label={
                  name === 'supervise' ? t('orders.superviseShort') : label
                }
                {...button}
              />
            ))}
            <IconButton
              variant="outlined"
              icon="ellipsis-vertical"
              label={t('common.moreActions')}
              onPress={() => openOrderSheet('menu', order)}
            />
          </>
        )
      }
    >
      <Row isSpread wraps>
        <Row gap={6} wraps style={styles.badges}>
          <Badge
            label={t(`orders.types.${order.type}`)}
            {...TYPE_APPEARANCE[order.type]}
          />
          <OrderPriorityBadge priority={order.priority} />
        </Row>
        <AppText variant="caption">{formatOrderNumber(order)}</AppText>
      </Row>
      <View style={styles.details}>
        <AppText variant="title">{order.title}</AppText>
        <InfoRow
          icon="location-outline"
          text={formatLocation(order, area)}
          numberOfLines={2}
        />
        <InfoRow
          icon="person-outline"
          text={useAssigneeText(order)}
          numberOfLines={1}
        />
      </View>
      <Row isSpread wraps>
        <OrderStatusBadge status={order.status} />
        {isOrderOpen(order) && <OrderCountdown order={order} />}
        {order.status === 'Completed' && (
          <AppText variant="detail">{t('orders.awaitingVerification')}</AppText>
        )}
      </Row>
    </Card>
  );
}

export default memo(OrderCard);

const styles = StyleSheet.create({
  badges: { flexShrink: 1 },
  details: { gap: 6 },
});
