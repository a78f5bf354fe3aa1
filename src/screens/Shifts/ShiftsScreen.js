import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListRow from '../../components/lists/ListRow.js';
import ListScreen from '../../components/lists/ListScreen.js';
import Card from '../../components/ui/Card.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useShiftCalendar } from '../../hooks/useShiftCalendar.js';
import { useProject } from '../../store/context.js';
import { joinParts } from '../../utils/text.js';
import ShiftSheet from './components/ShiftSheet.js';
import { useShiftTable } from './hooks/useShiftTable.js';
import {
  formatShiftTimes,
  getShiftTone,
  listCurrentShifts,
} from './utils/shiftText.js';

const NEW_SHIFT = { name: '', startTime: '', endTime: '' };

export default function ShiftsScreen() {
  const { t } = useTranslation();
  const calendar = useShiftCalendar();
  const [editedShift, setEditedShift] = useState(null);
  const renderShift = ({ item: shift }) => (
    <Card>
      <ListRow
        icon="time-outline"
        tone={getShiftTone(calendar, shift.id)}
        title={shift.name}
        hint={joinParts(
          formatShiftTimes(shift),
          shift.endTime <= shift.startTime && t('shifts.endsNextDay'),
        )}
        onPress={() => setEditedShift(shift)}
      />
    </Card>
  );
  return (
    <ListScreen
      title={t('screens.Shifts')}
      subtitle={useProject().name}
      addAction={{
        label: t('commands.createShift'),
        onPress: () => setEditedShift(NEW_SHIFT),
      }}
      list={useListState({})}
      table={{ ...useShiftTable(calendar), onOpen: setEditedShift }}
      data={listCurrentShifts(calendar)}
      renderItem={renderShift}
      empty={
        <EmptyState
          icon="time-outline"
          title={t('shifts.empty')}
          hint={t('shifts.emptyHint')}
        />
      }
    >
      {editedShift && (
        <ShiftSheet shift={editedShift} onClose={() => setEditedShift(null)} />
      )}
    </ListScreen>
  );
}
