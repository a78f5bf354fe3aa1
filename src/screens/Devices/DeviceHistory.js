import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import { useHistoryPages } from '../../hooks/useHistoryPages.js';
import { useRecords } from '../../hooks/useRecords.js';
import TaskRow from '../Checks/TaskRow.js';
import OrderRow from '../Orders/OrderRow.js';

const PAGE_SIZE = 20;

/** The device's finished tasks and its orders in one list, newest first. */
export default function DeviceHistory({ deviceId }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const taskFilter = { deviceId, status: 'done' };
  const histories = [
    useHistoryPages('checkTasks', taskFilter),
    useHistoryPages('orders', { deviceId }),
  ];
  const entries = [
    ...useRecords('checkTasks', { filter: taskFilter }).map(task => ({
      task,
      at: task.doneAt,
    })),
    ...useRecords('orders', { filter: { deviceId } }).map(order => ({
      order,
      at: order.createdAt,
    })),
  ].sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
  const incompleteHistories = histories.filter(
    ({ hasMore, error }) => hasMore || error,
  );

  function showOlderEntries() {
    setRowCount(rowCount + PAGE_SIZE);
    incompleteHistories.forEach(history => history.loadMore());
  }

  return (
    <Card title={t('devices.history')} icon="time">
      {entries
        .slice(0, rowCount)
        .map(({ task, order }) =>
          task ? (
            <TaskRow key={task.id} task={task} />
          ) : (
            <OrderRow key={order.id} order={order} />
          ),
        )}
      {entries.length === 0 && (
        <AppText variant="detail">
          {histories.some(({ isLoading }) => isLoading)
            ? t('common.loading')
            : t('devices.noHistory')}
        </AppText>
      )}
      {histories.some(({ error }) => error) && (
        <AppText variant="caption">{t('common.olderNeedsConnection')}</AppText>
      )}
      {(entries.length > rowCount || incompleteHistories.length > 0) && (
        <Button
          variant="link"
          label={t('common.loadOlder')}
          onPress={showOlderEntries}
        />
      )}
    </Card>
  );
}
