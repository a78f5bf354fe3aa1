import { useRef } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { useStoreApi } from '../store/context.js';

const MAX_PRIORITY_MS = 500;
const RESULT_DELAY_MS = 150;

const waitForDelay = delayMs =>
  new Promise(resolve => setTimeout(resolve, delayMs));

// Android stops timers in the background, so a change of AppState also ends the wait.
function waitForLimit() {
  let subscription;
  return new Promise(resolve => {
    subscription = AppState.addEventListener('change', resolve);
    setTimeout(resolve, MAX_PRIORITY_MS);
  }).then(() => subscription.remove());
}

/** Gives the action that a touch in `children` may start priority over syncing. */
export default function InputPriorityView({ children }) {
  const store = useStoreApi();
  const resolveTouchEnd = useRef(null);

  function handleStart() {
    const limit = waitForLimit();
    const touchEnd = new Promise(resolve => {
      resolveTouchEnd.current = resolve;
    });
    const waitAfterTouch = delayMs =>
      Promise.race([limit, touchEnd.then(() => waitForDelay(delayMs))]);
    const { workspace } = store.getState();
    workspace?.reserveQueue(waitAfterTouch(0));
    workspace?.deferSync(waitAfterTouch(RESULT_DELAY_MS));
  }

  const handleEnd = () => resolveTouchEnd.current?.();
  const handlers =
    Platform.OS === 'web'
      ? { onPointerDown: handleStart, onPointerUp: handleEnd }
      : { onTouchStart: handleStart, onTouchEnd: handleEnd };
  return (
    <View {...handlers} style={styles.root}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
