import { BankAccountsScreen } from './BankAccountsScreen';
import { SavedCardsScreen } from './SavedCardsScreen';

export const screens = {
  BankAccounts: BankAccountsScreen,
  SavedCards: SavedCardsScreen,
};
