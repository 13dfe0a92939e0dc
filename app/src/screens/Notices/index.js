import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.Notices]: () => require('./NoticesScreen').NoticesScreen,
};
export { LiveUpdates as Host } from './LiveUpdates';
