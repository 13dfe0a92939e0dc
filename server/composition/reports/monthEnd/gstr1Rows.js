import { sql } from '../../../platform/database/index.js';
import { documentsIn, suppliesIn } from './supplies.js';

// Each takes a return, `{period, gstin}`, and gives the query of one of its files.

const supplies = ({ period, gstin }) =>
  sql`(${suppliesIn(period)}) s where seller_gstin = ${gstin}`;

export const byDocument = section => filing => sql`
  select number, issued_at, buyer_gstin, buyer_name, place_of_supply, document_p, rate_bp, sum(taxable_p) as taxable_p
  from ${supplies(filing)} and section = ${section}
  group by series, serial, number, issued_at, buyer_gstin, buyer_name, place_of_supply, document_p, rate_bp
  order by series, serial, rate_bp`;

export const byState = filing => sql`
  select place_of_supply, rate_bp, sum(sign * taxable_p) as taxable_p
  from ${supplies(filing)} and section = 'b2cs'
  group by place_of_supply, rate_bp having sum(sign * taxable_p) <> 0
  order by place_of_supply, rate_bp`;

export const exempted = filing => sql`
  select description, coalesce(exempted_p, 0) as exempted_p from (values
    (1, true, true, 'Inter-State supplies to registered persons'),
    (2, false, true, 'Intra-State supplies to registered persons'),
    (3, true, false, 'Inter-State supplies to unregistered persons'),
    (4, false, false, 'Intra-State supplies to unregistered persons')
  ) as kinds (place, is_inter_state, is_registered, description)
  left join (
    select place_of_supply <> left(seller_gstin, 2) as is_inter_state, buyer_gstin is not null as is_registered,
      sum(sign * taxable_p) as exempted_p
    from ${supplies(filing)} and section = 'exemp' group by 1, 2
  ) as sums using (is_inter_state, is_registered)
  order by place`;

export const byHsn =
  ({ isRegistered }) =>
  filing => sql`
    select * from (
      select hsn, rate_bp, sum(sign * qty) as qty, sum(sign * amount_p) as amount_p,
        sum(sign * taxable_p) as taxable_p, sum(sign * igst_p) as igst_p, sum(sign * cgst_p) as cgst_p,
        sum(sign * (sgst_p + utgst_p)) as state_tax_p
      from ${supplies(filing)} and (buyer_gstin is not null) = ${isRegistered}
      group by hsn, rate_bp) sums
    where (qty, amount_p, taxable_p, igst_p) <> (0, 0, 0, 0) order by hsn, rate_bp`;

export const bySeries = ({ period, gstin }) => sql`
  select kind, min(number) as first_number, max(number) as last_number, count(*) as issued
  from (${documentsIn(period)}) d where seller_gstin = ${gstin}
  group by kind, series order by kind desc, series`;
