import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import ProgressBar from '../../../components/ui/ProgressBar.js';
import Row from '../../../components/layout/Row.js';
import { COLORS } from '../../../constants/theme.js';

/** Two steps, each half of the bar: the upload, then the server's work on `rowCount` rows. */
export default function ImportProgress({ isSaving, sentFraction, rowCount }) {
  const { t } = useTranslation();
  const serverText = isSaving
    ? t('imports.saving', { count: rowCount })
    : t('imports.checking');
  return (
    <View role="status" style={styles.progress}>
      <Row>
        <ActivityIndicator aria-hidden color={COLORS.action} />
        <AppText variant="strong">
          {sentFraction < 1
            ? t('imports.sending', { percent: Math.floor(sentFraction * 100) })
            : serverText}
        </AppText>
      </Row>
      <ProgressBar fraction={sentFraction / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, justifyContent: 'center', gap: 8, minHeight: 50 },
});
