import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { colors } from '../constants/theme';
import { navigationRef } from '../utils/navigation';
import { screenLayout } from './screenLayout';

const { Navigator, Screen } = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.canvas },
};

/** A stack of `routes` that starts at the first. `children` mount above it once it can navigate. */
export function Stack({ routes, children }) {
  const [isReady, setReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <BottomSheetModalProvider>
        <Navigator
          screenLayout={screenLayout}
          screenOptions={{ headerShown: false, orientation: 'portrait' }}
        >
          {routes.map(route => (
            <Screen key={route.name} {...route} />
          ))}
        </Navigator>
        {isReady && children}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
