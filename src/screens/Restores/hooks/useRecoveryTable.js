import { sumCents } from '@estatecrew/domain/money/money.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatCharge,
  formatMethod,
} from '../../../components/records/fees/feeText.js';
import { defineAmountValue } from '../../../components/table/columnValues.js';
import { useProject } from '../../../store/context.js';
import { formatDate } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';
import AcceptSheet from '../components/AcceptSheet.js';
import DismissSheet from '../components/DismissSheet.js';
import {
  getFirstNumber,
  getNetCents,
  listMarks,
} from '../utils/recoveryText.js';

const createColumns = (t, project) => [
  {
    name: 'receiptNo',
    label: t('restores.firstReceiptNo'),
    width: 165,
    priority: 4,
    getText: getFirstNumber,
    getHint: ({ paidOn }) => formatDate(paidOn),
  },
  {
    name: 'unit',
    label: t('fees.fields.unit'),
    width: 130,
    grow: 2,
    priority: 3,
    getText: ({ unitLabel }) => unitLabel,
    getHint: ({ payerName }) => payerName,
  },
  {
    name: 'item',
    label: t('fees.fields.item'),
    width: 130,
    grow: 3,
    getText: ({ shares }) => joinParts(...shares.map(formatCharge)),
  },
  {
    name: 'collector',
    label: t('fees.fields.collector'),
    width: 120,
    priority: 1,
    getText: ({ collectorName }) => collectorName,
    getHint: formatMethod,
  },
  {
    name: 'marks',
    label: t('restores.laterEvents'),
    width: 130,
    grow: 2,
    priority: 2,
    getText: copy => joinParts(...listMarks(copy).map(({ label }) => label)),
  },
  {
    name: 'amount',
    label: t('fees.fields.amount'),
    width: 100,
    priority: 1,
    ...defineAmountValue(({ amountCents }) => amountCents, project),
  },
  {
    name: 'net',
    label: t('restores.net'),
    width: 120,
    priority: 3,
    ...defineAmountValue(getNetCents, project),
  },
];

/** The RecordTable props of the recovered receipts in `status`. */
export function useRecoveryTable(status) {
  const { t } = useTranslation();
  const project = useProject();
  const decisions = [
    {
      label: t('commands.acceptRecoveredReceipts'),
      icon: 'checkmark',
      tone: 'green',
      maxCount: Infinity,
      renderSheet: props => <AcceptSheet {...props} />,
    },
    {
      label: t('commands.dismissRecoveredReceipts'),
      icon: 'close',
      tone: 'red',
      renderSheet: props => <DismissSheet {...props} />,
    },
  ];
  return {
    label: t('screens.RecoveredReceipts'),
    columns: useMemo(() => createColumns(t, project), [t, project]),
    formatTotal: rows => formatAmount(sumCents(rows, getNetCents), project),
    bulkActions: status === 'waiting' ? decisions : [],
  };
}
