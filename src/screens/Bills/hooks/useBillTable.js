import {
  BILL_STATUSES,
  canVoidBill,
  getBalanceCents,
  isBillOpen,
} from '@estatecrew/domain/billing/rules.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { defineAmountValue } from '../../../components/table/columnValues.js';
import { useProject, useRecordMap } from '../../../store/context.js';
import { formatDate, formatShortMonth } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import {
  createAssignAction,
  createCollectorColumn,
} from '../../../components/records/bills/collectorTableParts.js';
import BillStatusBadge from '../../../components/records/bills/BillStatusBadge.js';
import { findUnitLabel } from '../../../components/records/fees/feeText.js';
import { createMailAction } from '../../../components/records/mail/mailActions.js';
import VoidBillsSheet from '../components/VoidBillsSheet.js';

function useBillColumns() {
  const { t } = useTranslation();
  const project = useProject();
  const units = useRecordMap('units');
  const members = useRecordMap('members');
  return useMemo(() => {
    const createAmountColumn = (name, getCents, priority) => ({
      name,
      width: 110,
      priority,
      ...defineAmountValue(getCents, project),
    });
    return [
      {
        name: 'unit',
        width: 130,
        grow: 3,
        priority: 3,
        getText: bill => findUnitLabel({ units }, bill.unitId) ?? bill.building,
        getHint: bill => bill.debtorName,
      },
      {
        name: 'period',
        width: 90,
        priority: 2,
        getText: bill => formatShortMonth(bill.period),
        getSortValue: bill => bill.period,
      },
      {
        name: 'item',
        width: 110,
        grow: 3,
        priority: 1,
        getText: bill => bill.item,
      },
      {
        name: 'dueDate',
        width: 110,
        getText: bill => formatDate(bill.dueDate),
        getSortValue: bill => bill.dueDate,
      },
      createCollectorColumn(members),
      {
        name: 'status',
        width: 95,
        priority: 2,
        getSortValue: bill => BILL_STATUSES.indexOf(bill.status),
        render: bill => (
          <BillStatusBadge
            isShort
            status={bill.status}
            dueDate={bill.dueDate}
          />
        ),
      },
      createAmountColumn('amount', bill => bill.amountCents, 0),
      createAmountColumn('balance', getBalanceCents, 2),
    ].map(column => ({ ...column, label: t(`fees.fields.${column.name}`) }));
  }, [t, project, units, members]);
}

/** The bill list's RecordTable props. */
export function useBillTable() {
  const { t } = useTranslation();
  const project = useProject();
  return {
    label: t('screens.Bills'),
    columns: useBillColumns(),
    formatTotal: bills =>
      formatAmount(sumCents(bills, getBalanceCents), project),
    bulkActions: [
      createMailAction('bill'),
      {
        ...createAssignAction('billIds'),
        isAllowed: isBillOpen,
        requirement: t('desk.bills.assignRequirement'),
      },
      {
        label: t('desk.bills.void'),
        icon: 'ban-outline',
        tone: 'red',
        isAllowed: canVoidBill,
        requirement: t('desk.bills.voidRequirement'),
        renderSheet: ({ records, ...props }) => (
          <VoidBillsSheet bills={records} {...props} />
        ),
      },
    ],
  };
}
