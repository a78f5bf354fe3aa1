import { runQuery } from '@estatecrew/domain/core/query.js';
import { FEE_ROLES, isBillOpen } from '@estatecrew/domain/fees/rules.js';
import { t } from 'i18next';
import { useRecords } from '../../hooks/useRecords.js';
import CollectionCard from './CollectionCard.js';
import { QUEUE_DESCRIPTIONS } from './queueDescriptions.js';
import { findUnitLabel } from './wording.js';

const MANAGER = ['manager'];

const createScreen = (name, path, load, roles = FEE_ROLES) => ({
  name,
  path,
  load,
  roles,
});

const createTile = (screen, icon, tone, position, roles) => ({
  screen,
  labelKey: `fees.tiles.${screen}`,
  icon,
  tone,
  section: position < 100 ? 'work' : 'admin',
  position,
  roles,
});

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
    createScreen(
      'Collection',
      'collection',
      () => import('./CollectionScreen.js'),
    ),
    createScreen('Units', 'units', () => import('./UnitsScreen.js')),
    createScreen(
      'UnitForm',
      'units/edit',
      () => import('./UnitFormScreen.js'),
      MANAGER,
    ),
    createScreen(
      'UnitDetail',
      'units/:id',
      () => import('./UnitDetailScreen.js'),
    ),
    createScreen('Bills', 'bills', () => import('./BillsScreen.js'), MANAGER),
    createScreen(
      'BillForm',
      'bills/edit',
      () => import('./BillFormScreen.js'),
      MANAGER,
    ),
    createScreen(
      'GenerateBills',
      'bills/generate',
      () => import('./GenerateBillsScreen.js'),
      MANAGER,
    ),
    createScreen(
      'BillDetail',
      'bills/:id',
      () => import('./BillDetailScreen.js'),
    ),
    createScreen('Receipts', 'receipts', () => import('./ReceiptsScreen.js')),
    createScreen('Receipt', 'receipts/:id', () => import('./ReceiptScreen.js')),
    createScreen('Handover', 'handover', () => import('./HandoverScreen.js')),
    createScreen(
      'PaymentException',
      'payment-exceptions/:id',
      () => import('./PaymentExceptionScreen.js'),
    ),
  ],
  tiles: [
    createTile('Collection', 'wallet', 'green', 80, FEE_ROLES),
    createTile('Units', 'business', 'cyan', 140, MANAGER),
    createTile('Bills', 'receipt', 'blue', 150, MANAGER),
    createTile('Handover', 'cash', 'green', 160, MANAGER),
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
