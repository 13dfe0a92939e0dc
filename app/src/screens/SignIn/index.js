import { CodeScreen } from './CodeScreen';
import { NameScreen } from './NameScreen';
import { PasskeyOfferScreen } from './PasskeyOfferScreen';
import { PhoneScreen } from './PhoneScreen';

export const signInRoutes = [
  { name: 'SignIn', component: PhoneScreen },
  { name: 'SignInCode', component: CodeScreen },
];

export const nameRoutes = [{ name: 'SignInName', component: NameScreen }];

export const offerRoutes = [
  { name: 'SignInPasskey', component: PasskeyOfferScreen },
];

export { usePasskeyOffer } from './passkeyOffer';
