export { AmountField } from './AmountField';
export { LinkAccountSheet } from './LinkAccount';
export { MonthList } from './MonthList';
export { PayButton } from './PayButton';
export { PayFromCard } from './PayFromCard';
export { PayMethodPicker } from './PayMethodPicker';
export { PhoneVerification } from './PhoneVerification';
export { RecentPayees } from './RecentPayees';
export { SignedAmount, TransactionRow } from './TransactionRow';
