import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, GAP } from '../../constants/theme.js';
import { describeError } from '../../utils/errorText.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import EmptyState from '../lists/EmptyState.js';

const ERROR_STATES = {
  offline: { icon: 'cloud-offline-outline', titleKey: 'states.offline' },
  not_found: { icon: 'eye-off-outline', titleKey: 'states.notFound' },
};

/** The placeholder of content that is loading, or that failed to load with `error`. */
export default function LoadState({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={COLORS.action}
        />
        <AppText aria-hidden color={COLORS.detail}>
          {t('common.loading')}
        </AppText>
      </View>
    );
  }
  const { icon = 'alert-circle-outline', titleKey = 'states.failed' } =
    ERROR_STATES[error.code] ?? {};
  return (
    <EmptyState icon={icon} title={t(titleKey)} hint={describeError(error)}>
      {onRetry && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => onRetry()}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: GAP, paddingVertical: 48 },
});
