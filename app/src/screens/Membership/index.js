import * as Routes from '../../constants/routes.js';
import { MembershipScreen } from './MembershipScreen';

export const screens = { [Routes.Membership]: MembershipScreen };
