import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.Transactions]: () =>
    require('./TransactionsScreen').TransactionsScreen,
};
