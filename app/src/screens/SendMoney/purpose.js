import { TRANSFERS } from '../../api/transfers';
import * as Routes from '../../constants/routes.js';
import { TransferRemark } from './TransferRemark';

function formRoute({ payee, subject, amountP, stage }) {
  // Until it is paid, a scanned code still holds its amount and the shop's invoice reference.
  const address =
    payee?.qrText && stage !== 'paid'
      ? {
          qrText: payee.qrText,
          via: subject?.via === 'self' ? undefined : subject?.via,
        }
      : { vpa: payee?.vpa };
  return (
    payee && {
      name: Routes.Amount,
      params: { ...address, amountP, note: payee.note },
    }
  );
}

export const purposes = {
  transfer: {
    queryKeys: [TRANSFERS],
    formRoute,
    Remark: TransferRemark,
  },
};
