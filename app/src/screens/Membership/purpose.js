import * as Routes from '../../constants/routes.js';

export const purposes = {
  membership: {
    subjectRoute: () => ({ name: Routes.Membership }),
  },
};
