import * as Routes from '../../constants/routes.js';

export const purposes = {
  addMoney: {
    formRoute: ({ amountP }) => ({
      name: Routes.AddMoney,
      params: { amountP },
    }),
  },
};
