import { STEP_ACTIONS } from '@estatecrew/domain/orders/actions.js';
import { isOrderOpen } from '@estatecrew/domain/orders/rules.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import IconButton from '../../ui/IconButton.js';
import Touchable from '../../ui/Touchable.js';
import Row from '../../layout/Row.js';
import { GAP, MIN_TARGET_SIZE } from '../../../constants/theme.js';
import { useProject, useRecord } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { openRecord } from '../../../utils/navigate.js';
import { formatOrderNumber } from '../../../utils/orderNumber.js';
import { joinParts } from '../../../utils/text.js';
import OrderCountdown from './OrderCountdown.js';
import OrderPriorityBadge from './OrderPriorityBadge.js';
import { openOrderSheet } from './orderSheetStore.js';
import OrderStatusBadge from './OrderStatusBadge.js';
import { formatCallerCount, formatLocation } from './orderText.js';
import { useAssigneeText } from './useAssigneeText.js';
import { useOrderActions } from './useOrderActions.js';

/** Its buttons are the first allowed of `actionNames` and the call or, with `isSupervised`, the manager's. */
function OrderCard({ order, isSupervised, actionNames = STEP_ACTIONS }) {
  const { t } = useTranslation();
  const project = useProject();
  const area = useRecord('areas', order.areaId);
  const actions = useOrderActions(order);
  const findAction = names => actions.find(({ name }) => names.includes(name));
  const mainAction =
    findAction(isSupervised ? ['supervise'] : actionNames) ??
    (!order.closedAt && findAction(['note']));
  const iconAction =
    !order.closedAt &&
    findAction(
      isSupervised ? ['assign', 'reassign'] : ['reject', 'callResident'],
    );
  return (
    <Card role="group" aria-label={order.title} style={styles.card}>
      <Touchable
        style={styles.texts}
        onPress={() => openRecord('orders', order.id)}
      >
        <AppText variant="title" numberOfLines={2}>
          {order.title}
        </AppText>
        <AppText variant="detail" numberOfLines={1}>
          {joinParts(
            order.isChargeable &&
              t('orders.costs.charge', {
                amount: formatAmount(order.costCents, project),
              }),
            formatCallerCount(order),
            formatLocation(order, area),
            t(`orders.types.${order.type}`),
          )}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {joinParts(formatOrderNumber(order), useAssigneeText(order))}
        </AppText>
      </Touchable>
      <Row isSpread wraps gap={4} style={styles.footer}>
        <View style={styles.state}>
          <Row gap={4} wraps>
            <OrderStatusBadge status={order.status} />
            <OrderPriorityBadge priority={order.priority} />
          </Row>
          {isOrderOpen(order) ? (
            <OrderCountdown order={order} showsPlan />
          ) : (
            <AppText variant="detail">
              {formatDateTime(order.statusChangedAt, project.timeZone)}
            </AppText>
          )}
        </View>
        <Row gap={6} style={styles.buttons}>
          {iconAction && (
            <IconButton
              variant="outlined"
              icon={iconAction.icon}
              label={iconAction.label}
              onPress={iconAction.onPress}
            />
          )}
          {mainAction && (
            <Button
              variant="pill"
              label={
                mainAction.name === 'supervise'
                  ? t('orders.superviseShort')
                  : mainAction.label
              }
              onPress={mainAction.onPress}
            />
          )}
        </Row>
      </Row>
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.moreActions')}
        style={styles.menu}
        onPress={() => openOrderSheet('menu', order)}
      />
    </Card>
  );
}

export default memo(OrderCard);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  texts: {
    gap: 2,
    paddingTop: 10,
    paddingBottom: 6,
    paddingLeft: GAP,
    paddingRight: MIN_TARGET_SIZE,
  },
  menu: { position: 'absolute', top: 0, right: 0 },
  footer: { paddingHorizontal: GAP, paddingBottom: 10 },
  state: { gap: 2, flexShrink: 1 },
  buttons: { marginLeft: 'auto', flexShrink: 1 },
});
