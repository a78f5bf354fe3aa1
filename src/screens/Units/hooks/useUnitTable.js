import {
  canManageFees,
  formatUnitLabel,
} from '@estatecrew/domain/billing/rules.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember, useProject, useRecordMap } from '../../../store/context.js';
import { formatAmount, formatNumberInput } from '../../../utils/money.js';
import {
  createAssignAction,
  createCollectorColumn,
} from '../../../components/records/bills/collectorTableParts.js';
import { useNoticeAction } from '../../../components/records/fees/usePrintNotices.js';
import { createMailAction } from '../../../components/records/mail/mailActions.js';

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

/** The unit list's RecordTable props. `balances` holds what each unit's current residents owe, and `tasksByUnit` all its debtors. */
export function useUnitTable(balances, tasksByUnit) {
  const { t } = useTranslation();
  const project = useProject();
  return {
    label: t('screens.Units'),
    columns: useUnitColumns(balances),
    formatTotal: units =>
      formatAmount(
        sumCents(units, ({ id }) => balances.get(id) ?? 0),
        project,
      ),
    bulkActions: [
      useNoticeAction(({ id }) => tasksByUnit.get(id) ?? []),
      createMailAction('statement', ({ ownerId }) => ownerId),
      canManageFees(useMember()) && createAssignAction('unitIds'),
    ],
  };
}
