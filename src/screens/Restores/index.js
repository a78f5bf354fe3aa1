import { sumCents } from '@estatecrew/domain/money/money.js';
import { t } from 'i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { formatAmount } from '../../utils/money.js';
import { openScreen } from '../../utils/navigate.js';
import { joinParts } from '../../utils/text.js';
import RestoreCard from './components/RestoreCard.js';

const useWaitingReceipts = () =>
  useRecords('recoveredReceipts', {
    filter: { status: 'waiting' },
    sort: ['collectedAt', 'id'],
  });

const describeReport = ({ payload: { copies } }, { project }) => ({
  subtitle: formatAmount(sumCents(copies), project),
  lines: copies.map(copy =>
    joinParts(
      copy.receiptNo ?? copy.temporaryReceiptNo,
      formatAmount(copy.amountCents, project),
    ),
  ),
});

export default {
  screens: [
    {
      name: 'RecoveredReceipts',
      path: 'recovered-receipts',
      page: {
        group: 'supervision',
        position: 20,
        isShown: ({ records }) => records.recoveredReceipts.size > 0,
      },
      pane: 'RecoveredReceipt',
      roles: ['manager'],
      load: () => import('./RecoveredReceiptsScreen.js'),
    },
    {
      name: 'RecoveredReceipt',
      path: 'recovered-receipts/:id',
      detailOf: 'recoveredReceipts',
      roles: ['manager'],
      load: () => import('./RecoveredReceiptScreen.js'),
    },
  ],
  homeCards: [
    {
      name: 'restore',
      position: 1,
      roles: ['manager'],
      Component: RestoreCard,
    },
  ],
  supervisionSections: [
    {
      name: 'recoveredReceipts',
      titleKey: 'screens.RecoveredReceipts',
      useItems: useWaitingReceipts,
      describeItem: (copy, { project }) => ({
        title: joinParts(
          formatAmount(copy.amountCents, project),
          copy.unitLabel,
        ),
        hint: joinParts(t('screens.RecoveredReceipt'), copy.payerName),

        since: copy.collectedAt,
        entity: 'recoveredReceipts',
        recordId: copy.id,
      }),
      openLabelKey: 'desk.board.review',
      icon: 'receipt-outline',
      tone: 'amber',
      position: 5,
    },
  ],
  supervisionActions: [
    {
      sections: ['recoveredReceipts'],
      scopes: ['section', 'selection'],
      labelKey: 'restores.reviewAll',
      run: () => openScreen('RecoveredReceipts'),
    },
  ],
  queueDescriptions: [
    { entity: 'recoveredReceipts', describeItem: describeReport },
  ],
};
