import { sumCents } from '@estatecrew/domain/money/money.js';
import { useRecords } from '../../hooks/useRecords.js';
import { formatAmount } from '../../utils/money.js';
import { joinParts } from '../../utils/text.js';
import RestoreCard from './components/RestoreCard.js';
import ReviewAllButton from './components/ReviewAllButton.js';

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
      load: () => import('./components/RecoveredReceiptCard.js'),
      Action: ReviewAllButton,
      position: 5,
    },
  ],
  queueDescriptions: [
    { entity: 'recoveredReceipts', describeItem: describeReport },
  ],
};
