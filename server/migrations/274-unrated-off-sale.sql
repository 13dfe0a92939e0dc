-- One row. A seller with a GSTIN cannot invoice a product that has no rate, and so does not offer it.
create table listing_rules (needs_gst_rate boolean not null);
insert into listing_rules values (false);
analyze listing_rules;

-- Such a product is listed as `unrated`, which takes it out of everything that asks for `active`.
create or replace view product_listings as
select id, group_id, sku, title, brand, category, subcategory, description, options, images, barcode,
  price_p, mrp_p,
  greatest(stock_base + adjusted - sold, held)::integer as on_hand, held,
  greatest(sold + sold_elsewhere, 0) as sold,
  rating, rating_count, is_grocery, prime_eligible, try_on_model_url,
  case when listed.status = 'active' then greatest(stock_base + adjusted - sold - held, 0)::integer else 0 end as stock,
  listed.status, attributes, declarations, keywords, hsn, gst_rate_bp, other_categories, upcoming_prices,
  version, created_at
from products left join stock_counters on product_id = id, lateral (
  select case when gst_rate_bp is null and status = 'active' and (select needs_gst_rate from listing_rules)
    then 'unrated' else status end as status) listed;

create view products_lacking_gst_rate as
select id, sku from products where gst_rate_bp is null and status = 'active';
