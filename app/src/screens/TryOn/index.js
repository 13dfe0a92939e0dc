import { TryOnScreen } from './TryOnScreen';

export const screens = { TryOn: TryOnScreen };
