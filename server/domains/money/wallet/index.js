export {
  forfeitWallet,
  hurryWithdrawal,
  planWithdrawal,
  refundTopUps,
  WALLET_CLOSED,
} from './withdrawal.js';
