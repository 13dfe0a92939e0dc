import * as Routes from '../../constants/routes.js';
import { NoticesScreen } from './NoticesScreen';

export const screens = { [Routes.Notices]: NoticesScreen };
export { LiveUpdates as Host } from './LiveUpdates';
