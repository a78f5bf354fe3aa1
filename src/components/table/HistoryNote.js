import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, GAP, MIN_TARGET_SIZE, TONES } from '../../constants/theme.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Row from '../layout/Row.js';

/** A notice that the table lacks older records. It loads all pages of `history` on request, or at once if the table `needsAllPages`. */
export default function HistoryNote({
  history: { hasMore, isLoading, isSortedByServer, isPaged, error, loadMore },
  needsAllPages,
}) {
  const { t } = useTranslation();
  const [isRequested, setIsRequested] = useState(needsAllPages);
  useEffect(() => {
    if (isRequested && hasMore) {
      loadMore();
    }
  }, [isRequested, hasMore, loadMore]);

  if (!hasMore && !isLoading && !error) {
    return null;
  }
  const errorState = error?.code === 'offline' ? 'offline' : 'failed';
  const state =
    (error && errorState) ||
    (isSortedByServer && isPaged && 'sorted') ||
    (isLoading || isRequested ? 'loading' : 'partial');
  return (
    <Row isSpread style={styles.note}>
      <AppText variant="detail" color={TONES.amber.text}>
        {t(`desk.table.history.${state}`)}
      </AppText>
      {state !== 'offline' && (
        <Button
          variant="link"
          label={
            error
              ? t('common.retry')
              : t(isRequested ? 'desk.table.stopLoading' : 'desk.table.loadAll')
          }
          onPress={() => (error ? loadMore() : setIsRequested(!isRequested))}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: GAP,
    backgroundColor: COLORS.note,
  },
  button: { flexShrink: 0, marginRight: -GAP },
});
