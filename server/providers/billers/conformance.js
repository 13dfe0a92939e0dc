import { BILL_CATEGORIES } from '../../../rules/bills.js';
import { formatRupees } from '../../../rules/index.js';
import { newId } from '../../platform/ids.js';
import {
  array,
  boolean,
  count,
  day,
  enumOf,
  object,
  paise,
  string,
} from '../../platform/schemas.js';
import {
  exactly,
  expectOneOrder,
  expectShape,
  expectThat,
  nothing,
} from '../expectations.js';

const biller = known =>
  object(
    {
      id: string,
      name: string,
      category: enumOf(BILL_CATEGORIES),
      consumerNoFormat: object({
        label: string,
        minLength: count,
        maxLength: count,
        digitsOnly: boolean,
      }),
      ...known,
    },
    { area: string },
  );

const dueBill = object({
  billNo: string,
  consumerName: string,
  dueP: paise,
  dueDate: day,
});

async function fetchBill(network, { biller: billerId, consumerNo }) {
  const bill = await network.fetchBill({ billerId, consumerNo });
  return bill?.dueP === 0 ? bill : expectShape(bill, dueBill);
}

export default [
  {
    title: 'lists the billers of each category, and finds one again by id',
    async run(network) {
      const all = [];
      for (const category of BILL_CATEGORIES) {
        const listed = await network.listBillers({ category });
        all.push(
          ...expectShape(
            listed,
            array(biller({ category: exactly(category) })),
          ),
        );
      }
      expectThat(all.length > 0, 'there is no biller in any category');
      const [{ id }] = all;
      expectShape(
        await network.getBiller({ billerId: id }),
        biller({ id: exactly(id) }),
      );
    },
  },
  {
    title: 'knows no biller by a made-up id',
    run: async network =>
      expectShape(await network.getBiller({ billerId: newId() }), nothing),
  },
  {
    title: 'fetches your bill',
    needs: ['biller', 'consumerNo'],
    run: fetchBill,
  },
  {
    title: 'pays your bill, once though asked twice',
    needs: ['biller', 'consumerNo', 'pay'],
    async run(network, given) {
      const { biller: billerId, consumerNo, approve } = given;
      const { billNo, dueP: amountP } = await fetchBill(network, given);
      expectThat(amountP > 0, 'nothing is due: give an account with a bill');
      await approve(`Pay ${formatRupees(amountP)} for ${consumerNo}?`);
      const order = { orderId: newId(), billerId, consumerNo, billNo, amountP };
      await expectOneOrder(() => network.payBill(order));
    },
  },
];
