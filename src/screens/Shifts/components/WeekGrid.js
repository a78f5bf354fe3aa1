import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Icon from '../../../components/ui/Icon.js';
import Touchable from '../../../components/ui/Touchable.js';
import {
  COLORS,
  GAP,
  MIN_TARGET_SIZE,
  RADII,
  SHADOWS,
} from '../../../constants/theme.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useWorkspace } from '../../../store/context.js';
import { formatDayAndMonth } from '../../../utils/dates.js';
import { openScreen } from '../../../utils/navigate.js';
import { formatRoles } from '../../../utils/roleNames.js';
import { formatList } from '../../../utils/text.js';
import { formatDay, formatWeekdayOf } from '../utils/shiftText.js';
import DayCell from './DayCell.js';

function DayHeading({ date, isToday, isWide }) {
  const color = isToday ? COLORS.onBrand : COLORS.detail;
  return (
    <View style={[styles.day, isToday && styles.today]}>
      <AppText variant="badge" color={color}>
        {formatWeekdayOf(date)}
      </AppText>
      <AppText variant="label" color={color}>
        {isWide ? formatDayAndMonth(date) : Number(date.slice(8))}
      </AppText>
    </View>
  );
}

function MemberRow({ row: { member, cells }, isWide, onOpenDay }) {
  const { t } = useTranslation();
  const Name = onOpenDay ? Touchable : View;
  const editProps = onOpenDay && {
    'aria-label': t('rota.cycle.editNamed', { name: member.name }),
    onPress: () => openScreen('RotaCycle', { id: member.id }),
  };
  return (
    <View style={[styles.row, isWide && styles.wideRow]}>
      <Name {...editProps} style={[styles.name, isWide && styles.nameColumn]}>
        <View style={[styles.fill, !isWide && styles.nameLine]}>
          <AppText variant="label">{member.name}</AppText>
          <AppText variant="caption">{formatRoles(member.roles)}</AppText>
        </View>
        {onOpenDay && (
          <Icon name="create-outline" size={18} color={COLORS.action} />
        )}
      </Name>
      <View style={[styles.cells, isWide && styles.fill]}>
        {cells.map(({ date, ...cell }) => (
          <DayCell
            key={date}
            {...cell}
            isWide={isWide}
            label={formatList([member.name, formatDay(date)])}
            onPress={onOpenDay && (() => onOpenDay({ member, date }))}
          />
        ))}
      </View>
    </View>
  );
}

/** The `rows` of `buildWeekRows` under their `dates`. With `onOpenDay({ member, date })` they can be edited. */
export default function WeekGrid({ rows, dates, today, onOpenDay }) {
  const isWide = useIsWide();
  const workspace = useWorkspace();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRota() {
    setIsRefreshing(true);
    await workspace.synchronize();
    setIsRefreshing(false);
  }

  return (
    <View style={styles.grid}>
      <View style={[styles.row, styles.cells, isWide && styles.wideRow]}>
        {isWide && <View style={styles.nameColumn} />}
        {dates.map(date => (
          <DayHeading
            key={date}
            date={date}
            isToday={date === today}
            isWide={isWide}
          />
        ))}
      </View>
      <FlashList
        tabIndex={0}
        data={rows}
        refreshing={isRefreshing}
        onRefresh={refreshRota}
        renderItem={({ item }) => (
          <MemberRow row={item} isWide={isWide} onOpenDay={onOpenDay} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
  row: { padding: 4, borderBottomWidth: 1, borderBottomColor: COLORS.fill },
  wideRow: { flexDirection: 'row', paddingHorizontal: 8 },
  cells: { flexDirection: 'row' },
  fill: { flex: 1 },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 8,
    paddingRight: GAP,
  },
  nameColumn: { width: '20%' },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    margin: 2,
    paddingVertical: 4,
    borderRadius: RADII.input,
  },
  today: { backgroundColor: COLORS.action },
});
