import { useRef } from 'react';

const TAP_TOLERANCE_PX = 8;

function readTouches({ nativeEvent: { touches } }) {
  const [first, second = first] = touches;
  return {
    count: touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/**
 * Returns responder props for a view without children that take touches. A drag or
 * pinch calls `onMove({ dx, dy, zoomFactor })`, and a tap `onTap({ x, y })`.
 */
export function usePanZoom({ onMove, onTap }) {
  const gesture = useRef(null);
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => !onMove,
    onResponderGrant(event) {
      const { locationX: x, locationY: y } = event.nativeEvent;
      gesture.current = { touches: readTouches(event), tap: { x, y } };
      // True keeps a native scroll view from taking the gesture.
      return Boolean(onMove);
    },
    onResponderMove(event) {
      const { touches: previous, tap } = gesture.current;
      const touches = readTouches(event);
      const [dx, dy] = [touches.x - previous.x, touches.y - previous.y];
      if (tap && touches.count === 1 && Math.hypot(dx, dy) < TAP_TOLERANCE_PX) {
        return;
      }
      gesture.current = { touches, tap: null };
      if (touches.count === previous.count) {
        const isPinch = previous.span > 0 && touches.span > 0;
        onMove?.({
          dx,
          dy,
          zoomFactor: isPinch ? touches.span / previous.span : 1,
        });
      }
    },
    onResponderRelease: () =>
      gesture.current.tap && onTap?.(gesture.current.tap),
  };
}
