import { OPERATORS } from '../../../../rules/recharge.js';
import { badField } from '../../../platform/errors.js';
import { createPartnerOrder } from '../partnerOrders/index.js';

export const orderKind = {
  purpose: 'recharge',
  notices: { success: 'rechargeDone', failed: 'rechargeFailed' },
  send: (ctx, { id, amountP, details: { operator, number, planId } }) =>
    ctx.providers.recharge.recharge({
      orderId: id,
      operator,
      number,
      planId,
      amountP,
    }),
};

export async function detectOperator(ctx, { service, number }) {
  const detected = await ctx.providers.recharge.detectOperator({
    service,
    number,
  });
  if (!detected) {
    throw badField(
      'number',
      'operatorUnknown',
      'We could not tell this number’s operator. Check the number, or choose the operator.',
    );
  }
  return detected;
}

export async function listPlans(ctx, { operator, number }) {
  const plans = await ctx.providers.recharge.listPlans({ operator, number });
  if (!plans) {
    throw badField(
      'number',
      'unknownSubscriber',
      `${OPERATORS[operator].name} does not know this number.`,
    );
  }
  return plans;
}

export async function createRecharge(
  ctx,
  userId,
  { operator, number, planId },
) {
  const plans = await listPlans(ctx, { operator, number });
  const plan = plans.find(({ id }) => id === planId);
  if (!plan) {
    throw badField(
      'planId',
      'badPlan',
      'The operator does not offer that plan. Choose another.',
    );
  }
  return createPartnerOrder(ctx, orderKind, {
    userId,
    title: `${OPERATORS[operator].name} ${number}`,
    amountP: plan.amountP,
    details: { operator, number, planId, plan },
  });
}
