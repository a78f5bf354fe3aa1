import {
  FEE_ROLES,
  getUnresolvedCents,
} from '@estatecrew/domain/billing/rules.js';
import { t } from 'i18next';
import {
  findUnitLabel,
  formatMethod,
} from '../../components/records/fees/feeText.js';
import { useRecords } from '../../hooks/useRecords.js';
import { formatAmount } from '../../utils/money.js';
import { joinParts } from '../../utils/text.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';
import { SEARCH_SOURCES } from './utils/searchSources.js';

const useOpenExceptions = () =>
  useRecords('paymentExceptions', {
    filter: { status: 'open' },
    sort: ['at', 'id'],
  });

const describeException = (exception, { records, project }) => ({
  title: joinParts(
    formatAmount(getUnresolvedCents(exception), project),
    findUnitLabel(records, exception.unitId),
  ),
  hint: joinParts(t('screens.PaymentException'), formatMethod(exception)),
  since: exception.at,
  memberIds: [exception.collectorId],
  entity: 'paymentExceptions',
  recordId: exception.id,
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
      pane: true,
      roles: FEE_ROLES,
      load: () => import('./HandoverScreen.js'),
    },
    {
      name: 'CollectorCash',
      path: 'cash/:id',
      detailOf: 'cashBalances',
      roles: FEE_ROLES,
      load: () => import('./CollectorCashScreen.js'),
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
  supervisionSections: [
    {
      name: 'paymentExceptions',
      titleKey: 'fees.exceptions.title',
      useItems: useOpenExceptions,
      describeItem: describeException,
      openLabelKey: 'desk.board.settle',
      icon: 'cash-outline',
      tone: 'amber',
      position: 25,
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
  searchSources: SEARCH_SOURCES,
};
