import {
  getCalendarPeriod,
  isSamePeriod,
  PERIOD_PRESETS,
} from '@estatecrew/domain/reports/periods.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText.js';
import ChipGroup from '../ui/ChipGroup.js';
import Icon from '../ui/Icon.js';
import OptionSheet from '../sheets/OptionSheet.js';
import Touchable from '../ui/Touchable.js';
import { COLORS, GAP, MIN_TARGET_SIZE, RADII } from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useToday } from '../../hooks/useToday.js';
import CustomPeriodSheet from './CustomPeriodSheet.js';
import { formatPeriod } from './periodText.js';

/** Chips at a desk, and one button with a sheet on a phone. */
export default function PeriodPicker({ period, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const isWide = useIsWide();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const getPreset = name => getCalendarPeriod(today, PERIOD_PRESETS[name]);
  const presetNames = Object.keys(PERIOD_PRESETS);
  const presetName = presetNames.find(name =>
    isSamePeriod(getPreset(name), period),
  );
  const periodLabel = presetName
    ? t(`reports.periods.${presetName}`)
    : formatPeriod(period);
  const choiceProps = {
    options: [...presetNames, 'custom'].map(value => ({
      value,
      label: t(`reports.periods.${value}`),
    })),
    value: presetName ?? 'custom',
    onChange: name =>
      name === 'custom' ? setSheet('custom') : onChange(getPreset(name)),
  };

  return (
    <>
      {isWide ? (
        <ChipGroup label={t('reports.period')} {...choiceProps} />
      ) : (
        <Touchable
          aria-label={`${t('reports.period')}: ${periodLabel}`}
          onPress={() => setSheet('presets')}
          style={styles.button}
        >
          <Icon name="calendar-outline" color={COLORS.action} />
          <AppText variant="strong" style={styles.label}>
            {periodLabel}
          </AppText>
          <Icon name="chevron-down" color={COLORS.detail} />
        </Touchable>
      )}
      {sheet === 'presets' && (
        <OptionSheet
          title={t('reports.period')}
          {...choiceProps}
          onClose={closeSheet}
        />
      )}
      {sheet === 'custom' && (
        <CustomPeriodSheet
          period={period}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: GAP,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  label: { flex: 1 },
});
