import * as Routes from '../../constants/routes.js';

export { purposes } from './purpose';

export const screens = {
  [Routes.Membership]: () => require('./MembershipScreen').MembershipScreen,
};
export { StorePurchases as Host } from './StorePurchases';
