import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useBackButton } from '../../../hooks/useBackButton';

/**
 * Turns the screen on its side while it `isAllowed`. The player's own full screen is not used,
 * since it brings the system's controls, which know nothing of ad breaks.
 */
export function useFullScreen(isAllowed) {
  const navigation = useNavigation();
  const [isWanted, setWanted] = useState(false);
  const isOn = isWanted && isAllowed;
  useBackButton(() => setWanted(false), isOn);
  useEffect(() => {
    navigation.setOptions({
      orientation: isOn ? 'landscape' : 'portrait',
      navigationBarHidden: isOn,
      autoHideHomeIndicator: isOn,
    });
  }, [navigation, isOn]);
  return { isOn, toggle: () => setWanted(!isOn) };
}
