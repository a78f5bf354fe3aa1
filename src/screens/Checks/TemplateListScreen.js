import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openScreen } from '../../utils/navigate.js';
import { useProject } from '../../store/context.js';
import TemplateCard from './components/setup/TemplateCard.js';
import { useTemplateTable } from './hooks/useTemplateTable.js';

const TABS = ['active', 'archived'];

const renderTemplate = ({ item }) => <TemplateCard template={item} />;

export default function TemplateListScreen() {
  const { t } = useTranslation();
  const list = useListState({ tabs: TABS });
  const { tab } = list;
  const templates = useRecords('templates', {
    filter: { archivedAt: tab === 'active' ? null : { ne: null } },
    sort: ['kind', 'name', 'id'],
  });
  return (
    <ListScreen
      title={t('screens.Templates')}
      subtitle={useProject().name}
      addAction={{
        label: t('templates.new'),
        onPress: () => openScreen('TemplateForm'),
      }}
      list={list}
      tabs={TABS.map(value => ({ value, label: t(`templates.tabs.${value}`) }))}
      data={templates}
      table={useTemplateTable(tab === 'archived')}
      renderItem={renderTemplate}
      empty={
        <EmptyState
          icon="list-outline"
          title={t(`templates.empty.${tab}`)}
          hint={t(`templates.emptyHints.${tab}`)}
        />
      }
    />
  );
}
