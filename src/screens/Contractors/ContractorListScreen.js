import { contractors } from '@estatecrew/domain/contractors/contractors.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useMember, useProject } from '../../store/context.js';
import { openScreen } from '../../utils/navigate.js';
import ContractorCard from './components/ContractorCard.js';
import { useContractorTable } from './hooks/useContractorTable.js';

const TABS = ['active', 'archived'];

const renderContractor = ({ item }) => <ContractorCard contractor={item} />;

export default function ContractorListScreen() {
  const { t } = useTranslation();
  const canManage = isManager(useMember());
  const list = useListState({ tabs: TABS });
  return (
    <ListScreen
      title={t('screens.Contractors')}
      subtitle={useProject().name}
      list={list}
      tabs={TABS.map(value => ({
        value,
        label: t(`contractors.tabs.${value}`),
      }))}
      searchPlaceholder={t('contractors.search')}
      data={useRecords(
        'contractors',
        contractors.buildListQuery({ ...list.parameters, status: list.tab }),
      )}
      renderItem={renderContractor}
      table={useContractorTable(canManage)}
      empty={
        <EmptyState
          icon="construct-outline"
          title={t(`contractors.empty.${list.tab}`)}
          hint={t('contractors.emptyHint')}
        />
      }
      addAction={
        canManage && {
          label: t('contractors.new'),
          onPress: () => openScreen('ContractorForm'),
        }
      }
    />
  );
}
