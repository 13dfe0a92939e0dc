import { MembershipScreen } from './MembershipScreen';

export const screens = { Membership: MembershipScreen };
