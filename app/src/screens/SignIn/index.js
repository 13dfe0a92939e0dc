import * as Routes from '../../constants/routes.js';
import { CodeScreen } from './CodeScreen';
import { NameScreen } from './NameScreen';
import { PasskeyOfferScreen } from './PasskeyOfferScreen';
import { PhoneScreen } from './PhoneScreen';

export const signInRoutes = [
  { name: Routes.SignIn, component: PhoneScreen },
  { name: Routes.SignInCode, component: CodeScreen },
];

export const nameRoutes = [{ name: Routes.SignInName, component: NameScreen }];

export const offerRoutes = [
  { name: Routes.SignInPasskey, component: PasskeyOfferScreen },
];

export { usePasskeyOffer } from './passkeyOffer';
