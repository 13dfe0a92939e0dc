import * as Routes from '../../constants/routes.js';
import { PasskeysScreen } from './PasskeysScreen';

export const screens = { [Routes.Passkeys]: PasskeysScreen };
