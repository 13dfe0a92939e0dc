import { rupees } from '../../../rules/money.js';
import { addDays, istDay } from '../../../rules/time.js';
import { madeUpName } from '../../support/names.js';
import { partnerStandIn } from '../../support/partner.js';
import { seededRandom } from '../../support/random.js';
import { BILLERS } from './directory.js';

const NOTHING_DUE_ENDING = '0204';
const REFUSED_ENDING = '0402';
const UNKNOWN_ENDING = '0404';
const DUE_AFTER_DAYS = 27;

const keyOf = ({ billerId, consumerNo }, billNo) =>
  `${billerId}:${consumerNo}:${billNo}`;

/** Every account gets a new bill on the first of each month. */
function fetchBill(desk, account) {
  const { consumerNo } = account;
  if (consumerNo.endsWith(UNKNOWN_ENDING)) {
    return null;
  }
  const month = istDay(desk.clock.now()).slice(0, 7);
  const billNo = `${month.replace('-', '')}${consumerNo.slice(-4)}`;
  const key = keyOf(account, billNo);
  if (consumerNo.endsWith(NOTHING_DUE_ENDING) || desk.records.get(key)) {
    return { dueP: 0 };
  }
  return {
    billNo,
    consumerName: madeUpName(consumerNo),
    dueP: desk.priceOf(rupees(seededRandom(key).integer(180, 1900))),
    dueDate: addDays(`${month}-01`, DUE_AFTER_DAYS),
  };
}

const payBill = (desk, order) =>
  desk.takeOrder(order, () => {
    const bill = fetchBill(desk, order);
    const isAccepted =
      bill?.billNo === order.billNo &&
      bill.dueP === order.amountP &&
      !order.consumerNo.endsWith(REFUSED_ENDING);
    const ref = `BP${seededRandom(order.orderId).integer(1e9, 1e10 - 1)}`;
    return isAccepted && desk.records.set(keyOf(order, order.billNo), ref);
  });

export default partnerStandIn('billers', {
  listBillers: (_desk, { category }) =>
    BILLERS.filter(biller => biller.category === category),
  getBiller: (_desk, { billerId }) =>
    BILLERS.find(({ id }) => id === billerId) ?? null,
  fetchBill,
  payBill,
});
