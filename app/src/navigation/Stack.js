import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, startTransition, useState } from 'react';
import { SheetHost } from '../components/Sheet';
import { colors } from '../constants/theme';
import { navigationRef } from '../utils/navigation';
import { screenLayout } from './screenLayout';

const { Navigator, Screen } = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.canvas },
};

const Screens = memo(({ routes }) => (
  <Navigator
    screenLayout={screenLayout}
    screenOptions={{ headerShown: false, orientation: 'portrait' }}
  >
    {routes.map(route => (
      <Screen key={route.name} {...route} />
    ))}
  </Navigator>
));

/** A stack of `routes` that starts at the first. `children` mount above it once it can navigate, and its first paint does not wait for them. */
export function Stack({ routes, children }) {
  const [isReady, setReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => startTransition(() => setReady(true))}
    >
      <Screens routes={routes} />
      {isReady && children}
      <SheetHost />
    </NavigationContainer>
  );
}
