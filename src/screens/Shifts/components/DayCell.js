import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import { getFillStyle } from '../../../components/ui/styleLookup.js';
import Touchable from '../../../components/ui/Touchable.js';
import {
  COLORS,
  MIN_TARGET_SIZE,
  RADII,
  TONES,
} from '../../../constants/theme.js';
import { formatList, joinParts } from '../../../utils/text.js';
import { abbreviateName, formatShiftTimes } from '../utils/shiftText.js';

const NO_ENTRIES = [{ name: '–' }];
const NO_TONE = { fill: COLORS.lightFill, text: COLORS.detail };

function Entry({ entry, isWide }) {
  const { fill, text } = TONES[entry.tone] ?? NO_TONE;
  return (
    <View style={[styles.entry, getFillStyle(fill)]}>
      <AppText
        variant={isWide && entry.tone ? 'label' : 'badge'}
        color={text}
        style={styles.text}
      >
        {isWide ? entry.name : abbreviateName(entry.name)}
      </AppText>
      {entry.startTime && (
        <AppText variant="badge" color={text} style={styles.time}>
          {isWide ? formatShiftTimes(entry) : entry.startTime}
        </AppText>
      )}
    </View>
  );
}

/** One day of a week or a cycle. `label` says whose and which, and `isChanged` outlines an override. */
export default function DayCell({
  label,
  entries,
  isChanged,
  isWide,
  ...props
}) {
  const { t } = useTranslation();
  const Container = props.onPress ? Touchable : View;
  const content = joinParts(
    formatList(entries.map(({ name }) => name)) || t('rota.noCycle'),
    isChanged && t('rota.changed'),
  );
  return (
    <Container
      role={props.onPress ? 'button' : 'img'}
      aria-label={`${label}: ${content}`}
      {...props}
      style={[styles.cell, isChanged && styles.changed]}
    >
      {(entries.length > 0 ? entries : NO_ENTRIES).map(entry => (
        <Entry key={entry.name} entry={entry} isWide={isWide} />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    gap: 2,
    minHeight: MIN_TARGET_SIZE + 4,
    borderWidth: 2,
    borderColor: COLORS.surface,
    borderRadius: RADII.input + 2,
  },
  changed: { borderColor: COLORS.detail, borderStyle: 'dashed' },
  entry: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: RADII.input,
  },
  text: { textAlign: 'center' },
  time: { textAlign: 'center', fontWeight: '500' },
});
