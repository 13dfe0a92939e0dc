import { TransactionsScreen } from './TransactionsScreen';

export const screens = { Transactions: TransactionsScreen };
