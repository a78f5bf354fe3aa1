import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import Icon from '../../../components/ui/Icon.js';
import Touchable from '../../../components/ui/Touchable.js';
import {
  COLORS,
  GAP,
  RADII,
  SHADOWS,
  TONES,
} from '../../../constants/theme.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { joinParts } from '../../../utils/text.js';
import { formatStepTitle } from '../utils/stepText.js';

const SELECTED_TONE = { fill: COLORS.action, text: COLORS.onBrand };

function StepNumber({ number, isDone, isSelected }) {
  const tone =
    (isDone && TONES.green) || (isSelected ? SELECTED_TONE : TONES.grey);
  return (
    <View aria-hidden style={[styles.number, { backgroundColor: tone.fill }]}>
      {isDone ? (
        <Icon name="checkmark" color={tone.text} />
      ) : (
        <AppText variant="strong" color={tone.text}>
          {number}
        </AppText>
      )}
    </View>
  );
}

/** `steps` are the entries of the slot `monthEndSteps`, each with its `status`. */
export default function StepCards({ steps, selectedName, onSelect }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <Row
      wraps
      gap={isWide ? GAP : 6}
      role="tablist"
      aria-label={t('monthEnd.steps')}
      style={styles.steps}
    >
      {steps.map(
        ({ name, titleKey, status: { isDone, hint, period } }, index) => {
          const isSelected = name === selectedName;
          const title = formatStepTitle(titleKey, period);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              aria-label={joinParts(title, hint, isDone && t('common.done'))}
              onPress={() => onSelect(name)}
              style={[
                styles.step,
                isWide && styles.wideStep,
                isSelected && styles.selected,
              ]}
            >
              <StepNumber
                number={index + 1}
                isDone={isDone}
                isSelected={isSelected}
              />
              <View style={styles.texts}>
                <AppText variant="strong">{title}</AppText>
                <AppText variant="detail">{hint}</AppText>
              </View>
            </Touchable>
          );
        },
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { alignItems: 'stretch' },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 260,
    gap: GAP,
    paddingHorizontal: GAP,
    paddingVertical: 6,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
  wideStep: { flexBasis: 0, paddingVertical: GAP },
  selected: { borderColor: COLORS.action },
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  texts: { flex: 1 },
});
