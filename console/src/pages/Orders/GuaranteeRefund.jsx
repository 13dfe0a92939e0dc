import { mdiShieldCheckOutline } from '@mdi/js';
import { formatRupees, parseAmount, Refusal } from '@potli/rules';
import { guaranteeRefund } from '@potli/rules/refunds.js';
import { parseMessage } from '@potli/rules/tickets.js';
import { useWatch } from 'react-hook-form';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Field } from '../../components/Form.jsx';
import { Notice } from '../../components/States.jsx';
import { ReasonField } from './parts.jsx';
import { RefundItems } from './RefundItems.jsx';
import { goodsChoice, goodsParser } from './units.jsx';

const cancels = (order, amountP) =>
  order.canCancel && amountP === order.refundableP;

const amountUpTo = limitP => text => {
  const amountP = parseAmount(text);
  if (amountP > limitP) {
    throw new Refusal(
      'refundTooLarge',
      `Only ${formatRupees(limitP)} is left to refund.`,
    );
  }
  return amountP;
};

/** What the amount typed so far would do, or null while it is not one that can be refunded. */
function useOutcome(order) {
  const typed = useWatch({ name: 'amountP' });
  try {
    const amountP = amountUpTo(order.refundableP)(typed);
    return {
      ...guaranteeRefund(order, amountP),
      isCancelled: cancels(order, amountP),
    };
  } catch {
    return null;
  }
}

function ConfirmLabel({ order }) {
  const outcome = useOutcome(order);
  return outcome ? `Refund ${formatRupees(outcome.refundP)}` : 'Refund';
}

function Consequences({ order, goods }) {
  const { cashbackP, isCancelled } = useOutcome(order) ?? {};
  return (
    <>
      {cashbackP > 0 && (
        <Notice>
          {formatRupees(cashbackP)} of this was already given as cashback, so it
          comes off the refund.
        </Notice>
      )}
      {isCancelled && (
        <>
          <Notice>Refunding all of it also cancels the order.</Notice>
          {goods.fields}
        </>
      )}
    </>
  );
}

export function GuaranteeRefund({ order }) {
  const { id, number, refundableP } = order;
  const goods = goodsChoice(order.lines);
  return (
    refundableP > 0 && (
      <div className="row">
        <Action
          label="Refund under the guarantee"
          icon={mdiShieldCheckOutline}
          title={`Refund on ${number}`}
          confirm={<ConfirmLabel order={order} />}
          parsers={{
            amountP: amountUpTo(refundableP),
            reason: parseMessage,
            ...goods.parsers,
            goods: (choice, { amountP }) =>
              cancels(order, amountP) && goodsParser(choice),
          }}
          send={(values, clientRequestId) =>
            api.post(`/orders/${id}/refund`, {
              amountP: values.amountP,
              reason: values.reason,
              ...(values.goods && goods.choiceIn(values)),
              refundableP,
              clientRequestId,
            })
          }
          done="Refund made"
        >
          <p>
            The money goes back the way it came, and cash goes to the wallet. It
            cannot be undone, and comes off any later refund of this order.
          </p>
          <Field
            name="amountP"
            label="Amount (₹)"
            inputMode="decimal"
            hint={`Up to ${formatRupees(refundableP)}`}
          />
          <ReasonField isForStaff />
          <Consequences order={order} goods={goods} />
        </Action>
        <RefundItems order={order} />
      </div>
    )
  );
}
