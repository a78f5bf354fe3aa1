import { defineDateField } from '@estatecrew/domain/core/fields.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { addDays } from '@estatecrew/domain/core/time.js';
import { MAX_CYCLE_DAY_COUNT } from '@estatecrew/domain/shifts/calendar.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import EmptyState from '../../components/lists/EmptyState.js';
import HistoryNote from '../../components/table/HistoryNote.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import IconButton from '../../components/ui/IconButton.js';
import Note from '../../components/ui/Note.js';
import { GAP, PAGE_PADDING } from '../../constants/theme.js';
import { useHistoryPages } from '../../hooks/lists/useHistoryPages.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useShiftCalendar } from '../../hooks/useShiftCalendar.js';
import { useToday } from '../../hooks/useToday.js';
import { useMember, useProject, useRecord } from '../../store/context.js';
import { formatDateRange } from '../../utils/dates.js';
import { openScreen } from '../../utils/navigate.js';
import DaySheet from './components/DaySheet.js';
import WeekGrid from './components/WeekGrid.js';
import { usePrintRota } from './hooks/usePrintRota.js';
import { buildWeekRows, listWeekDates } from './utils/weekRows.js';

function NoRota({ canEdit }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('rota.empty')}
      hint={canEdit ? t('rota.emptyHint') : t('rota.emptyStaffHint')}
    >
      {canEdit && (
        <Button
          label={t('rota.nameShifts')}
          onPress={() => openScreen('Shifts')}
        />
      )}
    </EmptyState>
  );
}

/** The week of the parameter `date`, or else of the override or future rota `id`, or else of today. */
function useWeekDates({ date, id }, today) {
  const override = useRecord('rotaOverrides', id);
  const rota = useRecord('rotas', id);
  const shownDate =
    (defineDateField().isValidSync(date) && date) ||
    override?.date ||
    (rota?.startDate > today ? rota.startDate : today);
  return useMemo(() => listWeekDates(shownDate), [shownDate]);
}

export default function RotaScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const { setParams } = useNavigation();
  const isWide = useIsWide();
  const today = useToday();
  const canEdit = isManager(useMember());
  const calendar = useShiftCalendar();
  const dates = useWeekDates(params, today);
  const [from, to] = [dates[0], dates[6]];
  const history = useHistoryPages(
    'rotaOverrides',
    { from, to },
    from < addDays(today, -MAX_CYCLE_DAY_COUNT),
  );
  const rows = useMemo(() => buildWeekRows(calendar, dates), [calendar, dates]);
  const [openDay, setOpenDay] = useState(null);
  const printRota = usePrintRota();
  const hasShifts = calendar.shifts.size > 0;
  const period = formatDateRange(from, to);
  const renderStep = (icon, label, dayCount) => (
    <IconButton
      isRepeatable
      variant="outlined"
      icon={icon}
      label={label}
      onPress={() => setParams({ date: addDays(from, dayCount) })}
    />
  );
  return (
    <Screen
      title={t('screens.Rota')}
      subtitle={useProject().name}
      width="table"
      scrolls={!hasShifts}
      actions={[
        canEdit &&
          !isWide && {
            icon: 'time-outline',
            label: t('screens.Shifts'),
            onPress: () => openScreen('Shifts'),
          },
        hasShifts && {
          icon: 'print-outline',
          label: t('rota.print'),
          onPress: () => printRota({ rows, dates, subtitle: period }),
        },
      ]}
    >
      {hasShifts ? (
        <View style={[styles.page, isWide && styles.widePage]}>
          <Row wraps style={!isWide && styles.periodRow}>
            {renderStep('chevron-back', t('rota.previousWeek'), -7)}
            {renderStep('chevron-forward', t('rota.nextWeek'), 7)}
            <AppText variant="strong" headingLevel={2} style={styles.period}>
              {period}
            </AppText>
            {!dates.includes(today) && (
              <Button
                variant="pill"
                label={t('rota.thisWeek')}
                onPress={() => setParams({ date: today })}
              />
            )}
          </Row>
          {canEdit && Object.keys(calendar.rotasByMember).length === 0 && (
            <Note text={t('rota.firstCycleHint')} />
          )}
          <HistoryNote history={history} />
          <WeekGrid
            rows={rows}
            dates={dates}
            today={today}
            onOpenDay={canEdit ? setOpenDay : undefined}
          />
        </View>
      ) : (
        <NoRota canEdit={canEdit} />
      )}
      {openDay && (
        <DaySheet
          {...openDay}
          calendar={calendar}
          onClose={() => setOpenDay(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Seven 44 px cells need nearly the whole width of a small phone.
  page: { flex: 1, gap: GAP, paddingHorizontal: 6, paddingVertical: GAP },
  widePage: { paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING },
  periodRow: { paddingHorizontal: 10 },
  period: { flexGrow: 1, flexBasis: 100 },
});
