import { createNavigationContainerRef } from '@react-navigation/native';

export const TABS_ROUTE = 'Tabs';

/** For code outside a screen. It is ready whenever a feature's Host is mounted. */
export const navigationRef = createNavigationContainerRef();

/** Closes every screen above the tabs, and shows that tab. */
export const goToTab = name =>
  navigationRef.navigate(TABS_ROUTE, { screen: name }, { pop: true });
