import {
  findRequestedOrder,
  orderSchema,
  orderView,
} from '../../domains/commerce/index.js';
import {
  closeAttempt,
  findUnansweredPayment,
  paymentSchema,
  paymentView,
  repeatsSchema,
} from '../../domains/money/index.js';
import { defineModule } from '../../platform/defineModule.js';
import {
  clientRequestId,
  id,
  object,
  paise,
  text,
} from '../../platform/schemas.js';

async function outcomeOf(ctx, attempt) {
  const payment = await closeAttempt(ctx, attempt);
  const order = await findRequestedOrder(ctx, attempt);
  return {
    payment: payment && paymentView(payment),
    order: order && orderView(order),
  };
}

export default defineModule({
  routes(app, ctx) {
    app.post(
      '/attempts/close',
      {
        schema: {
          summary:
            'What became of a clientRequestId: its payment or order, if any. No new one can be made under it afterwards',
          body: object({ clientRequestId }, { orderId: id }),
          response: {
            200: object({}, { payment: paymentSchema, order: orderSchema }),
          },
        },
      },
      ({ userId, body }) => outcomeOf(ctx, { ...body, userId }),
    );

    app.get(
      '/attempts/unanswered',
      {
        schema: {
          summary:
            'Advice before paying: `repeats` names a payment of the same purpose and amount that is still with the bank',
          querystring: object({ purpose: text(40), amountP: paise }),
          response: { 200: object({}, { repeats: repeatsSchema }) },
        },
      },
      async ({ userId, query }) => ({
        repeats: await findUnansweredPayment(ctx, { ...query, userId }),
      }),
    );
  },
});
