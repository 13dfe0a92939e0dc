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

// A feature's `screens` gives each route name a component, or the props of a Stack.Screen.
const routes = features
  .flatMap(feature => Object.entries(feature.screens))
  .map(([name, screen]) => ({
    name,
    ...(screen.component ? screen : { component: screen }),
  }));

export const stackRoutes = routes.filter(({ name }) => !(name in TAB_ICONS));

export const tabRoutes = Object.entries(TAB_ICONS).flatMap(([name, icon]) =>
  routes
    .filter(route => route.name === name)
    .map(route => ({ ...route, options: { icon } })),
);

/** What features keep mounted, above every screen, while someone is signed in. */
export const hosts = features.flatMap(feature => feature.Host ?? []);
