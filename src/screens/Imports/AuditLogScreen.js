import { auditTopics, entities } from '@estatecrew/domain/registry.js';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import LoadState from '../../components/layout/LoadState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import Sheet from '../../components/sheets/Sheet.js';
import { useListHistory } from '../../hooks/lists/useListHistory.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import AuditEntryCard from './components/AuditEntryCard.js';
import { useAuditTable } from './hooks/useAuditTable.js';

const TOPICS = Object.keys(auditTopics);

const renderEntry = ({ item }) => <AuditEntryCard entry={item} />;

export default function AuditLogScreen({ route, navigation }) {
  const { t } = useTranslation();
  const topic = TOPICS.find(name => name === route.params?.topic);
  // The log is not synced. A changed parameter makes its pages load again.
  const [reloadCount, setReloadCount] = useState(0);
  const reloadEntries = () => setReloadCount(reloadCount + 1);
  const history = useListHistory(
    'auditEntries',
    { topic, reloadCount },
    useIsFocused(),
  );
  const entries = useRecords(
    'auditEntries',
    entities.auditEntries.buildListQuery({ topic }),
  );
  const hasFailed = history.error && entries.length === 0;
  const list = {
    ...useListState({}),
    tab: topic ?? 'all',
    setTab: value => navigation.setParams({ topic: value }),
  };
  const [openEntry, setOpenEntry] = useState(null);
  return (
    <ListScreen
      title={t('screens.AuditLog')}
      subtitle={t('audit.subtitle')}
      list={list}
      tabs={[
        { value: 'all', label: t('common.all') },
        ...TOPICS.map(value => ({ value, label: t(`audit.topics.${value}`) })),
      ]}
      data={entries}
      renderItem={renderEntry}
      cardListProps={{ onRefresh: reloadEntries }}
      table={{ ...useAuditTable(), onOpen: setOpenEntry }}
      history={hasFailed ? undefined : history}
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
    >
      {openEntry && (
        <Sheet title={t('screens.AuditLog')} onClose={() => setOpenEntry(null)}>
          <AuditEntryCard entry={openEntry} />
        </Sheet>
      )}
    </ListScreen>
  );
}
