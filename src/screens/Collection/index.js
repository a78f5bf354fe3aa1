import { FEE_ROLES, isBillOpen } from '@estatecrew/domain/billing/rules.js';
import { runQuery } from '@estatecrew/domain/core/query.js';
import { t } from 'i18next';
import { findUnitLabel } from '../../components/records/fees/feeText.js';
import CollectionCard from './components/CollectionCard.js';

const listDeadlines = ({ records, member }) =>
  runQuery(records.visits.values(), {
    filter: { collectorId: member.id, remindAt: { ne: null } },
  })
    .filter(({ unitId }) =>
      [...records.bills.values()].some(
        bill => bill.unitId === unitId && isBillOpen(bill),
      ),
    )
    .map(({ unitId, remindAt, note }) => ({
      kind: 'payment-promise',
      at: remindAt,
      title: t('reminderKinds.payment-promise', {
        unit: findUnitLabel(records, unitId),
      }),
      body: note ?? '',
      entity: 'units',
      recordId: unitId,
    }));

export default {
  screens: [
    {
      name: 'Collection',
      path: 'collection',
      page: { group: 'fees', position: 10, labelKey: 'fees.tiles.Collection' },
      roles: FEE_ROLES,
      load: () => import('./CollectionScreen.js'),
    },
  ],
  tiles: [
    {
      screen: 'Collection',
      labelKey: 'fees.tiles.Collection',
      icon: 'wallet',
      tone: 'green',
      section: 'work',
      position: 80,
      roles: FEE_ROLES,
    },
  ],
  homeCards: [
    {
      name: 'collection',
      Component: CollectionCard,
      roles: FEE_ROLES,
      position: 50,
    },
  ],
  deadlines: [{ listDeadlines, roles: FEE_ROLES }],
};
