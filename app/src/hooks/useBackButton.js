import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's back button while the component is mounted and `isActive`. */
export function useBackButton(onPress, isActive = true) {
  const press = useEffectEvent(onPress);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        press();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
