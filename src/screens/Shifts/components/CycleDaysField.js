import { addDays } from '@estatecrew/domain/core/time.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Field from '../../../components/forms/Field.js';
import AppText from '../../../components/ui/AppText.js';
import { GAP } from '../../../constants/theme.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { formatWeekdayOf, getShiftTone } from '../utils/shiftText.js';
import DayCell from './DayCell.js';

/** The days `shiftIds` of a cycle from `startDate`, seven to a row. A tap calls `onToggle(index)`. */
export default function CycleDaysField({
  calendar,
  startDate,
  shiftIds,
  error,
  onToggle,
}) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const getEntry = shiftId =>
    shiftId
      ? {
          name: calendar.shifts.get(shiftId).name,
          tone: getShiftTone(calendar, shiftId),
        }
      : { name: t('rota.off') };
  return (
    <Field
      label={t('rota.cycle.days')}
      hint={t('rota.cycle.daysHint')}
      error={error}
    >
      <View style={[styles.days, !isWide && styles.narrowDays]}>
        {shiftIds.map((shiftId, index) => (
          <View key={index} style={styles.day}>
            <AppText variant="caption" style={styles.weekday}>
              {startDate
                ? formatWeekdayOf(addDays(startDate, index))
                : index + 1}
            </AppText>
            <DayCell
              isRepeatable
              label={t('rota.cycle.day', { number: index + 1 })}
              entries={[getEntry(shiftId)]}
              isWide={isWide}
              onPress={() => onToggle(index)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  narrowDays: { marginHorizontal: -GAP },
  day: { width: '14.28%' },
  weekday: { textAlign: 'center' },
});
