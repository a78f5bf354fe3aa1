import { runQuery } from '@estatecrew/domain/core/query.js';
import { FEE_ROLES, isBillOpen } from '@estatecrew/domain/fees/rules.js';
import { t } from 'i18next';
import { useRecords } from '../../hooks/useRecords.js';
import CollectionCard from './CollectionCard.js';
import { findUnitLabel } from './feeText.js';
import { QUEUE_DESCRIPTIONS } from './queueDescriptions.js';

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

const useOpenExceptions = () =>
  useRecords('paymentExceptions', {
    filter: { status: 'open' },
    sort: ['at', 'id'],
  });

export default {
  screens: [
    {
      name: 'Collection',
      path: 'collection',
      roles: FEE_ROLES,
      load: () => import('./CollectionScreen.js'),
    },
    {
      name: 'Units',
      path: 'units',
      roles: FEE_ROLES,
      load: () => import('./UnitsScreen.js'),
    },
    {
      name: 'UnitForm',
      path: 'units/edit',
      roles: ['manager'],
      load: () => import('./UnitFormScreen.js'),
    },
    {
      name: 'UnitDetail',
      path: 'units/:id',
      roles: FEE_ROLES,
      load: () => import('./UnitDetailScreen.js'),
    },
    {
      name: 'Bills',
      path: 'bills',
      roles: ['manager'],
      load: () => import('./BillsScreen.js'),
    },
    {
      name: 'BillForm',
      path: 'bills/edit',
      roles: ['manager'],
      load: () => import('./BillFormScreen.js'),
    },
    {
      name: 'GenerateBills',
      path: 'bills/generate',
      roles: ['manager'],
      load: () => import('./GenerateBillsScreen.js'),
    },
    {
      name: 'BillDetail',
      path: 'bills/:id',
      roles: FEE_ROLES,
      load: () => import('./BillDetailScreen.js'),
    },
    {
      name: 'Receipts',
      path: 'receipts',
      roles: FEE_ROLES,
      load: () => import('./ReceiptsScreen.js'),
    },
    {
      name: 'Receipt',
      path: 'receipts/:id',
      roles: FEE_ROLES,
      load: () => import('./ReceiptScreen.js'),
    },
    {
      name: 'Handover',
      path: 'handover',
      roles: FEE_ROLES,
      load: () => import('./HandoverScreen.js'),
    },
    {
      name: 'PaymentException',
      path: 'payment-exceptions/:id',
      roles: FEE_ROLES,
      load: () => import('./PaymentExceptionScreen.js'),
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
    {
      screen: 'Units',
      labelKey: 'fees.tiles.Units',
      icon: 'business',
      tone: 'cyan',
      section: 'admin',
      position: 140,
      roles: ['manager'],
    },
    {
      screen: 'Bills',
      labelKey: 'fees.tiles.Bills',
      icon: 'receipt',
      tone: 'blue',
      section: 'admin',
      position: 150,
      roles: ['manager'],
    },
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
  homeCards: [
    {
      name: 'collection',
      Component: CollectionCard,
      roles: FEE_ROLES,
      position: 50,
    },
  ],
  orderFields: [
    {
      name: 'unit',
      precedesLocation: true,
      load: () => import('./OrderUnitField.js'),
    },
  ],
  orderLinks: [{ name: 'unit', load: () => import('./OrderUnitLink.js') }],
  supervisionSections: [
    {
      name: 'paymentExceptions',
      titleKey: 'fees.exceptions.title',
      useItems: useOpenExceptions,
      load: () => import('./ExceptionCard.js'),
      position: 60,
    },
  ],
  queueDescriptions: QUEUE_DESCRIPTIONS,
  deadlines: [{ listDeadlines, roles: FEE_ROLES }],
  openWork: [
    {
      labelKey: 'fees.openWork',
      countOpenWork: (records, collectorId) =>
        runQuery(records.bills.values(), {
          filter: { collectorId, closedAt: null },
        }).length,
    },
  ],
};
