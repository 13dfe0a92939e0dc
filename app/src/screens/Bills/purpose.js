import { SAVED_BILLERS } from '../../api/bills';
import { partnerOrderPurpose } from '../../components/partnerOrder/purpose';
import * as Routes from '../../constants/routes.js';

export const purposes = {
  bill: partnerOrderPurpose({
    path: '/bills',
    namespace: 'bills',
    route: Routes.BillStatus,
    tile: { route: Routes.Bills, feature: 'bills', place: 2 },
    queryKeys: [SAVED_BILLERS],
    formRoute: () => ({ name: Routes.Bills }),
  }),
};
