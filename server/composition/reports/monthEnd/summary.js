import { sumOf } from '../../../../rules/money.js';
import { inSnapshot } from '../snapshot.js';
import { bridgeOf } from './bridge.js';
import { documentsIn, gstinsIn, suppliesIn } from './supplies.js';

const registerOf = ({ db }, period) => db.one`
  select count(*) filter (where sign > 0) as invoices, count(*) filter (where sign < 0) as credit_notes,
    coalesce(sum(sign * amount_p), 0) as total_p, coalesce(sum(sign * taxable_p), 0) as taxable_p,
    coalesce(sum(sign * amount_p) filter (where taxes = 'none'), 0) as without_gstin_p
  from (${documentsIn(period)}) d`;

const gstr1Of = ({ db }, period) => db.one`
  select coalesce(sum(sign * taxable_p), 0) as taxable_p, coalesce(sum(sign * igst_p), 0) as igst_p,
    coalesce(sum(sign * cgst_p), 0) as cgst_p, coalesce(sum(sign * (sgst_p + utgst_p)), 0) as state_tax_p,
    count(*) filter (where hsn is null) as lines_without_hsn
  from (${suppliesIn(period)}) s where section is not null`;

const accountsOf = ({ db }, period) => db.many`
  select account, sum(greatest(-amount_p, 0)) as debit_p, sum(greatest(amount_p, 0)) as credit_p,
    sum(amount_p) filter (where payment_id is not null) as from_payments_p
  from ledger_lines where ${period.holds('dated_at')} group by account order by account`;

const settledOf = ({ db }, period) => db.one`
  select coalesce(sum(net_p), 0) as net_p, coalesce(sum(other_p), 0) as other_p
  from settlement_summaries where ${period.holdsDay('day')}`;

const couriersOf = ({ db }, period) => db.many`
  select mode() within group (order by courier) as courier, count(*) as parcels, sum(amount_p) as collected_p
  from cash_collections c where ${period.holds('collected_at')}
  group by lower(c.courier) order by collected_p desc`;

/** Each total, beside the one that it must equal. */
function comparisonsOf({
  register,
  gstr1,
  bridge,
  accounts,
  settled,
  couriers,
}) {
  const netOf = name =>
    accounts.find(({ account }) => account === name)?.fromPaymentsP ?? 0;
  return {
    gstr1: {
      totalP: gstr1.taxableP + gstr1.igstP + gstr1.cgstP + gstr1.stateTaxP,
      expectedP: register.totalP - register.withoutGstinP,
    },
    sales: {
      totalP: register.totalP + sumOf(Object.values(bridge), Number),
      expectedP: netOf('sales'),
    },
    settlements: {
      totalP: settled.netP - settled.otherP,
      expectedP: -netOf('settled'),
    },
    cash: {
      totalP: sumOf(couriers, ({ collectedP }) => collectedP),
      expectedP: -netOf('cash'),
    },
  };
}

export const summarise = (ctx, period) =>
  inSnapshot(ctx, async () => {
    const totals = {
      register: await registerOf(ctx, period),
      gstr1: await gstr1Of(ctx, period),
      bridge: await bridgeOf(ctx, period),
      accounts: await accountsOf(ctx, period),
      settled: await settledOf(ctx, period),
      couriers: await couriersOf(ctx, period),
    };
    return {
      ...totals,
      month: period.month,
      hasEnded: period.endsAt <= ctx.clock.now(),
      gstins: await gstinsIn(ctx, period),
      comparisons: comparisonsOf(totals),
    };
  });
