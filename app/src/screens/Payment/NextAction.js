import { BankPage } from '../../components/payment/BankPage';
import { approvalOf } from './approval';
import { ByQrCode } from './ByQrCode';
import { InUpiApp, OnPinPad } from './Handover';

const OnBankPage = ({ payment, onFinish, onClose }) => (
  <BankPage
    url={payment.nextAction.url}
    onFinish={onFinish}
    onClose={onClose}
  />
);

const STEPS = { page: OnBankPage, pad: OnPinPad, app: InUpiApp, qr: ByQrCode };

/**
 * The one place where a payment's `nextAction` is carried out. It ends in one of:
 *
 *   onFinish   the payer has done their part, which never means that it succeeded
 *   onClose    they left without paying
 *   onUnsure   they are back, and only the server can say whether they paid
 */
export function NextAction(props) {
  const Step = STEPS[approvalOf(props.payment)];
  return <Step {...props} />;
}
