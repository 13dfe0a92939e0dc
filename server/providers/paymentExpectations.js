import { newId } from '../platform/ids.js';
import { enumOf, object } from '../platform/schemas.js';
import { exactly, expectShape, nothing } from './expectations.js';

export const CHECK_AMOUNT_P = 200;

export const reportOf = ({ paymentId }, outcomes, more) =>
  object({ paymentId: exactly(paymentId), outcome: enumOf(outcomes), ...more });

/** The operator, as a customer who is the same at every run. */
export const customerFrom = ({ phone = '9000000000', name }) => ({
  id: `00000000-0000-4000-8000-00${phone}`,
  phone,
  name,
});

export const unknownPaymentCheck = {
  title: 'has never heard of a made-up payment',
  async run(partner, given) {
    const payment = {
      paymentId: newId(),
      customer: customerFrom(given),
      askNpci: false,
    };
    expectShape(
      await partner.getPayment(payment),
      reportOf(payment, ['unknown']),
    );
  },
};

export const forgedEventCheck = {
  title: 'refuses an event that is not signed',
  run: async partner =>
    expectShape(await partner.readEvents({ headers: {}, body: '{}' }), nothing),
};
