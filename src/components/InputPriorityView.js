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

/** Defers the sync engine's work from each touch in `children` until its result is rendered. */
export default function InputPriorityView({ children }) {
  const store = useStoreApi();
  const resolveTouchEnd = useRef(null);

  function handleStart() {
    const limit = waitForLimit();
    const touchEnd = new Promise(resolve => {
      resolveTouchEnd.current = resolve;
    });
    const resultDelay = touchEnd.then(() => waitForDelay(RESULT_DELAY_MS));
    store.getState().workspace?.deferSync(Promise.race([limit, resultDelay]));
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
