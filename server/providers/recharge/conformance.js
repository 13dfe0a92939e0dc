import { formatRupees } from '../../../rules/index.js';
import { operatorsOf, PLAN_KINDS } from '../../../rules/recharge.js';
import { newId } from '../../platform/ids.js';
import {
  count,
  enumOf,
  object,
  paise,
  string,
} from '../../platform/schemas.js';
import { expectOneOrder, expectShape, some } from '../expectations.js';

const detected = object(
  { operator: enumOf(operatorsOf('mobile')) },
  { circle: string },
);
const plan = object(
  { id: string, kind: enumOf(PLAN_KINDS), amountP: paise, description: string },
  { validityDays: count },
);

async function cheapestPlan(adapter, { phone: number }) {
  const { operator } = expectShape(
    await adapter.detectOperator({ service: 'mobile', number }),
    detected,
  );
  const plans = expectShape(
    await adapter.listPlans({ operator, number }),
    some(plan),
  );
  const [{ id, amountP }] = plans.toSorted((a, b) => a.amountP - b.amountP);
  return { operator, number, planId: id, amountP };
}

export default [
  {
    title: 'finds the operator and plans of your number',
    needs: ['phone'],
    run: cheapestPlan,
  },
  {
    title: 'buys your number the cheapest plan, once though asked twice',
    needs: ['phone', 'pay'],
    async run(adapter, given) {
      const order = {
        orderId: newId(),
        ...(await cheapestPlan(adapter, given)),
      };
      await given.approve(
        `Recharge ${order.number} with ${formatRupees(order.amountP)}?`,
      );
      await expectOneOrder(() => adapter.recharge(order));
    },
  },
];
