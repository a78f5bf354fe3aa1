import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../components/ui/AppText.js';
import Icon from '../components/ui/Icon.js';
import Touchable from '../components/ui/Touchable.js';
import { COLORS, GAP, MIN_TARGET_SIZE, RADII } from '../constants/theme.js';
import { usePlatform } from '../store/context.js';
import { openSearchDialog } from '../store/searchDialog.js';

/** The sidebar's entry to the search, and its keyboard shortcut. */
export default function SearchButton() {
  const { t } = useTranslation();
  const { keyboardShortcuts } = usePlatform();
  useEffect(
    () => keyboardShortcuts?.subscribe('k', openSearchDialog),
    [keyboardShortcuts],
  );
  return (
    <Touchable onPress={openSearchDialog} style={styles.button}>
      <Icon name="search" color={COLORS.detail} />
      <AppText color={COLORS.detail} style={styles.label}>
        {t('screens.Search')}
      </AppText>
      {keyboardShortcuts && (
        <AppText variant="caption">{`${keyboardShortcuts.modifierLabel} K`}</AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: MIN_TARGET_SIZE,
    marginHorizontal: 8,
    paddingHorizontal: GAP,
    borderRadius: RADII.control,
    backgroundColor: COLORS.fill,
  },
  label: { flex: 1 },
});
