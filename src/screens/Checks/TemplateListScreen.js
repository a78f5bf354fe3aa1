import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import RecordList from '../../components/RecordList.js';
import Screen from '../../components/Screen.js';
import SegmentedTabs from '../../components/SegmentedTabs.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openScreen } from '../../navigation/navigate.js';
import { useProject } from '../../store/context.js';
import TemplateCard from './TemplateCard.js';

const renderTemplate = ({ item }) => <TemplateCard template={item} />;

export default function TemplateListScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('active');
  const templates = useRecords('templates', {
    filter: { archivedAt: tab === 'active' ? null : { ne: null } },
    sort: ['kind', 'name', 'id'],
  });
  return (
    <Screen
      scrolls={false}
      width="wide"
      title={t('screens.Templates')}
      subtitle={useProject().name}
      addAction={{
        label: t('templates.new'),
        onPress: () => openScreen('TemplateForm'),
      }}
    >
      <RecordList
        isGrid
        data={templates}
        renderItem={renderTemplate}
        header={
          <SegmentedTabs
            value={tab}
            onChange={setTab}
            options={['active', 'archived'].map(value => ({
              value,
              label: t(`templates.tabs.${value}`),
            }))}
          />
        }
        empty={
          <EmptyState
            icon="list-outline"
            title={t(`templates.empty.${tab}`)}
            hint={t(`templates.emptyHints.${tab}`)}
          />
        }
      />
    </Screen>
  );
}
