import { MAX_LINE_COUNT } from '@estatecrew/domain/bank/commands.js';
import { isLineOpen } from '@estatecrew/domain/bank/entities.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import { defineAmountValue } from '../../../components/table/columnValues.js';
import { useProject } from '../../../store/context.js';
import { formatDayAndMonth } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';
import ReasonBadge from '../components/ReasonBadge.js';
import { useBankActions } from './useBankActions.js';

const renderLabel = text => (
  <AppText variant="label" numberOfLines={1}>
    {text}
  </AppText>
);

function useLineColumns({ formatUnits, formatResult }, onOpen) {
  const { t } = useTranslation();
  const project = useProject();
  return useMemo(
    () =>
      [
        {
          name: 'date',
          width: 76,
          grow: 0,
          priority: 4,
          // It names the row, and many lines share a date.
          getText: line =>
            joinParts(
              formatDayAndMonth(line.date),
              line.payerName ?? line.text,
            ),
          getSortValue: ({ date }) => date,
          render: ({ date }) => renderLabel(formatDayAndMonth(date)),
        },
        {
          name: 'payerName',
          width: 110,
          grow: 2,
          priority: 2,
          getText: line => line.payerName,
        },
        {
          name: 'text',
          width: 170,
          grow: 3,
          priority: 1,
          getText: line => line.text,
        },
        {
          name: 'amountCents',
          width: 96,
          grow: 0,
          priority: 3,
          ...defineAmountValue(({ amountCents }) => amountCents, project),
        },
        {
          name: 'unit',
          width: 150,
          priority: 3,
          getText: formatUnits,
          render: line =>
            line.status === 'unmatched' ? (
              <Button
                variant="pill"
                icon="search"
                tabIndex={-1}
                label={t('bank.chooseUnit')}
                onPress={() => onOpen(line)}
              />
            ) : (
              renderLabel(formatUnits(line))
            ),
        },
        {
          name: 'reason',
          width: 150,
          grow: 0,
          getText: ({ reason }) => t(`bank.reasons.${reason}`),
          render: line => <ReasonBadge line={line} />,
        },
        {
          name: 'result',
          width: 140,
          getText: formatResult,
          render: line => (
            <AppText variant="detail" numberOfLines={2}>
              {formatResult(line)}
            </AppText>
          ),
        },
      ].map(column => ({ ...column, label: t(`bank.columns.${column.name}`) })),
    [t, project, formatUnits, formatResult, onOpen],
  );
}

/** The RecordTable props of bank lines. `lineText` comes from useLineText, and `onOpen` is memoized. */
export function useLineTable(lineText, onOpen) {
  const { t } = useTranslation();
  const project = useProject();
  const { postMatchedLines, setIgnored } = useBankActions();
  return {
    label: t('sheets.bankLines'),
    columns: useLineColumns(lineText, onOpen),
    onOpen,
    formatTotal: lines => formatAmount(sumCents(lines), project),
    bulkActions: [
      {
        label: t('bank.post'),
        icon: 'checkmark',
        tone: 'green',
        maxCount: MAX_LINE_COUNT,
        isAllowed: ({ status }) => status === 'matched',
        requirement: t('bank.postRequirement'),
        run: postMatchedLines,
      },
      {
        label: t('bank.statuses.ignored'),
        icon: 'remove-circle-outline',
        maxCount: MAX_LINE_COUNT,
        isAllowed: isLineOpen,
        requirement: t('bank.ignoreRequirement'),
        run: lines => setIgnored(lines, true),
      },
    ],
  };
}
