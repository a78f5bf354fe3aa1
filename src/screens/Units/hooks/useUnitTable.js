import {
  canManageFees,
  formatUnitLabel,
} from '@estatecrew/domain/billing/rules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { openRecord } from '../../../utils/navigate.js';
import { useMember, useProject, useRecordMap } from '../../../store/context.js';
import { formatAmount, formatNumberInput } from '../../../utils/money.js';
import {
  createAssignAction,
  createCollectorColumn,
} from '../../../components/records/fees/collectorTableParts.js';
import { usePrintNotices } from './usePrintNotices.js';

const MAX_NOTICE_COUNT = 500;

function useUnitColumns(balances) {
  const { t } = useTranslation();
  const project = useProject();
  const members = useRecordMap('members');
  return useMemo(
    () =>
      [
        {
          name: 'unit',
          width: 170,
          grow: 3,
          priority: 3,
          getText: formatUnitLabel,
        },
        {
          name: 'ownerName',
          width: 150,
          grow: 3,
          priority: 1,
          getText: unit => unit.ownerName,
        },
        {
          name: 'ownerPhone',
          width: 130,
          priority: 1,
          getText: unit => unit.ownerPhone,
        },
        createCollectorColumn(members),
        {
          name: 'floorAreaM2',
          width: 160,
          isNumeric: true,
          getText: unit => formatNumberInput(unit.floorAreaM2),
          getSortValue: unit => unit.floorAreaM2,
        },
        {
          name: 'balance',
          width: 120,
          priority: 2,
          isNumeric: true,
          getText: ({ id }) => formatAmount(balances.get(id) ?? 0, project),
          getSortValue: ({ id }) => balances.get(id) ?? 0,
        },
      ].map(column => ({ ...column, label: t(`fees.fields.${column.name}`) })),
    [t, project, members, balances],
  );
}

/** The unit list's RecordTable props. `balances` holds the cents of each unit that owes any. */
export function useUnitTable(balances) {
  const { t } = useTranslation();
  return {
    label: t('screens.Units'),
    columns: useUnitColumns(balances),
    onOpen: ({ id }) => openRecord('units', id),
    bulkActions: [
      {
        label: t('desk.units.printNotices'),
        icon: 'print-outline',
        tone: 'amber',
        maxCount: MAX_NOTICE_COUNT,
        isAllowed: ({ id }) => balances.has(id),
        requirement: t('desk.units.noticeRequirement'),
        run: usePrintNotices(),
      },
      canManageFees(useMember()) && createAssignAction('unitIds'),
    ],
  };
}
