import { FEE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { parseReceiptNumber } from '@estatecrew/domain/payments/receiptSearch.js';
import { formatReceiptNumber } from '../../../components/records/fees/feeText.js';
import ReceiptBadge from '../../../components/records/payments/ReceiptBadge.js';
import { formatDate } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';

export const SEARCH_SOURCES = [
  {
    entity: 'receipts',
    position: 50,
    roles: FEE_ROLES,
    icon: 'receipt-outline',
    tone: 'green',
    listScreen: 'Receipts',
    hasHistory: true,
    isIdentifier: search => Boolean(parseReceiptNumber(search)),
    describeMatch: (receipt, { project }) => ({
      title: joinParts(
        formatReceiptNumber(receipt),
        formatAmount(receipt.amountCents, project),
      ),
      hint: joinParts(
        receipt.unitLabel,
        receipt.payerName,
        formatDate(receipt.paidOn),
        receipt.receiptNo && receipt.temporaryReceiptNo,
      ),
      accessory: <ReceiptBadge receipt={receipt} />,
    }),
  },
];
