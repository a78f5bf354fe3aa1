import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { useDocuments } from '../../components/records/documents/useDocuments.js';
import { sortByValues } from '../../components/table/columns.js';
import { useHistoryPages } from '../../hooks/lists/useHistoryPages.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useProject } from '../../store/context.js';
import { openScreen } from '../../utils/navigate.js';
import DocumentCard from './components/DocumentCard.js';
import { useDocumentTable } from './hooks/useDocumentTable.js';

const TABS = ['current', 'expiring', 'past'];

const renderDocument = ({ item }) => <DocumentCard item={item} />;

export default function DocumentListScreen() {
  const { t } = useTranslation();
  const list = useListState({ tabs: TABS });
  const parameters = { ...list.parameters, status: list.tab };
  const isPast = list.tab === 'past';
  const history = useHistoryPages('documents', parameters, isPast);
  const documents = useDocuments(parameters);
  return (
    <ListScreen
      title={t('screens.Documents')}
      subtitle={useProject().name}
      list={list}
      tabs={TABS.map(value => ({ value, label: t(`documents.tabs.${value}`) }))}
      searchPlaceholder={t('documents.search')}
      data={useMemo(
        () =>
          isPast
            ? documents
            : sortByValues(
                documents,
                documents.map(({ expiresOn }) => expiresOn),
              ),
        [documents, isPast],
      )}
      history={isPast ? history : undefined}
      renderItem={renderDocument}
      table={useDocumentTable()}
      empty={
        <EmptyState
          icon="document-text-outline"
          title={t(`documents.empty.${list.tab}`)}
          hint={t('documents.emptyHint')}
        />
      }
      addAction={{
        label: t('documents.new'),
        onPress: () => openScreen('DocumentForm'),
      }}
    />
  );
}
