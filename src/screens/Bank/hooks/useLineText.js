import { bankLines, listUnitIds } from '@estatecrew/domain/bank/entities.js';
import {
  allocatePayment,
  formatUnitLabel,
  getBalanceCents,
} from '@estatecrew/domain/billing/rules.js';
import { groupByField } from '@estatecrew/domain/ledger/lookups.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/useRecords.js';
import { useProject, useRecordMap } from '../../../store/context.js';
import { formatAmount } from '../../../utils/money.js';
import { formatList, joinParts } from '../../../utils/text.js';

/** By id, the `{ settledCount, creditCents }` that posting the matched `lines` in order would give. */
function predictResults(lines, openBills) {
  const billsByAccount = groupByField(openBills, 'residentId');
  const paidCentsByAccount = new Map();
  return new Map(
    lines.map(({ id, residentId, amountCents }) => {
      const bills = billsByAccount.get(residentId) ?? [];
      const countSettled = cents =>
        allocatePayment(bills, cents).filter(
          share => share.amountCents === getBalanceCents(share.bill),
        ).length;
      const earlierCents = paidCentsByAccount.get(residentId) ?? 0;
      const paidCents = earlierCents + amountCents;
      paidCentsByAccount.set(residentId, paidCents);
      return [
        id,
        {
          settledCount: countSettled(paidCents) - countSettled(earlierCents),
          creditCents: Math.min(
            amountCents,
            paidCents - sumCents(bills, getBalanceCents),
          ),
        },
      ];
    }),
  );
}

/** Returns `formatUnits(line)`, and `formatResult(line)`: its receipts, or what posting it would do. */
export function useLineText() {
  const { t } = useTranslation();
  const project = useProject();
  const units = useRecordMap('units');
  const matchedLines = useRecords(
    'bankLines',
    bankLines.buildListQuery({ status: 'matched' }),
  );
  const openBills = useRecords('bills', { filter: { closedAt: null } });
  return useMemo(() => {
    const results = predictResults(matchedLines, openBills);
    return {
      formatUnits: line =>
        formatList(
          listUnitIds(line).map(id => formatUnitLabel(units.get(id) ?? {})),
        ),
      formatResult({ id, parts }) {
        if (!results.has(id)) {
          return formatList(
            parts.map(({ receiptNo }) =>
              t('bank.results.receipt', { receiptNo }),
            ),
          );
        }
        const { settledCount: count, creditCents } = results.get(id);
        return (
          joinParts(
            creditCents > 0 &&
              t('bank.results.credit', {
                amount: formatAmount(creditCents, project),
              }),
            count > 0 && t('bank.results.settles', { count }),
          ) || t('bank.results.partPayment')
        );
      },
    };
  }, [t, project, units, matchedLines, openBills]);
}
