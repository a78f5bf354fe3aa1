import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` whenever the app returns to the foreground. */
export function useOnForeground(listener) {
  const handleChange = useEffectEvent(
    state => state === 'active' && listener(),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      handleChange(state),
    );
    return () => subscription.remove();
  }, []);
}
