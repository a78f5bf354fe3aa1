import { STEP_ACTIONS } from '@estatecrew/domain/orders/actions.js';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import OrderCountdown from '../../../components/records/orders/OrderCountdown.js';
import OrderPriorityBadge from '../../../components/records/orders/OrderPriorityBadge.js';
import {
  formatLocation,
  formatVisit,
} from '../../../components/records/orders/orderText.js';
import { useOrderActions } from '../../../components/records/orders/useOrderActions.js';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMember, useProject, useRecord } from '../../../store/context.js';
import { openRecord, openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import { useOrderView } from '../hooks/useOrderView.js';
import PlanCard from './PlanCard.js';

function NextJob({ order }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const now = useNow();
  const area = useRecord('areas', order.areaId);
  const hint = joinParts(formatLocation(order, area), order.residentName);
  const buttons = useOrderActions(order)
    .filter(({ name }) => [...STEP_ACTIONS, 'callResident'].includes(name))
    .map(({ name, label, icon, onPress }) => (
      <Button
        key={name}
        grow
        variant={name === 'callResident' ? 'secondary' : 'primary'}
        {...{ label, icon, onPress }}
      />
    ));
  return (
    <Card
      role="group"
      aria-label={t('orders.nextJob')}
      onPress={() => openRecord('orders', order.id)}
      actions={buttons}
    >
      <Row isSpread wraps>
        <Badge
          isUpperCase
          tone="blue"
          label={joinParts(
            t('orders.nextJob'),
            order.visitFrom &&
              t('orders.visit', { visit: formatVisit(order, timeZone, now) }),
          )}
        />
        <OrderPriorityBadge priority={order.priority} />
      </Row>
      <AppText variant="title">{order.title}</AppText>
      {hint ? <AppText variant="detail">{hint}</AppText> : null}
      {!(order.visitTo > now) && <OrderCountdown order={order} />}
    </Card>
  );
}

export function NextJobCard() {
  const [order] = useOrderView('day');
  return order ? <NextJob order={order} /> : null;
}

/** The rest of the member's day or, if there is none, a link to their later visits. */
export function LaterTodayCard() {
  const { t } = useTranslation();
  const orders = useOrderView('day').slice(1);
  const visitCount = useOrderView('upcoming', useMember().id).length;
  const isToday = orders.length > 0;
  return (
    (isToday || visitCount > 0) && (
      <PlanCard
        title={
          isToday
            ? t('orders.laterToday')
            : t('orders.upcomingCount', { count: visitCount })
        }
        orders={orders}
        link={{
          label: t('screens.MyDay'),
          onPress: () =>
            openScreen('MyDay', isToday ? undefined : { tab: 'upcoming' }),
        }}
      />
    )
  );
}
