import { createPredicate } from '@estatecrew/domain/core/query.js';
import { orders } from '@estatecrew/domain/orders/entity.js';
import {
  buildOverdueFilter,
  buildSupervisionFilter,
} from '@estatecrew/domain/orders/rules.js';
import { markRemindersRead } from '@estatecrew/domain/reminders/reminders.js';
import { t } from 'i18next';
import { ACTION_APPEARANCE } from '../../../components/records/orders/appearance.js';
import OrderCard from '../../../components/records/orders/OrderCard.js';
import { openOrderSheet } from '../../../components/records/orders/orderSheetStore.js';
import {
  describeHold,
  formatCountdown,
} from '../../../components/records/orders/orderText.js';
import { useDeadlineTime } from '../../../components/records/orders/useDeadlineTime.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { formatRecentTime } from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';
import { useOrderView } from '../hooks/useOrderView.js';

const OPEN_SECTIONS = ['overdue', 'near-due', 'waitingOrders'];

const SupervisedOrderCard = ({ item }) => (
  <OrderCard order={item} isSupervised />
);

const describeOrder = (order, hint, since) => ({
  title: order.title,
  hint,
  since,
  memberIds: [order.assigneeId],
  entity: 'orders',
  recordId: order.id,
});

const defineDeadlineSection = (state, fields) => ({
  ...fields,
  name: state,
  titleKey: `supervision.states.${state}`,
  Component: SupervisedOrderCard,
  useItems() {
    const now = useDeadlineTime();
    const isOverdue = createPredicate(buildOverdueFilter(now));
    return useRecords(
      'orders',
      orders.buildListQuery({ statusGroup: 'supervision' }, { now }),
    ).filter(order => isOverdue(order) === (state === 'overdue'));
  },
  describeItem: (order, { now }) =>
    describeOrder(order, formatCountdown(order, state, now), order.dueAt),
});

function describeLowScore({ recordId, details, createdAt }, { records }) {
  const order = records.orders.get(recordId);
  const event = order?.events.findLast(
    ({ score, callerId }) =>
      score === details.score && callerId === details.callerId,
  );
  return {
    title: joinParts(
      t('orders.events.rate', { score: details.score }),
      event?.text,
    ),
    hint: joinParts(details.title, order?.locationText),
    since: createdAt,
    memberIds: [order?.assigneeId],
    entity: 'orders',
    recordId,
  };
}

export const SUPERVISION_SECTIONS = [
  defineDeadlineSection('overdue', {
    position: -20,
    icon: 'alarm-outline',
    tone: 'red',
  }),
  defineDeadlineSection('near-due', {
    position: -10,
    icon: 'time-outline',
    tone: 'amber',
  }),
  {
    ...ACTION_APPEARANCE.rate,
    name: 'lowScores',
    titleKey: 'orders.lowScores',
    position: 30,
    useItems: () =>
      useRecords('reminders', {
        filter: { kind: 'low-score', readAt: null },
        sort: ['createdAt', 'id'],
      }),
    describeItem: describeLowScore,
    onOpen: ({ id }, workspace) =>
      workspace.dispatch(markRemindersRead, { payload: { ids: [id] } }),
  },
  {
    ...ACTION_APPEARANCE.verify,
    name: 'unverified',
    titleKey: 'orders.views.unverified',
    openLabelKey: 'desk.board.review',
    position: 32,
    useItems: () => useOrderView('unverified'),
    describeItem: (order, { project, now }) =>
      describeOrder(
        order,
        t('desk.orders.completedAt', {
          time: formatRecentTime(order.completedAt, project.timeZone, now),
        }),
        order.completedAt,
      ),
  },
  {
    ...ACTION_APPEARANCE.hold,
    name: 'waitingOrders',
    titleKey: 'orders.waitingOrders',
    position: 200,
    isInformational: true,
    Component: SupervisedOrderCard,
    useItems() {
      const isListedByDeadline = createPredicate(
        buildSupervisionFilter(useDeadlineTime()),
      );
      return useOrderView('waiting').filter(
        order => !isListedByDeadline(order),
      );
    },
    describeItem: (order, { project, now }) =>
      describeOrder(
        order,
        describeHold(order, project.timeZone, now),
        order.holdUntil,
      ),
  },
];

export const SUPERVISION_ACTIONS = [
  {
    sections: OPEN_SECTIONS,
    scopes: ['row'],
    labelKey: 'orders.actions.assign',
    isAllowed: ({ assigneeId }) => !assigneeId,
    run: ([order]) => openOrderSheet('assign', order),
  },
  {
    sections: OPEN_SECTIONS,
    scopes: ['row'],
    labelKey: 'desk.orders.remind',
    run: ([order]) => openOrderSheet('supervise', order),
  },
  {
    sections: OPEN_SECTIONS,
    scopes: ['selection'],
    labelKey: 'desk.orders.remind',
    requirementKey: 'desk.orders.requirements.supervise',
    isAllowed: ({ assigneeId }) => Boolean(assigneeId),
    load: () => import('../sheets/RemindOrdersSheet.js'),
  },
  {
    sections: OPEN_SECTIONS,
    scopes: ['selection'],
    labelKey: 'orders.actions.reassign',
    requirementKey: 'desk.orders.requirements.assign',
    load: () => import('../sheets/AssignOrdersSheet.js'),
  },
  {
    sections: ['unverified'],
    scopes: ['selection'],
    labelKey: 'orders.actions.verify',
    requirementKey: 'desk.orders.requirements.verify',
    load: () => import('../sheets/VerifyOrdersSheet.js'),
  },
];
