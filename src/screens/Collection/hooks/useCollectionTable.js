import {
  canManageFees,
  formatUnitLabel,
} from '@estatecrew/domain/billing/rules.js';
import { DAY_MS, getElapsedMs } from '@estatecrew/domain/core/time.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createAssignAction } from '../../../components/records/bills/collectorTableParts.js';
import {
  formatResidentRole,
  formatVisit,
} from '../../../components/records/fees/feeText.js';
import { useNoticeAction } from '../../../components/records/fees/usePrintNotices.js';
import { createMailAction } from '../../../components/records/mail/mailActions.js';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMember, useProject } from '../../../store/context.js';
import { formatDayAndMonth } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';

function LastContact({ task: { resident, lastVisit, heldCents } }) {
  const { t } = useTranslation();
  const today = useToday();
  if (heldCents > 0) {
    return <Badge tone="amber" label={t('fees.fields.held')} />;
  }
  if (resident.dispute) {
    return <Badge tone="red" label={t('fees.collection.states.disputed')} />;
  }
  if (resident.promise?.promisedOn < today) {
    return <Badge tone="amber" label={t('fees.visit.promiseBroken')} />;
  }
  if (resident.promise) {
    const date = formatDayAndMonth(resident.promise.promisedOn);
    return (
      <Badge tone="blue" label={t('fees.visit.promisedShort', { date })} />
    );
  }
  return (
    <AppText variant="detail" numberOfLines={1}>
      {lastVisit?.outcome === 'not-home' ? formatVisit(lastVisit) : '—'}
    </AppText>
  );
}

function createColumns(t, project, today) {
  const countOverdueDays = ({ bills }) =>
    getElapsedMs(bills[0].dueDate, today) / DAY_MS;
  const createAmountColumn = (name, field, priority) => ({
    name,
    width: 105,
    priority,
    isNumeric: true,
    getText: task => formatAmount(task[field], project),
    getSortValue: task => task[field],
  });
  return [
    {
      name: 'unit',
      width: 125,
      grow: 2,
      priority: 5,
      getText: ({ unit }) => formatUnitLabel(unit),
    },
    {
      name: 'payer',
      width: 115,
      grow: 3,
      priority: 4,
      getText: ({ resident }) => resident.name,
      getHint: ({ id, unit, resident }) =>
        id !== unit.ownerId && formatResidentRole(resident, today),
    },
    {
      name: 'lastContact',
      width: 135,
      priority: 1,
      getSortValue: ({ resident, lastVisit }) =>
        lastVisit?.createdAt ?? (resident.dispute ?? resident.promise)?.at,
      render: task => <LastContact task={task} />,
    },
    {
      name: 'oldest',
      width: 90,
      priority: 2,
      isNumeric: true,
      getText: task =>
        countOverdueDays(task) > 0
          ? t('fees.collection.days', { count: countOverdueDays(task) })
          : '—',
      getSortValue: countOverdueDays,
    },
    createAmountColumn('overdue', 'overdueCents', 0),
    createAmountColumn('balance', 'balanceCents', 3),
  ].map(column => ({ ...column, label: t(`fees.fields.${column.name}`) }));
}

/** The RecordTable props of the collection tasks. */
export function useCollectionTable() {
  const { t } = useTranslation();
  const project = useProject();
  const today = useToday();
  const formatSum = (tasks, field) =>
    formatAmount(
      sumCents(tasks, task => task[field]),
      project,
    );
  return {
    label: t('screens.Collection'),
    columns: useMemo(
      () => createColumns(t, project, today),
      [t, project, today],
    ),
    formatTotal: tasks =>
      t('fees.collection.total', {
        overdue: formatSum(tasks, 'overdueCents'),
        balance: formatSum(tasks, 'balanceCents'),
      }),
    bulkActions: [
      useNoticeAction(task => [task]),
      createMailAction('demand'),
      createMailAction('statement'),
      canManageFees(useMember()) &&
        createAssignAction('unitIds', ({ unit }) => unit.id),
    ],
  };
}
