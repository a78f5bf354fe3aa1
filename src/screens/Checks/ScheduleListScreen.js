import { checkSchedules } from '@estatecrew/domain/checks/entities.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openScreen } from '../../utils/navigate.js';
import ScheduleCard from './components/setup/ScheduleCard.js';
import { useScheduleTable } from './hooks/useScheduleTable.js';

const renderSchedule = ({ item }) => <ScheduleCard item={item} />;

export default function ScheduleListScreen() {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('screens.Schedules')}
      subtitle={t('schedules.subtitle')}
      addAction={{
        label: t('schedules.new'),
        onPress: () => openScreen('ScheduleForm'),
      }}
      list={useListState({})}
      data={useRecords('checkSchedules', {
        ...checkSchedules.buildListQuery(),
        isDescending: true,
      })}
      renderItem={renderSchedule}
      table={useScheduleTable()}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('schedules.empty')}
          hint={t('schedules.emptyHint')}
        />
      }
    />
  );
}
