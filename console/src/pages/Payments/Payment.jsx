import { mdiHistory, mdiReceiptTextOutline } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { PURPOSES } from '@potli/rules/paymentPurposes.js';
import { Link } from 'wouter';
import { useRecord } from '../../api/queries.js';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Page } from '../../components/Page.jsx';
import { ShopperCard } from '../../components/Shopper.jsx';
import { Loaded, Notice } from '../../components/States.jsx';
import { Timeline } from '../../components/Timeline.jsx';
import { actionEvent } from '../../utils/actions.js';
import { formatDay } from '../../utils/time.js';
import {
  joinFacts,
  PARTNER_ANSWERS,
  PAYMENT_STATES,
  rupeesIfAny,
  WHERE_THE_MONEY_IS,
} from '../../utils/words.js';
import { methodOf, PaymentPill, RefundsCard } from './parts.jsx';
import {
  AnswerChargeback,
  FailPurchase,
  RedirectRefund,
  WriteOff,
} from './PuttingRight.jsx';

const factsOf = payment => ({
  For:
    payment.purpose === 'order' ? (
      <Link href={`/orders/${payment.refId}`}>{payment.title}</Link>
    ) : (
      joinFacts(PURPOSES[payment.purpose].label, payment.title)
    ),
  'Partner’s answer':
    PARTNER_ANSWERS[payment.purchase?.failureReason] ??
    PARTNER_ANSWERS[payment.purchase?.status],
  'Partner’s reference': payment.purchase?.partnerRef,
  Amount: formatRupees(payment.amountP),
  'From the wallet': rupeesIfAny(payment.walletP),
  Refunded: rupeesIfAny(payment.refundedP),
  Method: joinFacts(methodOf(payment), payment.source.label),
  'Payer’s UPI ID': payment.source.vpa,
  'Receiver’s UPI ID': payment.payeeVpa,
  'Bank’s reference': payment.gatewayRef,
  'Bank’s answer': joinFacts(payment.responseCode, payment.message),
  'Reversal due by': payment.reversalDueOn && formatDay(payment.reversalDueOn),
  Chargeback: joinFacts(
    ...payment.disputes.map(({ amountP, answer, status }) =>
      [formatRupees(amountP), answer, status].filter(Boolean).join(', '),
    ),
  ),
  'Payment id': payment.id,
});

const eventOf = ({ stage, at }) => ({
  label: PAYMENT_STATES[stage][0],
  note: WHERE_THE_MONEY_IS[stage],
  at,
});

const eventsOf = ({ history, actions }) =>
  [...history.map(eventOf), ...actions.map(actionEvent)].sort(
    (one, other) => new Date(one.at) - new Date(other.at),
  );

const Corrections = ({
  payment: { refunds, disputes, purchase, difference },
}) => (
  <>
    {refunds.map(refund => (
      <RedirectRefund key={refund.id} refund={refund} />
    ))}
    {disputes.map(dispute => (
      <AnswerChargeback key={dispute.id} dispute={dispute} />
    ))}
    <FailPurchase purchase={purchase} />
    {difference && <WriteOff difference={difference} />}
  </>
);

export function Payment({ id }) {
  const query = useRecord(`/payments/${id}`);
  const payment = query.data;
  return (
    <Page
      title={
        payment ? `Payment of ${formatRupees(payment.amountP)}` : 'Payment'
      }
      back={{ href: '/payments', label: 'payments' }}
      badge={payment && <PaymentPill payment={payment} />}
      actions={payment && <Corrections payment={payment} />}
    >
      <Loaded query={query}>
        {({ difference, refunds, shopper }) => (
          <div className="split">
            <div className="stack">
              {difference && (
                <Notice>
                  The bank shows a net debit of{' '}
                  {formatRupees(difference.banksP)}, and our books show{' '}
                  {formatRupees(difference.oursP)}. Take it up with the bank.
                </Notice>
              )}
              <Card icon={mdiReceiptTextOutline} title="Details">
                <Facts facts={factsOf(payment)} />
              </Card>
              <RefundsCard refunds={refunds} />
            </div>
            <div className="stack">
              <Card icon={mdiHistory} title="What happened">
                <Timeline events={eventsOf(payment)} />
              </Card>
              <ShopperCard shopper={shopper} />
            </div>
          </div>
        )}
      </Loaded>
    </Page>
  );
}
