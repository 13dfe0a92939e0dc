import * as Routes from '../../constants/routes.js';
import { BankAccountsScreen } from './BankAccountsScreen';
import { SavedCardsScreen } from './SavedCardsScreen';
import { SetUpiPinScreen } from './SetUpiPinScreen';
import { VerifyPhoneScreen } from './VerifyPhoneScreen';

export const screens = {
  [Routes.BankAccounts]: BankAccountsScreen,
  [Routes.SavedCards]: SavedCardsScreen,
  [Routes.SetUpiPin]: SetUpiPinScreen,
  [Routes.VerifyPhone]: VerifyPhoneScreen,
};
