import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import IconButton from '../../../components/ui/IconButton.js';
import {
  COLORS,
  GAP,
  PAGE_PADDING,
  RADII,
  SHADOWS,
} from '../../../constants/theme.js';
import { useRecord } from '../../../store/context.js';
import {
  showOrderNumber,
  useSavedOrderStore,
} from '../utils/savedOrderStore.js';

const DURATION_MS = 30_000;
// Clears the tab bar or an action bar, and the add button.
const BAR_CLEARANCE = 84;
const hideNumber = () => showOrderNumber(null);

/** The number of the order just saved, long enough to read it to the caller. It blocks no tap below it. */
export default function OrderNumberBanner() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const order = useRecord(
    'orders',
    useSavedOrderStore(state => state.orderId),
  );
  const number = order?.number;
  useEffect(() => {
    const timer = number && setTimeout(hideNumber, DURATION_MS);
    return () => clearTimeout(timer);
  }, [number]);
  return number ? (
    <View
      role="status"
      style={[styles.overlay, { bottom: bottom + BAR_CLEARANCE }]}
    >
      <Row gap={4} style={styles.banner}>
        <View style={styles.texts}>
          <AppText variant="detail" color={COLORS.onBrand} numberOfLines={1}>
            {t('orders.numberForCaller')}
          </AppText>
          <AppText variant="heading" color={COLORS.onBrand}>
            {number}
          </AppText>
        </View>
        <IconButton
          icon="close"
          color={COLORS.onBrand}
          label={t('orders.hideNumber')}
          onPress={hideNumber}
        />
      </Row>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: PAGE_PADDING,
    right: BAR_CLEARANCE,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    maxWidth: '100%',
    paddingVertical: 6,
    paddingLeft: GAP,
    borderRadius: RADII.control,
    backgroundColor: COLORS.title,
    boxShadow: SHADOWS.raised,
    pointerEvents: 'box-none',
  },
  texts: { flexShrink: 1, pointerEvents: 'none' },
});
