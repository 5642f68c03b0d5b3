import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';
import {useIsScreenFocused} from './useIsOnScreen';

/** While `isEnabled` and the screen has the focus, Android's back button calls `onBack` instead of navigating. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const isActive = useIsScreenFocused() && isEnabled;
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isActive) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          handleBack();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isActive]);
}
