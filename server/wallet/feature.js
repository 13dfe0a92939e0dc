import { rupees } from '../../rules/money.js';
import { wholeNumber } from '../platform/settings.js';
import { addMoney } from './addMoney.js';
import { routes } from './routes.js';

export default {
  settings: { WALLET_LIMIT_P: wholeNumber({ default: rupees(10_000) }) },
  routes,
  purposes: { addMoney },
};
