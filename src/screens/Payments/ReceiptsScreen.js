import { createComparator } from '@estatecrew/domain/core/query.js';
import { addDays } from '@estatecrew/domain/core/time.js';
import { payments as paymentEntity } from '@estatecrew/domain/payments/payments.js';
import { FEE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { useAssigneeOptions } from '../../hooks/forms/useAssigneeOptions.js';
import { useHistoryPages } from '../../hooks/lists/useHistoryPages.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { listMethodOptions } from '../../components/records/fees/feeText.js';
import ReceiptCard from '../../components/records/fees/ReceiptCard.js';

const DAY_COUNTS = [1, 7, 30];
const compareNewestFirst = createComparator({
  sort: ['at', 'id'],
  isDescending: true,
});

const renderReceipt = ({ item }) => <ReceiptCard item={item} />;

export default function ReceiptsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const list = useListState({
    entity: paymentEntity,
    filterNames: ['from', 'method', 'collectorId'],
  });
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
  const { parameters } = list;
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
    <ListScreen
      title={t('screens.Receipts')}
      list={list}
      filters={filters}
      searchPlaceholder={t('fees.receipt.search')}
      exportProps={{ entity: 'payments' }}
      data={receipts}
      history={history}
      renderItem={renderReceipt}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t('fees.payment.empty')}
          hint={t('fees.receipt.emptyHint')}
        />
      }
    />
  );
}
