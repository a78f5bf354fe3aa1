import { sumCents } from '@estatecrew/domain/money/money.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { describeDifference } from '../../../components/records/fees/feeText.js';
import Badge from '../../../components/ui/Badge.js';
import Button from '../../../components/ui/Button.js';
import {
  defineAmountValue,
  defineInstantValue,
} from '../../../components/table/columnValues.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useProject } from '../../../store/context.js';
import { formatAmount } from '../../../utils/money.js';

function createTables({ t, project, getMemberName, onCount }) {
  const createNameColumn = (name, field, labelKey, priority) => ({
    name,
    label: t(labelKey),
    width: 130,
    grow: 2,
    priority,
    getText: record => getMemberName(record[field]),
  });
  const createAmountColumn = (name, getCents, priority) => ({
    name,
    label: t(`fees.handover.${name}`),
    width: 135,
    priority,
    ...defineAmountValue(getCents, project),
  });
  const formatSum = getCents => rows =>
    formatAmount(sumCents(rows, getCents), project);
  const getHeldCents = ({ cashCents }) => cashCents;
  const getCountedCents = ({ countedCents }) => countedCents;
  return {
    cashBalances: {
      label: t('screens.CollectorCash'),
      formatTotal: formatSum(getHeldCents),
      columns: [
        {
          ...createNameColumn('id', 'id', 'fees.fields.collector', 3),
          getHint: ({ entryCount }) =>
            t('fees.handover.entries', { count: entryCount }),
        },
        onCount && {
          name: 'count',
          label: t('screens.HandoverDetail'),
          width: 140,
          priority: 1,
          getSortValue: ({ entryCount }) => entryCount,
          render: ({ id }) => (
            <Button
              variant="pill"
              tone="green"
              label={t('fees.handover.count')}
              onPress={() => onCount(id)}
            />
          ),
        },
        createAmountColumn('expected', getHeldCents, 2),
      ].filter(Boolean),
    },
    handovers: {
      label: t('fees.handover.history'),
      formatTotal: formatSum(getCountedCents),
      columns: [
        {
          name: 'time',
          label: t('fees.fields.time'),
          width: 150,
          priority: 5,
          ...defineInstantValue('createdAt', project.timeZone),
        },
        createNameColumn(
          'collector',
          'collectorId',
          'fees.fields.collector',
          4,
        ),
        createNameColumn('manager', 'managerId', 'fees.handover.countedBy', 0),
        {
          name: 'difference',
          label: t('fees.handover.difference'),
          width: 140,
          priority: 2,
          getSortValue: ({ differenceCents }) => differenceCents,
          render: ({ differenceCents }) => (
            <Badge {...describeDifference(differenceCents, project)} />
          ),
        },
        createAmountColumn('expected', ({ totals }) => totals.cash, 1),
        createAmountColumn('counted', getCountedCents, 3),
      ],
    },
  };
}

/** The RecordTable props of `entity`, which is `cashBalances` or `handovers`. `onCount(collectorId)` is optional. */
export function useHandoverTable(entity, onCount) {
  const { t } = useTranslation();
  const { setParams } = useNavigation();
  const project = useProject();
  const getMemberName = useMemberName();
  const tables = useMemo(
    () => createTables({ t, project, getMemberName, onCount }),
    [t, project, getMemberName, onCount],
  );
  return { ...tables[entity], onOpen: ({ id }) => setParams({ id, entity }) };
}
