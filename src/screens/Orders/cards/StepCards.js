import { hasAnyRole, isManager } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import AgendaCard from '../../../components/lists/AgendaCard.js';
import AgendaRow from '../../../components/lists/AgendaRow.js';
import ListRow from '../../../components/lists/ListRow.js';
import { ACTION_APPEARANCE } from '../../../components/records/orders/appearance.js';
import OrderCountdown from '../../../components/records/orders/OrderCountdown.js';
import { useOrderActions } from '../../../components/records/orders/useOrderActions.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useMember } from '../../../store/context.js';
import { openRecord, openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import { useOrderCount, useOrderView } from '../hooks/useOrderView.js';

const MAX_ROW_COUNT = 3;

/** The orders that the member has to assign, claim, verify, bill or call back, by step. */
function usePendingSteps() {
  const member = useMember();
  const ordersByView = {
    unassigned: useOrderView('unassigned'),
    unverified: useOrderView('unverified'),
    unbilled: useOrderView('unbilled'),
    'call-backs': useOrderView('call-backs'),
    unreached: useOrderView('unreached'),
  };
  return [
    {
      view: 'unassigned',
      actionNames: ['assign', 'claim'],
      roles: ['service', 'repair', 'quality'],
    },
    { view: 'unverified', actionNames: ['verify'] },
    { view: 'unbilled', actionNames: ['confirm-charge'], roles: ['service'] },
    {
      view: ordersByView['call-backs'].length > 0 ? 'call-backs' : 'unreached',
      actionNames: ['rate'],
      roles: ['service'],
      screen: 'CallBacks',
    },
  ]
    .map(step => ({ ...step, orders: ordersByView[step.view] }))
    .filter(
      ({ orders, roles }) =>
        orders.length > 0 && (!roles || hasAnyRole(member, roles)),
    );
}

const openStep = ({ screen, view }) =>
  screen
    ? openScreen(screen, { tab: view })
    : openScreen('OrderView', { view });

function StepRow({ order, actionNames }) {
  const action = useOrderActions(order).find(({ name }) =>
    actionNames.includes(name),
  );
  return (
    <AgendaRow
      {...ACTION_APPEARANCE[actionNames[0]]}
      title={order.title}
      hint={joinParts(order.locationText, order.residentName)}
      action={action && { label: action.label, onPress: action.onPress }}
      onPress={() => openRecord('orders', order.id)}
    >
      {order.status === 'New' && <OrderCountdown order={order} />}
    </AgendaRow>
  );
}

function StepCard({ step }) {
  const { t } = useTranslation();
  const title = t(`orders.views.${step.view}`);
  const label = t('desk.home.showAll', { total: step.orders.length });
  return (
    <AgendaCard
      title={title}
      link={{
        label,
        'aria-label': joinParts(title, label),
        onPress: () => openStep(step),
      }}
    >
      {step.orders.slice(0, MAX_ROW_COUNT).map(order => (
        <StepRow key={order.id} order={order} actionNames={step.actionNames} />
      ))}
    </AgendaCard>
  );
}

/**
 * Splits the pending steps into the one whose orders are named, and those that are counted. None is
 * named for a manager, who has the Supervision board, or on a phone that shows a job of the member's own.
 */
function useStepLayout() {
  const steps = usePendingSteps();
  const member = useMember();
  const isWide = useIsWide();
  const hasOwnJob = useOrderCount('day') > 0;
  if (isManager(member)) {
    return { countedSteps: steps.filter(({ view }) => view !== 'unverified') };
  }
  return hasOwnJob && !isWide
    ? { countedSteps: steps }
    : { namedStep: steps[0], countedSteps: steps.slice(1) };
}

export function FirstStepCard() {
  const { namedStep } = useStepLayout();
  return namedStep ? <StepCard step={namedStep} /> : null;
}

export function StepCountsCard() {
  const { t } = useTranslation();
  const steps = useStepLayout().countedSteps;
  return (
    steps.length > 0 && (
      <Card>
        {steps.map(step => (
          <ListRow
            key={step.view}
            {...ACTION_APPEARANCE[step.actionNames[0]]}
            title={t(`orders.views.${step.view}`)}
            accessory={
              <AppText variant="heading">{step.orders.length}</AppText>
            }
            onPress={() => openStep(step)}
          />
        ))}
      </Card>
    )
  );
}
