import { randomInt, randomUUID } from 'node:crypto';
import { rupees } from '../../../rules/money.js';
import { addSeconds, DAY_S } from '../../../rules/time.js';
import { openJournal } from '../../support/journal.js';

const PERIOD_S = 30 * DAY_S;

export const PLAN = { id: 'monthly', priceP: rupees(149), months: 1 };

/** The store's subscriptions. Each renews every 30 days by the demo's clock, until it is ended. */
export function openStoreBooks({ dataDir, clock, urls }) {
  const sales = openJournal(dataDir, 'store');

  function subscriptionOf({ id, startedAt, endedAt, ending }) {
    const lastedS =
      (new Date(endedAt ?? clock.now()) - new Date(startedAt)) / 1000;
    const periods = Math.floor(lastedS / PERIOD_S) + 1;
    return {
      id,
      planId: PLAN.id,
      priceP: PLAN.priceP,
      expiresAt:
        ending === 'refund'
          ? new Date(endedAt)
          : addSeconds(startedAt, periods * PERIOD_S),
      willRenew: !endedAt,
      manageUrl: `${urls.controls}/store/manage/${id}`,
      charges: Array.from({ length: periods }, (_, index) => ({
        id: `${id}-${index + 1}`,
        amountP: PLAN.priceP,
      })),
    };
  }

  const liveReceipts = account =>
    sales
      .values()
      .filter(
        sale =>
          sale.account === account &&
          subscriptionOf(sale).expiresAt > clock.now(),
      )
      .map(sale => sale.receipt);

  function sell(account) {
    const id = `ST${randomInt(1e11, 1e12)}`;
    return sales.set(id, {
      id,
      account,
      receipt: randomUUID(),
      startedAt: clock.now(),
    });
  }

  return {
    liveReceipts,

    /** Gives the receipt. A store never sells a plan to someone who has it. */
    purchase: account => liveReceipts(account)[0] ?? sell(account).receipt,

    find({ id, receipt }) {
      const sale =
        sales.get(id) ?? sales.values().find(one => one.receipt === receipt);
      return sale ? subscriptionOf(sale) : null;
    },

    /** `cancel` lets the period run out; `refund` ends it now. */
    end(id, ending) {
      sales.set(id, { endedAt: clock.now(), ...sales.get(id), ending });
    },
  };
}
