import { NoticesScreen } from './NoticesScreen';

export const screens = { Notices: NoticesScreen };
export { LiveUpdates as Host } from './LiveUpdates';
