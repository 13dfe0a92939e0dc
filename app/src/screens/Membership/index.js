import * as Routes from '../../constants/routes.js';
import { MembershipScreen } from './MembershipScreen';

export { purposes } from './purpose';

export const screens = { [Routes.Membership]: MembershipScreen };
export { StorePurchases as Host } from './StorePurchases';
