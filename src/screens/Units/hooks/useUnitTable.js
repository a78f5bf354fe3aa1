import {
  canManageFees,
  formatUnitLabel,
} from '@estatecrew/domain/billing/rules.js';
import { groupByField } from '@estatecrew/domain/ledger/lookups.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { listCollectionTasks } from '@estatecrew/domain/payments/collectionTasks.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday.js';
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

/** Returns `listDebtors(unit)`. Only a selection calls it, so its first call builds the accounts. */
function useDebtorReader() {
  const units = useRecordMap('units');
  const residents = useRecordMap('residents');
  const bills = useRecordMap('bills');
  const credits = useRecordMap('credits');
  const paymentExceptions = useRecordMap('paymentExceptions');
  const today = useToday();
  return useMemo(() => {
    const records = { units, residents, bills, credits, paymentExceptions };
    let tasksByUnit = null;
    return ({ id }) => {
      tasksByUnit ??= groupByField(
        listCollectionTasks(records, today),
        'unitId',
      );
      return tasksByUnit.get(id) ?? [];
    };
  }, [units, residents, bills, credits, paymentExceptions, today]);
}

/** The unit list's RecordTable props. `balances` comes from useUnitBalances. */
export function useUnitTable(balances) {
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
      useNoticeAction(useDebtorReader()),
      createMailAction('statement', ({ ownerId }) => ownerId),
      canManageFees(useMember()) && createAssignAction('unitIds'),
    ],
  };
}
