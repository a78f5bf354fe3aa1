import { sumCents } from '@estatecrew/domain/money/money.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import BillStatusBadge from '../../../components/records/bills/BillStatusBadge.js';
import TaskStatusBadge from '../../../components/records/checks/TaskStatusBadge.js';
import {
  findUnitLabel,
  formatCharge,
  formatReceiptNumber,
} from '../../../components/records/fees/feeText.js';
import OrderStatusBadge from '../../../components/records/orders/OrderStatusBadge.js';
import RunStatusBadge from '../../../components/records/patrol/RunStatusBadge.js';
import ReceiptBadge from '../../../components/records/payments/ReceiptBadge.js';
import { defineAmountValue } from '../../../components/table/columnValues.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import {
  useProject,
  useRecordMap,
  useWorkspace,
} from '../../../store/context.js';
import { formatDate, formatDateTime } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { formatOrderNumber } from '../../../utils/orderNumber.js';
import { joinParts } from '../../../utils/text.js';
import { getCentsReader, getReportEntity } from '../utils/figureRecords.js';
import { getFigureLabel } from '../utils/reportText.js';

/** By entity, a record's `{ title, hint, person, time, badge }`. `time` is an instant or a date. */
const DESCRIBERS = {
  orders: (order, { getName }) => ({
    title: order.title,
    hint: joinParts(formatOrderNumber(order), order.locationText),
    person: getName(order.assigneeId),
    time: order.createdAt,
    badge: <OrderStatusBadge status={order.status} />,
  }),
  patrolRuns: (run, { getName, now }) => ({
    title: run.routeName,
    person: getName(run.guardId ?? run.rosteredGuardIds[0]),
    time: run.scheduledAt,
    badge: <RunStatusBadge run={run} now={now} />,
  }),
  checkTasks: (task, { getName }) => ({
    title: task.name,
    hint: joinParts(task.deviceCode, task.deviceName) || task.areaName,
    person: getName(task.doneById ?? task.assigneeId),
    time: task.dueDate,
    badge: <TaskStatusBadge task={task} />,
  }),
  receipts: receipt => ({
    title: formatReceiptNumber(receipt),
    hint: joinParts(receipt.unitLabel, receipt.payerName),
    person: receipt.collectorName,
    time: receipt.paidOn,
    badge: <ReceiptBadge receipt={receipt} />,
  }),
  bills: (bill, { units }) => ({
    title: findUnitLabel({ units }, bill.unitId) ?? bill.building,
    hint: formatCharge(bill),
    person: bill.debtorName,
    time: bill.dueDate,
    badge: (
      <BillStatusBadge isShort status={bill.status} dueDate={bill.dueDate} />
    ),
  }),
};

/** The RecordTable props of the records behind a figure. */
export function useFigureTable({ report, figure }) {
  const { t } = useTranslation();
  const project = useProject();
  const workspace = useWorkspace();
  const units = useRecordMap('units');
  const getMemberName = useMemberName();
  return useMemo(() => {
    const selection = { report, figure };
    const getCents = getCentsReader(selection);
    const context = {
      units,
      now: workspace.getNow(),
      getName: id => id && getMemberName(id),
    };
    const describe = record =>
      DESCRIBERS[getReportEntity(selection)](record, context);
    const columns = [
      {
        name: 'title',
        label: t('desk.board.subject'),
        width: 220,
        grow: 6,
        priority: 4,
        getText: record => describe(record).title,
        getHint: record => describe(record).hint,
      },
      {
        name: 'person',
        label: t('desk.board.people'),
        width: 130,
        getText: record => describe(record).person,
      },
      {
        name: 'time',
        label: t('desk.board.time'),
        width: 160,
        priority: 1,
        getSortValue: record => describe(record).time,
        getText(record) {
          const { time } = describe(record);
          return time.includes('T')
            ? formatDateTime(time, project.timeZone)
            : formatDate(time);
        },
      },
      {
        name: 'status',
        label: t('orders.fields.status'),
        width: 136,
        priority: 2,
        getSortValue: record => record.status ?? record.kind,
        render: record => describe(record).badge,
      },
      getCents && {
        name: 'amount',
        label: t('fees.fields.amount'),
        width: 120,
        priority: 3,
        ...defineAmountValue(getCents, project),
      },
    ];
    return {
      label: getFigureLabel(selection),
      columns: columns.filter(Boolean),
      formatTotal:
        getCents && (rows => formatAmount(sumCents(rows, getCents), project)),
    };
  }, [t, project, workspace, units, getMemberName, report, figure]);
}
