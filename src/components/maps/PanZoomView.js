import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

const TAP_TOLERANCE_PX = 8;
// A long press also calls `onTap`.
const MAX_TAP_DURATION_MS = 30_000;

// A browser follows a touch with a click, which would reach a sheet that the tap has opened.
const preventClick = event => event.cancelable && event.preventDefault();

/**
 * A View whose children take no touches. A drag or pinch calls
 * `onMove({ dx, dy, zoomFactor })`, if given, and a tap `onTap({ x, y })`.
 */
export default function PanZoomView({ onMove, onTap, children, ...viewProps }) {
  const isMovable = Boolean(onMove);
  const movement = useSimultaneousGestures(
    usePanGesture({
      enabled: isMovable,
      minDistance: TAP_TOLERANCE_PX,
      averageTouches: true,
      onUpdate: ({ changeX, changeY }) =>
        onMove({ dx: changeX, dy: changeY, zoomFactor: 1 }),
    }),
    usePinchGesture({
      enabled: isMovable,
      onUpdate: ({ scaleChange }) =>
        onMove({ dx: 0, dy: 0, zoomFactor: scaleChange }),
    }),
  );
  const tap = useTapGesture({
    maxDistance: TAP_TOLERANCE_PX,
    maxDuration: MAX_TAP_DURATION_MS,
    onActivate: ({ x, y }) => onTap({ x, y }),
  });
  // In a browser this is the only root view, which keeps the library out of the first screen's code.
  return (
    <GestureHandlerRootView {...viewProps}>
      <GestureDetector
        gesture={useCompetingGestures(movement, tap)}
        touchAction={isMovable ? 'none' : 'auto'}
      >
        <View
          collapsable={false}
          style={styles.surface}
          onTouchEnd={preventClick}
        >
          <View style={styles.content}>{children}</View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  content: { flex: 1, pointerEvents: 'none' },
});
