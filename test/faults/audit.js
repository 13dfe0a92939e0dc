import { formatRupees } from '../../rules/index.js';
import { sumOf } from '../../rules/money.js';
import { checkBooks } from '../../server/domains/money/index.js';
import { OPENING_WALLET_P } from './market.js';
import { auditPartners } from './partnerAudit.js';
import { auditShop } from './shopAudit.js';

/** What left a shopper's bank account and wallet, by the bank's books, is what they got for it. */
async function auditMoney({ bank, ctx }, { userId, phone }) {
  const statement = await bank.get(`/statement?phone=${phone}`);
  // A chargeback returns money for goods that the shopper keeps.
  const items = statement.items.filter(({ kind }) => kind !== 'chargeback');
  const { walletP, goodsP, sentP } = await ctx.db.one`
    select
      (select balance_p from ledger_accounts where user_id = ${userId} and account = 'wallet') as wallet_p,
      (select coalesce(sum(total_p), 0) from orders
        where user_id = ${userId} and status in ('placed', 'shipped') and pay_method <> 'cod') as goods_p,
      (select coalesce(sum(amount_p), 0) from payments
        where user_id = ${userId} and purpose = 'transfer' and stage = 'paid') as sent_p`;
  const spentP =
    OPENING_WALLET_P - walletP - sumOf(items, item => item.amountP);
  const debits = items
    .filter(item => item.amountP < 0 && !item.kind)
    .map(item => item.paymentId);
  return [
    spentP !== goodsP + sentP &&
      `Shopper ${userId} is down ${formatRupees(spentP)} but got ${formatRupees(goodsP + sentP)} for it.`,
    new Set(debits).size < debits.length &&
      `Shopper ${userId} was debited twice for one payment.`,
  ];
}

const STATUSES_AFTER = {
  made: ['placed', 'cancelled'],
  placed: ['placed'],
  shipped: ['shipped'],
  cancelled: ['cancelled'],
};

async function auditOrders({ ctx }, market) {
  const rows = await ctx.db
    .many`select id, status from orders where id = any(${[...market.orders.keys()]})`;
  const statuses = new Map(rows.map(({ id, status }) => [id, status]));
  return [...market.orders]
    .filter(([id, told]) => !STATUSES_AFTER[told].includes(statuses.get(id)))
    .map(
      ([id, told]) =>
        `Order ${id} was acknowledged as ${told} and is ${statuses.get(id) ?? 'missing'}.`,
    );
}

async function auditStock({ ctx }, { id, stock }) {
  const { onHand, held, ordered } = await ctx.db.one`
    select on_hand, held, (
      select coalesce(sum(l.qty), 0) from order_lines l join orders o on o.id = l.order_id
      where l.product_id = ${id} and o.status in ('placed', 'shipped')) as ordered
    from product_listings where id = ${id}`;
  return (
    (held !== 0 || onHand + ordered !== stock) &&
    `Product ${id} had ${stock} units: ${ordered} are ordered, ${onHand} on hand and ${held} held.`
  );
}

async function auditPayments({ ctx }, market) {
  const { known, open, refunding } = await ctx.db.one`
    select (select count(*) from payments where id = any(${[...market.paymentIds]})) as known,
      (select count(*) from payments where stage in ('pending', 'timedOut', 'reversing', 'paidLate')) as open,
      (select count(*) from refunds where landed_at is null) as refunding`;
  return [
    known !== market.paymentIds.size &&
      `${market.paymentIds.size - known} acknowledged payments are missing.`,
    open + refunding > 0 &&
      `${open} payments and ${refunding} refunds never ended.`,
  ];
}

/** A sentence for each thing that is wrong. */
export async function audit(potli, market) {
  const findings = [
    await auditOrders(potli, market),
    await auditPayments(potli, market),
    await auditShop(potli, market),
    await auditPartners(potli),
    await checkBooks(potli.ctx),
  ];
  for (const shopper of market.shoppers) {
    findings.push(await auditMoney(potli, shopper));
  }
  for (const product of market.products) {
    findings.push(await auditStock(potli, product));
  }
  return findings.flat().filter(Boolean);
}
