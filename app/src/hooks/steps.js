import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { navigationRef } from '../utils/navigation';

const askers = new Map();

function answerFor(name, answer) {
  askers.get(name)?.(answer);
  askers.delete(name);
}

/** Opens a screen that is a step on the way to something else, and gives whether the user finished it. */
export const goThrough = (name, params) =>
  new Promise(resolve => {
    answerFor(name, false);
    askers.set(name, resolve);
    navigationRef.navigate(name, params);
  });

/** For that screen. Gives the function that finishes the step; closing the screen any other way gives it up. */
export function useFinishStep() {
  const navigation = useNavigation();
  const { name } = useRoute();
  useEffect(() => () => answerFor(name, false), [name]);
  return function finishStep() {
    if (navigation.isFocused()) {
      navigation.goBack();
      answerFor(name, true);
    }
  };
}
