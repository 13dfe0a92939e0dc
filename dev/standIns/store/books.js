import { randomInt, randomUUID } from 'node:crypto';
import { rupees } from '../../../rules/money.js';
import { addSeconds, DAY_S } from '../../../rules/time.js';
import { openJournal } from '../../support/journal.js';

const PERIOD_S = 30 * DAY_S;
const ACKNOWLEDGE_WITHIN_S = 3 * DAY_S;

export const PLAN = { id: 'monthly', priceP: rupees(149), months: 1 };

/** The store's subscriptions. Each renews every 30 days by the demo's clock, until it is ended. */
export function openStoreBooks({ dataDir, clock, urls }) {
  const sales = openJournal(dataDir, 'store');

  function endingOf({ acknowledgeBy, endedAt, ending }) {
    const isOverdue = acknowledgeBy && new Date(acknowledgeBy) <= clock.now();
    return isOverdue && ending !== 'refund'
      ? { endedAt: acknowledgeBy, ending: 'refund' }
      : { endedAt, ending };
  }

  function subscriptionOf(sale) {
    const { id, startedAt, isSandbox } = sale;
    const { endedAt, ending } = endingOf(sale);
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
      isSandbox,
      manageUrl: `${urls.controls}/store/manage/${id}`,
      charges: Array.from({ length: periods }, (_, index) => ({
        id: `${id}-${index + 1}`,
        amountP: PLAN.priceP,
      })),
    };
  }

  const liveSales = account =>
    sales
      .values()
      .filter(
        sale =>
          sale.account === account &&
          subscriptionOf(sale).expiresAt > clock.now(),
      );

  function sell(account, { onPlay, isSandbox }) {
    const id = `ST${randomInt(1e11, 1e12)}`;
    return sales.set(id, {
      id,
      account,
      receipt: randomUUID(),
      startedAt: clock.now(),
      acknowledgeBy: onPlay
        ? addSeconds(clock.now(), ACKNOWLEDGE_WITHIN_S)
        : null,
      isSandbox,
    });
  }

  return {
    liveSales,

    /** Gives the receipt. A store never sells a plan to someone who has it. */
    purchase: (account, how = {}) =>
      (liveSales(account)[0] ?? sell(account, how)).receipt,

    /** Without this, Play refunds a purchase after three days. */
    acknowledge({ account, receipt }) {
      const sale = liveSales(account).find(one => one.receipt === receipt);
      if (sale) {
        sales.set(sale.id, { ...sale, acknowledgeBy: null });
      }
    },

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
