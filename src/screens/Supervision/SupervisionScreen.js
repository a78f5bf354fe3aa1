import { orders } from '@estatecrew/domain/orders/entity.js';
import { getDeadlineState } from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText.js';
import EmptyState from '../../components/lists/EmptyState.js';
import RecordList from '../../components/lists/RecordList.js';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import { useNow } from '../../hooks/useNow.js';
import { useRecords } from '../../hooks/useRecords.js';
import OrderCard from '../../components/records/orders/OrderCard.js';
import { useDeadlineTime } from '../../components/records/orders/useDeadlineTime.js';
import { useSupervisionSections } from './hooks/useSupervisionSections.js';

const SupervisedOrder = ({ item }) => <OrderCard order={item} isSupervised />;

const getRowType = ({ type }) => type;

const renderRow = ({ item: { Component, item, heading, Action, items } }) =>
  Component ? (
    <Component item={item} />
  ) : (
    <Row isSpread wraps>
      <AppText variant="section" headingLevel={2}>
        {heading}
      </AppText>
      {Action && <Action items={items} />}
    </Row>
  );

/** The section that the parameter `section` names is listed first. */
export default function SupervisionScreen({ route: { params } }) {
  const { t } = useTranslation();
  const now = useNow();
  const deadlineTime = useDeadlineTime();
  const dueOrders = useRecords(
    'orders',
    orders.buildListQuery(
      { statusGroup: 'supervision' },
      { now: deadlineTime },
    ),
  );
  const [overdue, nearDue] = ['overdue', 'near-due'].map(state => ({
    name: state,
    titleKey: `supervision.states.${state}`,
    Component: SupervisedOrder,
    items: dueOrders.filter(
      order => getDeadlineState(order, deadlineTime) === state,
    ),
  }));
  const isFirst = ({ name }) => name === params?.section;
  const rows = [overdue, nearDue, ...useSupervisionSections(now)]
    .sort((first, second) => isFirst(second) - isFirst(first))
    .filter(({ items }) => items.length > 0)
    .flatMap(({ name, titleKey, Component, Action, items }) => [
      {
        id: name,
        type: 'heading',
        heading: `${t(titleKey)} · ${items.length}`,
        Action,
        items,
      },
      ...items.map(item => ({
        id: `${name}:${item.id}`,
        type: name,
        Component,
        item,
      })),
    ]);
  return (
    <Screen
      title={t('screens.Supervision')}
      subtitle={t('supervision.summary', {
        overdueCount: overdue.items.length,
        nearDueCount: nearDue.items.length,
      })}
      scrolls={false}
    >
      <RecordList
        data={rows}
        getItemType={getRowType}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('supervision.empty')}
            hint={t('supervision.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
