import { FEE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { useRecords } from '../../hooks/useRecords.js';
import { formatAmount } from '../../utils/money.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';

const useOpenExceptions = () =>
  useRecords('paymentExceptions', {
    filter: { status: 'open' },
    sort: ['at', 'id'],
  });

export default {
  screens: [
    {
      name: 'Receipts',
      path: 'receipts',
      page: { group: 'fees', position: 30 },
      pane: 'Receipt',
      roles: FEE_ROLES,
      load: () => import('./ReceiptsScreen.js'),
    },
    {
      name: 'Receipt',
      path: 'receipts/:id',
      detailOf: 'receipts',
      roles: FEE_ROLES,
      load: () => import('./ReceiptScreen.js'),
    },
    {
      name: 'Handover',
      path: 'handover',
      page: { group: 'fees', position: 40 },
      roles: FEE_ROLES,
      load: () => import('./HandoverScreen.js'),
    },
    {
      name: 'HandoverDetail',
      path: 'handovers/:id',
      detailOf: 'handovers',
      roles: FEE_ROLES,
      load: () => import('./HandoverDetailScreen.js'),
    },
    {
      name: 'PaymentException',
      path: 'payment-exceptions/:id',
      detailOf: 'paymentExceptions',
      roles: FEE_ROLES,
      load: () => import('./PaymentExceptionScreen.js'),
    },
  ],
  tiles: [
    {
      screen: 'Handover',
      labelKey: 'fees.tiles.Handover',
      icon: 'cash',
      tone: 'green',
      section: 'admin',
      position: 160,
      roles: ['manager'],
    },
  ],
  supervisionSections: [
    {
      name: 'paymentExceptions',
      titleKey: 'fees.exceptions.title',
      useItems: useOpenExceptions,
      load: () => import('./components/ExceptionCard.js'),
      position: 60,
    },
  ],
  openWork: [
    {
      labelKey: 'fees.handover.openWork',
      hintKey: 'fees.handover.openWorkHint',
      isTransferable: false,
      countOpenWork: (records, userId) =>
        records.cashBalances.get(userId)?.cashCents ?? 0,
      formatCount: formatAmount,
    },
  ],
  queueDescriptions: QUEUE_DESCRIPTIONS,
};
