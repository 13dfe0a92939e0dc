import * as Routes from '../../constants/routes.js';
import { TryOnScreen } from './TryOnScreen';

export const screens = { [Routes.TryOn]: TryOnScreen };
