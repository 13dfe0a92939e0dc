import { formatRupees } from '@potli/rules';
import { Field } from '../../components/Form.jsx';
import { Notice } from '../../components/States.jsx';
import { Correction, Destination, DESTINATION } from './Correction.jsx';

export const RedirectRefund = ({ refund }) =>
  !refund.landedAt &&
  !refund.payoutId && (
    <Correction
      {...DESTINATION}
      label="Send elsewhere"
      title={`Send ${formatRupees(refund.amountP - refund.walletP)} elsewhere?`}
      confirm="Send refund"
      done="Refund sent"
      path={`/payments/${refund.paymentId}/redirect-refund`}
      fields={values => ({
        ...values,
        refundId: refund.id,
        wallet: values.to === 'wallet',
      })}
    >
      {!refund.refusedAt && (
        <Notice>
          The gateway may still pay this refund, so have them cancel it first.
          Potli asks them again, and sends nothing unless they have.
        </Notice>
      )}
      <Destination offersWallet />
    </Correction>
  );

export const FailPurchase = ({ purchase }) =>
  purchase?.status === 'processing' && (
    <Correction
      label="Fail and refund"
      title={`Fail ${purchase.title}?`}
      confirm={`Refund ${formatRupees(purchase.amountP)}`}
      done="Failed and refunded"
      path={`/payments/${purchase.paymentId}/fail-purchase`}
    >
      <p>
        {purchase.isAcknowledged
          ? 'The partner has this order, and may still deliver it. The shopper would keep the refund, and the shop would bear the cost.'
          : 'The partner has never answered about this order, and Potli will stop asking. Check in the partner’s dashboard that it was not delivered.'}
      </p>
    </Correction>
  );

export const AnswerChargeback = ({ dispute }) =>
  dispute.status === 'open' &&
  !dispute.answer && (
    <Correction
      label="Answer chargeback"
      title={`Answer a chargeback of ${formatRupees(dispute.amountP)}`}
      confirm="Record answer"
      done="Answer recorded"
      path={`/payments/${dispute.paymentId}/answer-chargeback`}
      initial={{ answer: 'contested' }}
      fields={({ answer }) => ({ answer, disputeId: dispute.id })}
    >
      <Notice>
        Give this answer, and any evidence, in the gateway’s dashboard first.
        Potli does not send it.
      </Notice>
      <Field name="answer" label="Our answer" as="select">
        <option value="contested">We contested it</option>
        <option value="accepted">We accepted it: write it off</option>
      </Field>
    </Correction>
  );

export const WriteOff = ({ difference: { paymentId, oursP, banksP } }) => (
  <Correction
    label="Write off"
    title={`Write off ${formatRupees(Math.abs(oursP - banksP))}?`}
    confirm="Write off"
    done="Written off"
    path={`/payments/${paymentId}/write-off`}
    fields={() => ({ oursP, banksP })}
  >
    <p>
      The books take the bank’s figure of {formatRupees(banksP)}, as a{' '}
      {banksP < oursP ? 'loss' : 'gain'} to the shop. No money goes to or from
      the shopper.
    </p>
  </Correction>
);

export const EmptyWallet = ({ wallet: { id, balanceP: amountP } }) => (
  <>
    <Correction
      {...DESTINATION}
      label="Pay out"
      title={`Pay out ${formatRupees(amountP)}?`}
      confirm="Pay out"
      done="Payout started"
      path={`/shoppers/${id}/pay-out-wallet`}
      fields={values => ({ ...values, amountP })}
    >
      <p>
        Make sure that the person asking owned this account, such as by an old
        order’s number.
      </p>
      <Destination />
    </Correction>
    <Correction
      label="Write off"
      title={`Write off ${formatRupees(amountP)}?`}
      confirm="Write off"
      done="Written off"
      path={`/shoppers/${id}/forfeit-wallet`}
      fields={() => ({ amountP })}
    >
      <p>
        The shop keeps this money, and it can no longer be paid out from here.
      </p>
    </Correction>
  </>
);
