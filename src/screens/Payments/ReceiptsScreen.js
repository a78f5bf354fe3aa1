import { FEE_ROLES, FINANCE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { receipts as receiptEntity } from '@estatecrew/domain/payments/receipts.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { listMethodOptions } from '../../components/records/fees/feeText.js';
import ReceiptCard from '../../components/records/payments/ReceiptCard.js';
import { listDateFilters } from '../../components/sheets/FilterSheet.js';
import { useListHistory } from '../../hooks/lists/useListHistory.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useStaffFilterOptions } from '../../hooks/lists/useStaffFilterOptions.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useReceiptTable } from './hooks/useReceiptTable.js';

const renderReceipt = ({ item }) => <ReceiptCard item={item} />;

export default function ReceiptsScreen() {
  const { t } = useTranslation();
  const list = useListState({
    entity: receiptEntity,
    filterNames: ['from', 'to', 'method', 'collectorId'],
  });
  const { parameters } = list;
  return (
    <ListScreen
      title={t('screens.Receipts')}
      list={list}
      filters={[
        ...listDateFilters(),
        {
          name: 'method',
          label: t('fees.fields.method'),
          options: listMethodOptions(),
        },
        {
          name: 'collectorId',
          label: t('fees.fields.collector'),
          options: useStaffFilterOptions({ roles: FEE_ROLES }),
        },
      ]}
      searchPlaceholder={t('fees.receipt.search')}
      exportProps={{ entity: 'receipts', roles: FINANCE_ROLES }}
      data={useRecords('receipts', receiptEntity.buildListQuery(parameters))}
      history={useListHistory('receipts', parameters)}
      table={useReceiptTable()}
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
