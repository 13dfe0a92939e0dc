import * as Routes from '../constants/routes.js';
import { describePurposes } from '../utils/purposes';
import { features } from './features';

features.forEach(feature => describePurposes(feature.purposes));

const TAB_ICONS = {
  [Routes.Shop]: 'shopping',
  [Routes.Grocery]: 'basket',
  [Routes.Pay]: 'wallet',
  [Routes.Video]: 'play-circle',
  [Routes.Account]: 'account',
};

// A feature's `screens` gives each route name its `getComponent`, or all the props of a Stack.Screen,
// so that a screen's code is loaded only when it is first opened.
const routes = features
  .flatMap(feature => Object.entries(feature.screens))
  .map(([name, screen]) => ({
    name,
    ...(screen.getComponent ? screen : { getComponent: screen }),
  }));

export const stackRoutes = routes.filter(({ name }) => !(name in TAB_ICONS));

export const tabRoutes = Object.entries(TAB_ICONS).flatMap(([name, icon]) =>
  routes
    .filter(route => route.name === name)
    .map(route => ({ ...route, options: { icon } })),
);

/** What features keep mounted, above every screen, while someone is signed in. */
export const hosts = features.flatMap(feature => feature.Host ?? []);
