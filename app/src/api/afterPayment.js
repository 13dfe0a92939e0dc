import { purposeOf } from '../utils/purposes';
import { ME } from './account';
import { PAYMENT_OPTIONS, PAYMENTS } from './payments';
import { queryClient } from './queryClient';
import { WALLET } from './wallet';

const TOUCHED_BY_ALL = [WALLET, ME, PAYMENTS, PAYMENT_OPTIONS];

/** Refreshes the wallet, the history and what the payment's purpose says that it touches. */
export const refreshAfterPayment = payment =>
  Promise.all(
    [...TOUCHED_BY_ALL, ...(purposeOf(payment).queryKeys ?? [])].map(queryKey =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
