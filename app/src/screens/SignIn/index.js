import * as Routes from '../../constants/routes.js';
import { CodeScreen } from './CodeScreen';
import { NameScreen } from './NameScreen';
import { PasskeyOfferScreen } from './PasskeyOfferScreen';
import { PhoneScreen } from './PhoneScreen';
import { ByMailScreen } from './recovery/ByMailScreen';
import { ByPinScreen } from './recovery/ByPinScreen';
import { BySupportScreen } from './recovery/BySupportScreen';
import { RecoveryScreen } from './recovery/RecoveryScreen';

export const signInRoutes = [
  { name: Routes.SignIn, component: PhoneScreen },
  { name: Routes.SignInCode, component: CodeScreen },
  { name: Routes.Recovery, component: RecoveryScreen },
  { name: Routes.RecoveryByMail, component: ByMailScreen },
  { name: Routes.RecoveryByPin, component: ByPinScreen },
  { name: Routes.RecoveryBySupport, component: BySupportScreen },
];

export const nameRoutes = [{ name: Routes.SignInName, component: NameScreen }];

export const offerRoutes = [
  { name: Routes.SignInPasskey, component: PasskeyOfferScreen },
];

export { usePasskeyOffer } from './passkeyOffer';
