import * as Routes from '../../constants/routes.js';
import { BankAccountsScreen } from './BankAccountsScreen';
import { SavedCardsScreen } from './SavedCardsScreen';

export const screens = {
  [Routes.BankAccounts]: BankAccountsScreen,
  [Routes.SavedCards]: SavedCardsScreen,
};
