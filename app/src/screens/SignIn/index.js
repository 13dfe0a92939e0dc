import { CodeScreen } from './CodeScreen';
import { NameScreen } from './NameScreen';
import { PhoneScreen } from './PhoneScreen';

export const signInRoutes = [
  { name: 'SignIn', component: PhoneScreen },
  { name: 'SignInCode', component: CodeScreen },
];

export const nameRoutes = [{ name: 'SignInName', component: NameScreen }];
