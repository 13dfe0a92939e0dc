import { createNavigationContainerRef } from '@react-navigation/native';
import * as Routes from '../constants/routes.js';

/** For code outside a screen. It is ready whenever a feature's Host is mounted. */
export const navigationRef = createNavigationContainerRef();

/** Closes every screen above the tabs, and shows that tab. */
export const goToTab = name =>
  navigationRef.navigate(Routes.Tabs, { screen: name }, { pop: true });
