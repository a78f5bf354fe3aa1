import { isManager } from '@estatecrew/domain/core/roles.js';
import { logEntries } from '@estatecrew/domain/logbook/entities.js';
import { LOGBOOK_ROLES } from '@estatecrew/domain/logbook/rules.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import NoMatches from '../../components/lists/NoMatches.js';
import {
  listDateFilters,
  listFilterLabels,
} from '../../components/sheets/FilterSheet.js';
import Button from '../../components/ui/Button.js';
import { useListHistory } from '../../hooks/lists/useListHistory.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useStaffFilterOptions } from '../../hooks/lists/useStaffFilterOptions.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useMember, useProject } from '../../store/context.js';
import { openScreen } from '../../utils/navigate.js';
import { joinParts } from '../../utils/text.js';
import EntryCard from './components/EntryCard.js';
import { useEntryTable } from './hooks/useEntryTable.js';
import { usePrintLogbook } from './hooks/usePrintLogbook.js';
import { listKindOptions } from './utils/entryText.js';

const TABS = ['open', 'all'];

const renderEntry = ({ item }) => <EntryCard item={item} />;

export default function LogbookScreen() {
  const { t } = useTranslation();
  const project = useProject();
  const member = useMember();
  const isWide = useIsWide();
  const printLogbook = usePrintLogbook();
  const list = useListState({
    entity: logEntries,
    tabs: TABS,
    defaultTab: 'all',
    filterNames: ['from', 'to', 'kind', 'authorId'],
  });
  const isOpenTab = list.tab === 'open';
  const parameters = {
    ...list.parameters,
    status: isOpenTab ? 'open' : undefined,
  };
  const entries = useRecords(
    'logEntries',
    logEntries.buildListQuery(parameters, { project }),
  );
  const history = useListHistory('logEntries', parameters, !isOpenTab);
  const filters = [
    ...listDateFilters(),
    {
      name: 'kind',
      label: t('logbook.columns.kind'),
      options: listKindOptions(),
    },
    {
      name: 'authorId',
      label: t('logbook.columns.authorName'),
      options: useStaffFilterOptions({ roles: LOGBOOK_ROLES }),
    },
  ];
  const printAction = {
    icon: 'print-outline',
    label: t('rota.print'),
    onPress: () =>
      printLogbook({
        parameters,
        localEntries: entries,
        subtitle: joinParts(
          t(`logbook.tabs.${list.tab}`),
          ...listFilterLabels(filters, list.filterValues),
          parameters.search,
        ),
      }),
  };
  return (
    <ListScreen
      title={t('screens.Logbook')}
      list={list}
      tabs={TABS.map(value => ({ value, label: t(`logbook.tabs.${value}`) }))}
      filters={filters}
      searchPlaceholder={t('logbook.search')}
      actions={[printAction]}
      exportProps={{ entity: 'logEntries', parameters }}
      extraControls={
        !isWide &&
        isManager(member) && (
          <Button
            variant="pill"
            icon="checkmark-done-outline"
            label={t('screens.LogReaders')}
            onPress={() => openScreen('LogReaders')}
          />
        )
      }
      data={entries}
      history={isOpenTab ? undefined : history}
      renderItem={renderEntry}
      table={useEntryTable()}
      empty={
        <EmptyState
          icon="book-outline"
          title={t(`logbook.empty.${list.tab}`)}
          hint={t(`logbook.emptyHints.${list.tab}`)}
        />
      }
      noMatches={
        isOpenTab ? (
          <NoMatches hint={t('logbook.emptyHints.open')} />
        ) : undefined
      }
      addAction={{
        label: t('screens.NewLogEntry'),
        onPress: () => openScreen('NewLogEntry'),
      }}
    />
  );
}
