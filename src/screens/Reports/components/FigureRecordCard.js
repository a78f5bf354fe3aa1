import { openRecord } from '../../../utils/navigate.js';
import TaskCard from '../../../components/records/checks/TaskCard.js';
import BillCard from '../../../components/records/bills/BillCard.js';
import ReceiptCard from '../../../components/records/payments/ReceiptCard.js';
import OrderCard from '../../../components/records/orders/OrderCard.js';
import RunCard from '../../../components/records/patrol/RunCard.js';
import { getCentsReader, getReportEntity } from '../utils/figureRecords.js';

/** The card that `record` has in its own module. A bill shows its share of the figure. */
export default function FigureRecordCard({ selection, record }) {
  switch (getReportEntity(selection)) {
    case 'orders':
      return <OrderCard order={record} />;
    case 'patrolRuns':
      return <RunCard item={record} />;
    case 'checkTasks':
      return <TaskCard item={record} />;
    case 'receipts':
      return <ReceiptCard item={record} amountCents={record.postedCents} />;
    default:
      return (
        <BillCard
          bill={record}
          amountCents={getCentsReader(selection)(record)}
          onPress={() => openRecord('bills', record.id)}
        />
      );
  }
}
