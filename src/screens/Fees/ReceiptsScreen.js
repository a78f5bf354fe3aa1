import { createComparator } from '@estatecrew/domain/core/query.js';
import { addDays } from '@estatecrew/domain/core/time.js';
import { payments as paymentEntity } from '@estatecrew/domain/fees/payments.js';
import { FEE_ROLES } from '@estatecrew/domain/fees/rules.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.js';
import FilterSheet, { listFilterLabels } from '../../components/FilterSheet.js';
import RecordList from '../../components/RecordList.js';
import Screen from '../../components/Screen.js';
import SearchBar from '../../components/SearchBar.js';
import { useAssigneeOptions } from '../../hooks/useAssigneeOptions.js';
import { useHistoryPages } from '../../hooks/useHistoryPages.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { openRecord } from '../../navigation/navigate.js';
import { useProject, useRecordMap } from '../../store/context.js';
import { formatDateTime } from '../../utils/dates.js';
import EmptyList from './EmptyList.js';
import MoneyRow from './MoneyRow.js';
import PaymentBadge from './PaymentBadge.js';
import {
  findUnitLabel,
  formatMethod,
  formatReceiptNumber,
  joinFacts,
  listMethodOptions,
} from './wording.js';

const DAY_COUNTS = [1, 7, 30];
const compareNewestFirst = createComparator({
  sort: ['at', 'id'],
  isDescending: true,
});

export default function ReceiptsScreen() {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const today = useToday();
  const units = useRecordMap('units');
  const [search, setSearch] = useState('');
  const [filterValues, setFilterValues] = useState({});
  const [isFiltering, setIsFiltering] = useState(false);
  const filters = [
    {
      name: 'from',
      label: t('fees.fields.paidOn'),
      options: DAY_COUNTS.map(count => ({
        value: addDays(today, 1 - count),
        label:
          count === 1
            ? t('fees.receipt.today')
            : t('fees.receipt.lastDays', { dayCount: count }),
      })),
    },
    {
      name: 'method',
      label: t('fees.fields.method'),
      options: listMethodOptions(),
    },
    {
      name: 'collectorId',
      label: t('fees.fields.collector'),
      options: useAssigneeOptions({ roles: FEE_ROLES }),
    },
  ];
  const filterText = joinFacts(...listFilterLabels(filters, filterValues));
  const parameters = { ...filterValues, search: search.trim() || undefined };
  const query = paymentEntity.buildListQuery(parameters);
  const history = useHistoryPages('payments', parameters);
  // A resident's temporary receipt may have become an exception, which has the same fields.
  useHistoryPages(
    'paymentExceptions',
    { search: parameters.search },
    Boolean(parameters.search),
  );
  const payments = useRecords('payments', query);
  const exceptions = useRecords('paymentExceptions', query);
  const receipts = useMemo(
    () => payments.concat(exceptions).sort(compareNewestFirst),
    [payments, exceptions],
  );

  return (
    <Screen
      scrolls={false}
      title={t('screens.Receipts')}
      subtitle={filterText}
      actions={[
        {
          icon: 'filter',
          label: t('common.filters'),
          onPress: () => setIsFiltering(true),
        },
      ]}
    >
      <RecordList
        data={receipts}
        history={history}
        header={
          <SearchBar
            value={search}
            onChange={setSearch}
            placeholder={t('fees.receipt.search')}
          />
        }
        empty={
          <EmptyList
            isFiltered={Boolean(search || filterText)}
            icon="receipt-outline"
            title={t('fees.payment.empty')}
            hint={t('fees.receipt.emptyHint')}
          />
        }
        renderItem={({ item }) => (
          <Card>
            <MoneyRow
              title={formatReceiptNumber(item)}
              hint={`${joinFacts(findUnitLabel({ units }, item.unitId), formatMethod(item))}\n${formatDateTime(item.at, timeZone)}`}
              amountCents={item.amountCents}
              badge={<PaymentBadge payment={item} />}
              onPress={() => openRecord('payments', item.id)}
            />
          </Card>
        )}
      />
      {isFiltering && (
        <FilterSheet
          filters={filters}
          values={filterValues}
          onChange={setFilterValues}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}
