import {
  NUMBER_PARSERS,
  OPERATORS,
  SERVICES,
} from '../../../../rules/recharge.js';
import { tryParse } from '../../../../rules/tryParse.js';
import { parseField } from '../../../platform/errors.js';
import {
  array,
  count,
  enumOf,
  object,
  string,
  text,
} from '../../../platform/schemas.js';
import {
  partnerOrderRoutes,
  partnerOrderSchema,
  partnerOrderView,
} from '../partnerOrders/index.js';
import {
  createRecharge,
  detectOperator,
  listPlans,
  orderKind,
} from './recharges.js';

const operatorId = enumOf(Object.keys(OPERATORS));
const plan = object(
  { id: string, kind: string, amountP: count, description: string },
  { validityDays: count },
);
const recharge = partnerOrderSchema({
  number: string,
  operator: string,
  planId: string,
  plan,
});

function readNumber(input) {
  const service =
    OPERATORS[input.operator]?.service ??
    input.service ??
    SERVICES.find(name => tryParse(NUMBER_PARSERS[name], input.number).value) ??
    'mobile';
  return {
    service,
    number: parseField(input, 'number', NUMBER_PARSERS[service]),
  };
}

export function routes(app, ctx) {
  app.get(
    '/recharge/plans',
    {
      schema: {
        summary:
          'The plans for a mobile number or a DTH subscriber ID. Without `operator`, it is detected',
        querystring: object(
          { number: text(40) },
          { operator: operatorId, service: enumOf(SERVICES) },
        ),
        response: {
          200: object(
            { number: string, operator: string, items: array(plan) },
            { circle: string },
          ),
        },
      },
    },
    async ({ query }) => {
      const { service, number } = readNumber(query);
      const { operator, circle } = query.operator
        ? query
        : await detectOperator(ctx, { service, number });
      return {
        number,
        operator,
        circle,
        items: await listPlans(ctx, { operator, number }),
      };
    },
  );

  app.post(
    '/recharges',
    {
      schema: {
        summary: 'Prepare a recharge, to pay with the purpose “recharge”',
        body: object({
          number: text(40),
          operator: operatorId,
          planId: text(200),
        }),
        response: { 200: recharge },
      },
    },
    async ({ userId, body }) =>
      partnerOrderView(
        await createRecharge(ctx, userId, { ...body, ...readNumber(body) }),
      ),
  );

  partnerOrderRoutes(app, ctx, {
    kind: orderKind,
    noun: 'recharge',
    schema: recharge,
    view: partnerOrderView,
  });
}
