import * as Routes from '../../constants/routes.js';
import { TransactionsScreen } from './TransactionsScreen';

export const screens = { [Routes.Transactions]: TransactionsScreen };
