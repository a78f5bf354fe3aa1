import { notices } from '@estatecrew/domain/notices/notices.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { useHistoryPages } from '../../hooks/lists/useHistoryPages.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useNow } from '../../hooks/useNow.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useProject } from '../../store/context.js';
import { openRecord, openScreen } from '../../utils/navigate.js';
import NoticeCard from './components/NoticeCard.js';
import { useNoticeTable } from './hooks/useNoticeTable.js';

const TABS = ['current', 'past'];

const renderNotice = ({ item }) => (
  <NoticeCard notice={item} onPress={() => openRecord('notices', item.id)} />
);

export default function NoticeListScreen() {
  const { t } = useTranslation();
  const project = useProject();
  const list = useListState({ tabs: TABS });
  const parameters = { ...list.parameters, status: list.tab };
  const query = notices.buildListQuery(parameters, { project, now: useNow() });
  const isPast = list.tab === 'past';
  const history = useHistoryPages('notices', parameters, isPast);
  return (
    <ListScreen
      title={t('screens.Notices')}
      subtitle={project.name}
      list={list}
      tabs={TABS.map(value => ({ value, label: t(`notices.tabs.${value}`) }))}
      searchPlaceholder={t('notices.search')}
      data={useRecords('notices', query)}
      history={isPast ? history : undefined}
      renderItem={renderNotice}
      table={useNoticeTable()}
      empty={
        <EmptyState
          icon="megaphone-outline"
          title={t(`notices.empty.${list.tab}`)}
          hint={t('notices.emptyHint')}
        />
      }
      addAction={{
        label: t('commands.createNotice'),
        onPress: () => openScreen('NoticeForm'),
      }}
    />
  );
}
