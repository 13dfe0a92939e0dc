import { mdiCashRefund, mdiCurrencyInr } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { METHODS } from '@potli/rules/payMethods.js';
import { Card } from '../../components/Card.jsx';
import { Pill } from '../../components/Pill.jsx';
import { RowLink, TwoLines } from '../../components/Table.jsx';
import { formatTime } from '../../utils/time.js';
import {
  joinFacts,
  PAYMENT_STATES,
  REFUND_REASONS,
  REFUND_STATES,
} from '../../utils/words.js';

export const methodOf = ({ method, walletP }) =>
  walletP > 0 && method !== 'wallet'
    ? `Wallet + ${METHODS[method].label}`
    : METHODS[method].label;

function stateOf({ stage, status, refundedP }) {
  if (stage !== 'paid' || refundedP === 0) {
    return stage;
  }
  return status === 'refunded' ? 'refunded' : 'partlyRefunded';
}

export const PaymentPill = ({ payment }) => (
  <Pill words={PAYMENT_STATES} value={stateOf(payment)} />
);

export const PaymentsCard = ({ payments, askedAbout }) => (
  <Card icon={mdiCurrencyInr} title="Payments">
    {payments.length === 0 ? (
      <p>Nothing has been paid yet.</p>
    ) : (
      <ul className="rows">
        {payments.map(payment => (
          <li key={payment.id}>
            <TwoLines
              below={joinFacts(
                payment.id === askedAbout && 'This ticket’s payment',
                methodOf(payment),
                formatTime(payment.createdAt),
              )}
            >
              <RowLink href={`/payments/${payment.id}`}>
                {payment.title}
              </RowLink>
            </TwoLines>
            <PaymentPill payment={payment} />
            <b>{formatRupees(payment.amountP)}</b>
          </li>
        ))}
      </ul>
    )}
  </Card>
);

export function RefundPill({ refund: { landedAt, refusedAt } }) {
  const open = refusedAt ? 'refused' : 'onItsWay';
  return <Pill words={REFUND_STATES} value={landedAt ? 'landed' : open} />;
}

const describeRefund = ({ amountP, walletP, bankRef, createdAt }) =>
  joinFacts(
    walletP > 0 && `${formatRupees(walletP)} to the wallet`,
    walletP < amountP && `${formatRupees(amountP - walletP)} to the bank`,
    bankRef,
    formatTime(createdAt),
  );

export const RefundsCard = ({ refunds }) =>
  refunds.length > 0 && (
    <Card icon={mdiCashRefund} title="Refunds">
      <ul className="rows">
        {refunds.map(refund => (
          <li key={refund.id}>
            <TwoLines below={describeRefund(refund)}>
              {REFUND_REASONS[refund.reason] ?? 'Refund'}
            </TwoLines>
            <RefundPill refund={refund} />
            <b>{formatRupees(refund.amountP)}</b>
          </li>
        ))}
      </ul>
    </Card>
  );
