import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack`, if given, for Android's back button while the screen is focused. */
export function useHardwareBack(onBack) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        const isFocused = navigation?.isFocused() ?? true;
        if (isFocused) {
          onBack();
        }
        return isFocused;
      },
    );
    return () => subscription.remove();
  }, [onBack, navigation]);
}
