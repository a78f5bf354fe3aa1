import { auditTopics, entities } from '@estatecrew/domain/registry.js';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import LoadState from '../../components/layout/LoadState.js';
import RecordList from '../../components/lists/RecordList.js';
import Screen from '../../components/layout/Screen.js';
import SegmentedTabs from '../../components/ui/SegmentedTabs.js';
import { useHistoryPages } from '../../hooks/lists/useHistoryPages.js';
import { useRecords } from '../../hooks/useRecords.js';
import AuditEntryCard from './components/AuditEntryCard.js';

const TOPICS = Object.keys(auditTopics);

const renderEntry = ({ item }) => <AuditEntryCard entry={item} />;

export default function AuditLogScreen({ route, navigation }) {
  const { t } = useTranslation();
  const topic = TOPICS.find(name => name === route.params?.topic);
  // The log is not synced. A changed parameter makes its pages load again.
  const [reloadCount, setReloadCount] = useState(0);
  const reloadEntries = () => setReloadCount(reloadCount + 1);
  const history = useHistoryPages(
    'auditEntries',
    { topic, reloadCount },
    useIsFocused(),
  );
  const entries = useRecords(
    'auditEntries',
    entities.auditEntries.buildListQuery({ topic }),
  );
  const hasFailed = history.error && entries.length === 0;
  return (
    <Screen
      title={t('screens.AuditLog')}
      subtitle={t('audit.subtitle')}
      scrolls={false}
    >
      <RecordList
        data={entries}
        renderItem={renderEntry}
        history={hasFailed ? undefined : history}
        onRefresh={reloadEntries}
        header={
          <SegmentedTabs
            options={[
              { value: 'all', label: t('common.all') },
              ...TOPICS.map(value => ({
                value,
                label: t(`audit.topics.${value}`),
              })),
            ]}
            value={topic ?? 'all'}
            onChange={value => navigation.setParams({ topic: value })}
          />
        }
        empty={
          hasFailed ? (
            <LoadState error={history.error} onRetry={reloadEntries} />
          ) : (
            <EmptyState
              icon="shield-checkmark-outline"
              title={t('audit.empty')}
              hint={t('audit.emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
}
