import {
  decimalFromPaise,
  paiseFromDecimal,
} from '../../../../../rules/money.js';
import { BANKS, EMI_PLANS } from '../directory.js';
import { forPartner, known } from '../parts.js';
import {
  closeOrder,
  createOrder,
  orderOnWire,
  readReceipt,
  withOrderId,
  withReceipt,
} from './orders.js';

const methodsOnWire = ({ behaviour }) => ({
  netbanking: Object.fromEntries(BANKS.map(({ id, name }) => [id, name])),
  emi_plans: EMI_PLANS.map(({ issuer, minP, months, yearlyRateBp }) => ({
    bank: issuer,
    min_amount: decimalFromPaise(minP),
    tenure: months,
    interest: yearlyRateBp / 100,
  })),
  downtimes: behaviour.now.down.map(({ method, bankId }) => ({
    method,
    bank: bankId,
  })),
});

/** The gateway's API, which has its own names and formats. */
export function gatewayRoutes(app, bank) {
  const orderIn = ({ params }) => known(withOrderId(bank, params.id), 'order');
  const onWire = order => orderOnWire(bank, order);
  const routes = {
    'GET /methods': () => methodsOnWire(bank),
    'POST /orders': ({ body }) => onWire(createOrder(bank, body)),
    'GET /orders': ({ query }) => ({
      items: [withReceipt(bank, query.receipt)].filter(Boolean).map(onWire),
    }),
    'GET /orders/:id': request => onWire(orderIn(request)),
    'POST /orders/:id/close': request =>
      onWire(closeOrder(bank, orderIn(request))),
    'POST /orders/:id/refunds': request =>
      bank.refunds.request({
        refundId: readReceipt(request.body.receipt),
        paymentId: orderIn(request).paymentId,
        amountP: paiseFromDecimal(request.body.amount),
      }),
    'DELETE /customers/:customer/tokens/:token': () => ({ deleted: true }),
    'GET /settlements': ({ query }) => bank.settlements.page(query),
  };
  for (const [route, operate] of Object.entries(routes)) {
    const [method, path] = route.split(' ');
    app.route({
      method,
      url: `/gateway/v1${path}`,
      handler: forPartner(bank, operate),
    });
  }
}
