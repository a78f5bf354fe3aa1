import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useProject } from '../../store/context.js';
import SearchPanel from './components/SearchPanel.js';

export default function SearchScreen() {
  const { t } = useTranslation();
  const { search, setSearch } = useListState({});
  return (
    <Screen
      scrolls={false}
      title={t('screens.Search')}
      subtitle={useProject().name}
    >
      <SearchPanel text={search} onChangeText={setSearch} />
    </Screen>
  );
}
