import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import RecordList from '../../components/lists/RecordList.js';
import Screen from '../../components/layout/Screen.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openScreen } from '../../utils/navigate.js';
import ScheduleCard from './components/setup/ScheduleCard.js';

const renderSchedule = ({ item }) => <ScheduleCard item={item} />;

export default function ScheduleListScreen() {
  const { t } = useTranslation();
  const schedules = useRecords('checkSchedules', {
    filter: { closedAt: null },
    sort: ['createdAt', 'id'],
    isDescending: true,
  });
  return (
    <Screen
      scrolls={false}
      width="wide"
      title={t('screens.Schedules')}
      subtitle={t('schedules.subtitle')}
      addAction={{
        label: t('schedules.new'),
        onPress: () => openScreen('ScheduleForm'),
      }}
    >
      <RecordList
        isGrid
        data={schedules}
        renderItem={renderSchedule}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t('schedules.empty')}
            hint={t('schedules.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
