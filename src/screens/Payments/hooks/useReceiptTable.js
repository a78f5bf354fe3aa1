import { sumCents } from '@estatecrew/domain/money/money.js';
import {
  getMovedCents,
  getReceiptState,
} from '@estatecrew/domain/payments/receipts.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatMethod,
  formatReceiptNumber,
} from '../../../components/records/fees/feeText.js';
import ReceiptBadge from '../../../components/records/payments/ReceiptBadge.js';
import { createMailAction } from '../../../components/records/mail/mailActions.js';
import { useProject } from '../../../store/context.js';
import { formatDate } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { usePrintReceipts } from './useReceiptGroup.js';

/** Parentheses mark an amount that only moves between an exception and an account, and is not in the total. */
const formatReceiptAmount = (receipt, project) =>
  getMovedCents(receipt) === 0
    ? `(${formatAmount(receipt.amountCents, project)})`
    : formatAmount(receipt.amountCents, project);

const createColumns = project => [
  {
    name: 'receiptNo',
    width: 150,
    priority: 4,
    getText: formatReceiptNumber,
    getHint: ({ reference }) => reference,
  },
  {
    name: 'paidOn',
    width: 135,
    priority: 1,
    getText: ({ paidOn }) => formatDate(paidOn),
    getSortValue: ({ paidOn }) => paidOn,
  },
  {
    name: 'unit',
    width: 130,
    grow: 3,
    priority: 3,
    getText: ({ unitLabel }) => unitLabel,
    getHint: ({ payerName }) => payerName,
  },
  { name: 'method', width: 110, getText: formatMethod },
  {
    name: 'collector',
    width: 130,
    getText: ({ collectorName }) => collectorName,
  },
  {
    name: 'status',
    width: 120,
    priority: 2,
    getSortValue: getReceiptState,
    render: receipt => <ReceiptBadge receipt={receipt} />,
  },
  {
    name: 'amount',
    width: 110,
    priority: 3,
    isNumeric: true,
    getText: receipt => formatReceiptAmount(receipt, project),
    getSortValue: ({ amountCents }) => amountCents,
  },
];

/** The receipt list's RecordTable props. */
export function useReceiptTable() {
  const { t } = useTranslation();
  const project = useProject();
  return {
    label: t('screens.Receipts'),
    columns: useMemo(
      () =>
        createColumns(project).map(column => ({
          ...column,
          label: t(`fees.fields.${column.name}`),
        })),
      [t, project],
    ),
    formatTotal: rows => formatAmount(sumCents(rows, getMovedCents), project),
    bulkActions: [
      {
        label: t('fees.receipt.printSelected'),
        icon: 'print-outline',
        tone: 'blue',
        run: usePrintReceipts(),
      },
      createMailAction('receipt'),
    ],
  };
}
