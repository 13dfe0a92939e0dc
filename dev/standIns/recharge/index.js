import { OPERATORS, operatorsOf } from '../../../rules/recharge.js';
import { partnerStandIn } from '../../support/partner.js';
import { seededRandom } from '../../support/random.js';
import { plansOf } from './plans.js';

const CIRCLES = ['Delhi', 'Gujarat', 'Karnataka', 'Kerala', 'Mumbai', 'Punjab'];
const SUBSCRIBER_IDS = {
  tataPlay: /^1\d{9}$/,
  airtelDigitalTv: /^3\d{9}$/,
  dishTv: /^0\d{10}$/,
  d2h: /^[1-5]\d{7,8}$/,
  sunDirect: /^[47]\d{10}$/,
};
const REFUSED_ENDING = '0402';
const UNKNOWN_ENDING = '0404';

function detectOperator(_desk, { service, number }) {
  const operators = operatorsOf(service);
  if (service === 'dth') {
    const operator = operators.find(id => SUBSCRIBER_IDS[id].test(number));
    return operator ? { operator } : null;
  }
  const random = seededRandom(number);
  return { operator: random.pick(operators), circle: random.pick(CIRCLES) };
}

// Only subscriber IDs have telling endings, so that any shopper's own number can be recharged.
const hasEnding = ({ operator, number }, ending) =>
  OPERATORS[operator].service === 'dth' && number.endsWith(ending);

const listPlans = (desk, request) =>
  hasEnding(request, UNKNOWN_ENDING)
    ? null
    : plansOf(request.operator).map(plan => ({
        ...plan,
        amountP: desk.priceOf(plan.amountP),
      }));

const recharge = (desk, order) =>
  desk.takeOrder(order, () => {
    const plan = listPlans(desk, order)?.find(({ id }) => id === order.planId);
    return (
      plan?.amountP === order.amountP &&
      !hasEnding(order, REFUSED_ENDING) &&
      `RC${seededRandom(order.orderId).integer(1e9, 1e10 - 1)}`
    );
  });

export default partnerStandIn('recharge', {
  detectOperator,
  listPlans,
  recharge,
});
