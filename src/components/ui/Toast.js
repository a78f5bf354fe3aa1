import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  GAP,
  PAGE_PADDING,
  RADII,
  SHADOWS,
  TONES,
} from '../../constants/theme.js';
import { useToastStore } from '../../store/toasts.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from '../layout/Row.js';

const DURATIONS_MS = { green: 2500, other: 6000 };

export default function Toast() {
  const toast = useToastStore(state => state.toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const timer =
      toast &&
      setTimeout(
        () => useToastStore.setState({ toast: null }),
        DURATIONS_MS[toast.tone] ?? DURATIONS_MS.other,
      );
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) {
    return null;
  }
  const { fill, text } = TONES[toast.tone];
  return (
    <View role="alert" style={[styles.overlay, { top: top + GAP }]}>
      <Row style={[styles.toast, { backgroundColor: fill }]}>
        <Icon
          name={toast.tone === 'green' ? 'checkmark-circle' : 'alert-circle'}
          color={text}
        />
        <AppText variant="label" color={text}>
          {toast.text}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: PAGE_PADDING,
    right: PAGE_PADDING,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    padding: GAP,
    borderRadius: RADII.control,
    boxShadow: SHADOWS.raised,
  },
});
