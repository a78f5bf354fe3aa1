import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to `onBack`, if there is one, while the screen is in front. */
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
