import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 450;
const TAP_DURATION_MS = 250;
const SHIELD_RADIUS = 32;

const useShieldStore = create(() => ({ position: null }));
let expiryTimer = null;

function scheduleExpiry(delayMs) {
  clearTimeout(expiryTimer);
  expiryTimer = setTimeout(
    () => useShieldStore.setState({ position: null }),
    delayMs,
  );
}

/** Blocks input around the pointer of the press `event` for DOUBLE_TAP_MS. A key press has no pointer. */
export function blockSecondTap(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) {
    useShieldStore.setState({
      position: { left: pageX - SHIELD_RADIUS, top: pageY - SHIELD_RADIUS },
    });
    scheduleExpiry(DOUBLE_TAP_MS);
  }
}

/**
 * The transparent view that receives the second tap of a double tap, whatever has moved beneath
 * it. The app renders one above its screens, and each Modal one above its content.
 */
export default function TapShield() {
  const position = useShieldStore(state => state.position);
  return (
    position && (
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
        <View
          collapsable={false}
          style={[styles.shield, position]}
          onStartShouldSetResponder={() => true}
          // A browser picks a tap's target at its end, so the view must outlast the touch.
          onResponderGrant={() => scheduleExpiry(TAP_DURATION_MS)}
          // Cancels the touch's click, which a slow render can delay beyond the expiry.
          onResponderRelease={event =>
            event.cancelable && event.preventDefault()
          }
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: {
    position: 'absolute',
    width: 2 * SHIELD_RADIUS,
    height: 2 * SHIELD_RADIUS,
    cursor: 'pointer',
    userSelect: 'none',
  },
});
