import { BankPage } from '../../components/payment/BankPage';

/**
 * The one place where a payment's `nextAction` is carried out. `onFinish` says that the payer has
 * done their part, never that it succeeded; `onClose` says that they left without paying.
 */
export function NextAction({ payment: { nextAction }, onFinish, onClose }) {
  return (
    <BankPage url={nextAction.url} onFinish={onFinish} onClose={onClose} />
  );
}
