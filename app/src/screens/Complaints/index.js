import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.Complaint]: () => require('./ComplaintScreen').ComplaintScreen,
};
