import { useTranslation } from 'react-i18next';
import PagedCard from '../../../components/lists/PagedCard.js';
import { useHistoryPages } from '../../../hooks/lists/useHistoryPages.js';
import { useRecords } from '../../../hooks/useRecords.js';
import TaskRow from '../../../components/records/checks/TaskRow.js';
import OrderRow from '../../../components/records/orders/OrderRow.js';

const renderEntry = ({ task, order }) =>
  task ? (
    <TaskRow key={task.id} task={task} />
  ) : (
    <OrderRow key={order.id} order={order} />
  );

/** The device's finished tasks and its orders in one list, newest first. */
export default function DeviceHistory({ deviceId }) {
  const { t } = useTranslation();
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
  return (
    <PagedCard
      title={t('devices.history')}
      icon="time"
      rows={entries}
      histories={histories}
      emptyText={t('devices.noHistory')}
      renderRow={renderEntry}
    />
  );
}
