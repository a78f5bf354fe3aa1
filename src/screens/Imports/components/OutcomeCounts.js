import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Row from '../../../components/layout/Row.js';
import Touchable from '../../../components/ui/Touchable.js';
import { COLORS, GAP, RADII, TONES } from '../../../constants/theme.js';
import { OUTCOME_TONES } from '../utils/appearance.js';

/** The count of rows for each outcome. With `onSelect` they are tabs. */
export default function OutcomeCounts({
  counts,
  getLabel,
  selectedOutcome,
  onSelect,
}) {
  const { t } = useTranslation();
  const Tile = onSelect ? Touchable : View;
  return (
    <Row wraps role={onSelect && 'tablist'}>
      {Object.entries(OUTCOME_TONES).map(([outcome, tone]) => {
        const { fill, text } = TONES[counts[outcome] > 0 ? tone : 'grey'];
        const isSelected = outcome === selectedOutcome;
        return (
          <Tile
            key={outcome}
            {...(onSelect && {
              role: 'tab',
              'aria-selected': isSelected,
              onPress: () => onSelect(outcome),
            })}
            style={[
              styles.tile,
              isSelected && { backgroundColor: fill, borderColor: text },
            ]}
          >
            <AppText variant="overline">{getLabel(outcome)}</AppText>
            <AppText variant="figure" color={text}>
              {t('imports.count', { value: counts[outcome] })}
            </AppText>
          </Tile>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: GAP,
    paddingVertical: 8,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: COLORS.fill,
    backgroundColor: COLORS.lightFill,
  },
});
