import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, MIN_TARGET_SIZE, RADII } from '../../constants/theme.js';
import Icon from '../ui/Icon.js';
import IconButton from '../ui/IconButton.js';
import { memoWithHandlers } from '../ui/memoWithHandlers.js';

function SearchBar({ value, onChange, placeholder, ...props }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={COLORS.caption}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        value={value}
        onChangeText={onChange}
        style={[styles.input, !value && styles.emptyInput]}
        {...props}
      />
      <Icon name="search" color={COLORS.caption} style={styles.icon} />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      ) : null}
    </View>
  );
}

export default memoWithHandlers(SearchBar, ['onChange']);

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingLeft: MIN_TARGET_SIZE,
    paddingRight: MIN_TARGET_SIZE,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
    outlineColor: COLORS.action,
    fontSize: 15,
    color: COLORS.title,
  },
  emptyInput: { paddingRight: 8 },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
