import { partnerOrderPurpose } from '../../components/partnerOrder/purpose';
import * as Routes from '../../constants/routes.js';

export const purposes = {
  recharge: partnerOrderPurpose({
    path: '/recharges',
    namespace: 'recharge',
    route: Routes.RechargeStatus,
    tile: { route: Routes.Recharge, feature: 'recharge', place: 1 },
    formRoute: () => ({ name: Routes.Recharge }),
  }),
};
