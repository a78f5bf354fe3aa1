import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, MIN_TARGET_SIZE } from '../../constants/theme.js';
import { useAppStore } from '../../store/context.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';

/** Ends a list with the state of its older records. `history` comes from useHistoryPages. */
export default function HistoryFooter({
  history: { hasMore, isLoadingMore, error, loadMore },
  style,
}) {
  const { t } = useTranslation();
  const isOnline = useAppStore(state => state.isOnline);
  if (!hasMore && !isLoadingMore && !error) {
    return null;
  }
  return (
    <View style={[styles.footer, style]}>
      {isLoadingMore && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={COLORS.action}
        />
      )}
      {error && (
        <AppText variant="detail" style={styles.text}>
          {error.code === 'offline'
            ? t('common.olderNeedsConnection')
            : t('common.olderFailed')}
        </AppText>
      )}
      {(hasMore || (error && isOnline)) && (
        <Button
          variant="link"
          label={hasMore ? t('common.showMore') : t('common.retry')}
          onPress={loadMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
  },
  text: { textAlign: 'center' },
});
