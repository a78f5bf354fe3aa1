import {
  recoveredReceipts,
  RECOVERY_STATUSES,
} from '@estatecrew/domain/restores/recoveredReceipts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import Button from '../../components/ui/Button.js';
import Note from '../../components/ui/Note.js';
import { useHistoryPages } from '../../hooks/lists/useHistoryPages.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useRecords } from '../../hooks/useRecords.js';
import AcceptSheet from './components/AcceptSheet.js';
import RecoveredReceiptCard from './components/RecoveredReceiptCard.js';
import { useRecoveryTable } from './hooks/useRecoveryTable.js';

const renderCard = ({ item }) => <RecoveredReceiptCard item={item} />;

export default function RecoveredReceiptsScreen() {
  const { t } = useTranslation();
  const list = useListState({
    entity: recoveredReceipts,
    tabs: RECOVERY_STATUSES,
  });
  const parameters = { status: list.tab };
  const copies = useRecords(
    'recoveredReceipts',
    recoveredReceipts.buildListQuery(parameters),
  );
  // A report that arrives while the sheet is open is not accepted unseen.
  const [selectedCopies, setSelectedCopies] = useState(null);
  const isWaiting = list.tab === 'waiting';
  const canAccept = isWaiting && copies.length > 0;
  const isWide = useIsWide();
  const acceptAction = {
    icon: 'checkmark',
    label: t('restores.acceptAll'),
    onPress: () => setSelectedCopies(copies),
  };
  return (
    <ListScreen
      title={t('screens.RecoveredReceipts')}
      list={list}
      tabs={RECOVERY_STATUSES.map(value => ({
        value,
        label: t(`restores.statuses.${value}`),
      }))}
      header={canAccept && <Note text={t('restores.hint')} />}
      data={copies}
      history={useHistoryPages('recoveredReceipts', parameters, !isWaiting)}
      table={useRecoveryTable(list.tab)}
      renderItem={renderCard}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t('restores.empty')}
          hint={t('restores.emptyHint')}
        />
      }
      actions={[canAccept && isWide && acceptAction]}
      footer={canAccept && !isWide && <Button grow {...acceptAction} />}
    >
      {selectedCopies && (
        <AcceptSheet
          records={selectedCopies}
          onClose={() => setSelectedCopies(null)}
        />
      )}
    </ListScreen>
  );
}
