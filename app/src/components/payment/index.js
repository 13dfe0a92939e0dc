export { AmountField } from './AmountField';
export { LinkAccountSheet } from './LinkAccount';
export { MonthList } from './MonthList';
export { PayButton } from './PayButton';
export { PayFromCard } from './PayFromCard';
export { PayMethodPicker } from './PayMethodPicker';
export { PeopleStrip } from './PeopleStrip';
export { PhoneVerification } from './PhoneVerification';
export {
  SignedAmount,
  standingOf,
  TransactionPicture,
  TransactionRow,
  useOpenReceipt,
} from './TransactionRow';
export { UnlessOverdue } from './UnlessOverdue';
