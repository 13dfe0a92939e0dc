// A worked example of server/providers/gateway/interface.js. Like a real one, this gateway takes
// short ids and rupees as text, refuses a repeated order, and refunds only by its own id.
import { decimalFromPaise, paiseFromDecimal } from '../../../../rules/money.js';
import { clientFor } from '../../../support/http.js';
import { lengthen, shorten } from './shortIds.js';
import { readSigned } from './signatures.js';

const OUTCOMES = {
  open: 'pending',
  paid: 'success',
  closed: 'declined',
  voiding: 'debitedThenFailed',
  voided: 'reversed',
};
const REFUND_OUTCOMES = {
  queued: 'pending',
  processed: 'landed',
  failed: 'refused',
};
const LINE_KINDS = {
  capture: 'payment',
  refund: 'refund',
  dispute: 'chargeback',
};

const nextOf = ({ intent, action, form }) =>
  intent ? { upiLink: intent } : { url: action, fields: form };

const reportOf = ({ last_attempt: attempt = {}, ...order }) => ({
  paymentId: lengthen(order.receipt),
  handle: order.id,
  amountP: paiseFromDecimal(order.amount),
  outcome: OUTCOMES[order.status],
  code: attempt.bank_code,
  ref: attempt.rrn,
  source: attempt.instrument,
  card: attempt.saved_card,
  next: order.checkout && nextOf(order.checkout),
});

function lineOf({ id, type, receipt, credit, debit, fee, tax, utr }) {
  const taxP = paiseFromDecimal(tax);
  return {
    id,
    kind: LINE_KINDS[type] ?? 'adjustment',
    paymentId: lengthen(receipt),
    grossP: paiseFromDecimal(credit) - paiseFromDecimal(debit),
    // This gateway's fee includes its tax.
    feeP: paiseFromDecimal(fee) - taxP,
    taxP,
    utr,
  };
}

const EVENTS = {
  'order.updated': ({ order }) => ({ kind: 'payment', ...reportOf(order) }),
  'refund.updated': ({ refund }) => ({
    kind: 'refund',
    refundId: lengthen(refund.receipt),
    paymentId: lengthen(refund.order_receipt),
  }),
  'dispute.updated': ({ dispute }) => ({
    kind: 'dispute',
    disputeId: dispute.id,
    paymentId: lengthen(dispute.order_receipt),
    amountP: paiseFromDecimal(dispute.amount),
    status: dispute.status,
    respondBy: new Date(dispute.respond_by * 1000),
  }),
};

const orderFor = ({ customer, ...payment }) => ({
  receipt: shorten(payment.paymentId),
  amount: decimalFromPaise(payment.amountP),
  method: payment.method,
  customer_ref: shorten(customer.id),
  contact: `+91${customer.phone}`,
  expire_by: Math.ceil(payment.expiresAt / 1000),
  callback_url: payment.returnUrl,
  bank: payment.bankId ?? payment.emi?.issuer,
  tenure: payment.emi?.months,
  token: payment.cardToken,
  save: payment.saveCard,
});

export function createGatewayAdapter({ url, secret }) {
  const api = clientFor(`${url}/gateway/v1`, { authorization: secret });

  async function getPayment({ paymentId, handle }) {
    const [order] = handle
      ? [await api.get(`/orders/${handle}`)]
      : (await api.get(`/orders?receipt=${shorten(paymentId)}`)).items;
    return order ? reportOf(order) : { paymentId, outcome: 'unknown' };
  }

  const orderIdOf = async payment =>
    payment.handle ?? (await getPayment(payment)).handle;

  /** After a refusal, the order as it stands is the answer. */
  const orElseLook = (request, payment) =>
    request.then(reportOf, error =>
      error.status === 409 ? getPayment(payment) : Promise.reject(error),
    );

  return {
    getPayment,
    startPayment: payment =>
      orElseLook(api.post('/orders', orderFor(payment)), payment),

    async cancelPayment(payment) {
      const orderId = await orderIdOf(payment);
      return orderId
        ? orElseLook(api.post(`/orders/${orderId}/close`, {}), payment)
        : getPayment(payment);
    },

    async refund({ refundId, amountP, ...payment }) {
      const orderId = await orderIdOf(payment);
      if (!orderId) {
        return { outcome: 'refused' };
      }
      const { status, arn } = await api.post(`/orders/${orderId}/refunds`, {
        receipt: shorten(refundId),
        amount: decimalFromPaise(amountP),
      });
      return { outcome: REFUND_OUTCOMES[status], ref: arn };
    },

    forgetCard: ({ customer, token }) =>
      api.delete(`/customers/${shorten(customer.id)}/tokens/${token}`),

    async listOptions() {
      const {
        netbanking,
        emi_plans: plans,
        downtimes,
      } = await api.get('/methods');
      return {
        banks: Object.entries(netbanking).map(([id, name]) => ({ id, name })),
        emi: plans.map(plan => ({
          issuer: plan.bank,
          minP: paiseFromDecimal(plan.min_amount),
          months: plan.tenure,
          yearlyRateBp: Math.round(plan.interest * 100),
        })),
        down: downtimes.map(({ method, bank }) => ({ method, bankId: bank })),
      };
    },

    async listSettled({ day, cursor = 0 }) {
      const { items, more } = await api.get(
        `/settlements?date=${day}&skip=${cursor}`,
      );
      return {
        items: items.map(lineOf),
        cursor: more ? cursor + items.length : undefined,
      };
    },

    async readEvents(request) {
      const message = readSigned(secret, request);
      return message && [EVENTS[message.event]?.(message)].filter(Boolean);
    },
  };
}
