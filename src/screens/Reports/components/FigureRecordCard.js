import { getBaseFigure, REPORTS } from '@estatecrew/domain/reports/catalog.js';
import { openRecord } from '../../../utils/navigate.js';
import { useRecord } from '../../../store/context.js';
import TaskCard from '../../../components/records/checks/TaskCard.js';
import BillCard from '../../../components/records/bills/BillCard.js';
import ReceiptCard from '../../../components/records/payments/ReceiptCard.js';
import OrderCard from '../../../components/records/orders/OrderCard.js';
import RunCard from '../../../components/records/patrol/RunCard.js';

/** The card that `item` has in its own module. A bill shows its share of the figure. */
export default function FigureRecordCard({
  selection: { report, figure },
  item,
}) {
  const { entity, figures } = REPORTS[report];
  // The local copy follows the actions taken on the card.
  const record = useRecord(entity, item.id) ?? item;
  switch (entity) {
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
          amountCents={figures[getBaseFigure(report, figure)].getCents(record)}
          onPress={() => openRecord('bills', record.id)}
        />
      );
  }
}
