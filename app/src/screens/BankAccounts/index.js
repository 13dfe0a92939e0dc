import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.BankAccounts]: () =>
    require('./BankAccountsScreen').BankAccountsScreen,
  [Routes.SavedCards]: () => require('./SavedCardsScreen').SavedCardsScreen,
  [Routes.SetUpiPin]: () => require('./SetUpiPinScreen').SetUpiPinScreen,
  [Routes.VerifyPhone]: () => require('./VerifyPhoneScreen').VerifyPhoneScreen,
};
