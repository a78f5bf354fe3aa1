import { checkRounds } from '@estatecrew/domain/checks/rounds/rounds.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import RoundCard from '../../components/records/checks/RoundCard.js';
import { useListHistory } from '../../hooks/lists/useListHistory.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useProject } from '../../store/context.js';
import { useCheckTable } from './hooks/useCheckTable.js';

const COLUMN_NAMES = ['name', 'dueDate', 'progress', 'failed', 'status'];

const renderRound = ({ item }) => <RoundCard item={item} />;

export default function RoundListScreen() {
  const { t } = useTranslation();
  const list = useListState({ entity: checkRounds });
  return (
    <ListScreen
      title={t('screens.CheckRounds')}
      subtitle={useProject().name}
      list={list}
      searchPlaceholder={t('rounds.search')}
      data={useRecords(
        'checkRounds',
        checkRounds.buildListQuery(list.parameters),
      )}
      history={useListHistory('checkRounds', list.parameters)}
      renderItem={renderRound}
      table={useCheckTable(t('screens.CheckRounds'), COLUMN_NAMES)}
      empty={
        <EmptyState
          icon="repeat"
          title={t('rounds.empty')}
          hint={t('rounds.emptyHint')}
        />
      }
    />
  );
}
