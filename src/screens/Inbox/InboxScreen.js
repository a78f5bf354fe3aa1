import { isManager } from '@estatecrew/domain/core/roles.js';
import { residentReports } from '@estatecrew/domain/inbox/residentReports.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import Button from '../../components/ui/Button.js';
import { useListHistory } from '../../hooks/lists/useListHistory.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useMember } from '../../store/context.js';
import { openScreen } from '../../utils/navigate.js';
import ReportCard from './components/ReportCard.js';
import { useNewReportCount } from './hooks/useNewReports.js';
import { useReportTable } from './hooks/useReportTable.js';

const TABS = ['new', 'handled'];

const renderReport = ({ item }) => <ReportCard report={item} />;

export default function InboxScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const list = useListState({ tabs: TABS });
  const parameters = { ...list.parameters, status: list.tab };
  const isHandled = list.tab === 'handled';
  const history = useListHistory('residentReports', parameters, isHandled);
  return (
    <ListScreen
      title={t('screens.Inbox')}
      subtitle={t('inbox.waitingCount', { count: useNewReportCount() })}
      list={list}
      tabs={TABS.map(value => ({ value, label: t(`inbox.tabs.${value}`) }))}
      searchPlaceholder={t('inbox.search')}
      data={useRecords(
        'residentReports',
        residentReports.buildListQuery(parameters),
      )}
      history={isHandled ? history : undefined}
      renderItem={renderReport}
      table={useReportTable()}
      empty={
        <EmptyState
          icon="file-tray-outline"
          title={t(`inbox.empty.${list.tab}`)}
          hint={t('inbox.emptyHint')}
        >
          {isManager(member) && (
            <Button
              variant="secondary"
              icon="qr-code-outline"
              label={t('screens.Posters')}
              onPress={() => openScreen('Posters')}
            />
          )}
        </EmptyState>
      }
    />
  );
}
