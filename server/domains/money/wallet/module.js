import { rupees } from '../../../../rules/money.js';
import { defineModule } from '../../../platform/defineModule.js';
import { wholeNumber } from '../../../platform/settings.js';
import { addMoney } from './addMoney.js';
import { takeBackTopUp } from './chargebacks.js';
import { routes } from './routes.js';

export default defineModule({
  settings: { WALLET_LIMIT_P: wholeNumber({ default: rupees(10_000) }) },
  routes,
  purposes: { addMoney },
  hooks: ['cancellablePurchases'],
  on: { disputeChanged: takeBackTopUp },
});
