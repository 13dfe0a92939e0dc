-- Checkouts lock and write only these counters, and an import writes only products, so neither
-- ever waits for the other. Units on hand are products.stock_base + adjusted - sold.
-- Nothing here has a foreign key to products, whose check would lock the product.
create table stock_counters (
  product_id uuid primary key,
  adjusted bigint not null default 0,
  sold integer not null default 0,
  -- Set aside by unpaid orders.
  held integer not null default 0 check (held >= 0)
) with (fillfactor = 80);
insert into stock_counters select id, on_hand::bigint + sold, sold, held from products;

drop view product_listings;
drop function search_standing, search_rating_rank, search_traits;
alter table products
  drop on_hand cascade,
  drop held cascade,
  drop sold cascade,
  add stock_base bigint not null default 0,
  -- The last count of the shelf that was imported, and how many units had been shipped by then.
  add last_count integer,
  add shipped_at_count integer not null default 0,
  add sold_elsewhere integer not null default 0,
  add status text not null default 'active' check (status in ('active', 'withdrawn')),
  add attributes jsonb not null default '{}',
  add declarations jsonb not null default '{}',
  add keywords text not null default '',
  add hsn text,
  add gst_rate_bp integer check (gst_rate_bp between 0 and 10000),
  -- [{category, subcategory}]
  add other_categories jsonb not null default '[]',
  -- [{at, priceP}], earliest first: the start and the end of a sale.
  add upcoming_prices jsonb not null default '[]',
  -- Rises with each edit, so that a form can tell that it is out of date.
  add version integer not null default 1,
  add created_at timestamptz not null default now(),
  add updated_at timestamptz not null default now();

-- An id starts with the millisecond in which it was made.
update products
set created_at = to_timestamp(('x' || left(replace(id::text, '-', ''), 12))::bit(48)::bigint / 1000.0);

create index products_by_folded_sku on products ((lower(sku) collate "C"));
create index products_by_category on products (category, subcategory);
create index products_withdrawn on products (id) where status = 'withdrawn';
create index products_in_other_categories on products (id) where other_categories <> '[]';
create index products_by_next_price on products ((upcoming_prices -> 0 ->> 'at') collate "C")
where upcoming_prices <> '[]';

-- A count of the shelf can be less than orders need. The shortfall is kept, so that cancelling
-- one of those orders puts nothing on sale, but it is not shown.
create view product_listings as
select id, group_id, sku, title, brand, category, subcategory, description, options, images, barcode,
  price_p, mrp_p,
  greatest(stock_base + adjusted - sold, held)::integer as on_hand, held,
  greatest(sold + sold_elsewhere, 0) as sold,
  rating, rating_count, is_grocery, prime_eligible, try_on_model_url,
  case when status = 'active' then greatest(stock_base + adjusted - sold - held, 0)::integer else 0 end as stock,
  status, attributes, declarations, keywords, hsn, gst_rate_bp, other_categories, upcoming_prices,
  version, created_at
from products left join stock_counters on product_id = id;

-- Products name their category and subcategory. These rows hold what staff say about each.
create table categories (
  id uuid primary key default gen_random_uuid(),
  parent_id uuid references categories on delete cascade,
  name text not null,
  hindi_name text,
  picture text,
  position integer,
  unique nulls not distinct (parent_id, name)
);
insert into categories (name) select distinct category from products where category <> '';
insert into categories (parent_id, name)
select distinct parent.id, subcategory from products join categories parent on parent.name = category
where subcategory <> '';

-- Where the products go that a file still lists under a renamed or merged category.
create table category_aliases (
  parent_id uuid references categories on delete cascade,
  name text not null,
  category_id uuid not null references categories,
  unique nulls not distinct (parent_id, name)
);

create view category_listings as
select c.id, coalesce(parent.name, c.name) as category,
  case when parent.id is null then '' else c.name end as subcategory,
  c.hindi_name, c.picture, c.position
from categories c left join categories parent on parent.id = c.parent_id;

-- Former prices. The present one is the product's own.
create table price_history (
  product_id uuid not null,
  price_p bigint not null,
  ended_at timestamptz not null
);
create index price_history_by_product on price_history (product_id, ended_at);

create function keep_former_price() returns trigger language plpgsql as $$
begin
  insert into price_history values (old.id, old.price_p, new.updated_at);
  return null;
end $$;

create trigger keep_former_price after update on products for each row
when (old.price_p <> new.price_p) execute function keep_former_price();

-- The lowest price of the 30 days before a moment, earlier deals included. It is PL/pgSQL so that
-- a query pays nothing for it unless it meets a deal.
create function lowest_price_before(product uuid, present_price_p bigint, moment timestamptz)
returns bigint language plpgsql stable as $$
declare
  since constant timestamptz := moment - interval '720 hours';
begin
  return least(
    coalesce((select price_p from price_history where product_id = product and ended_at > moment
      order by ended_at limit 1), present_price_p),
    (select min(price_p) from price_history where product_id = product and ended_at between since and moment),
    (select min(price_p) from deals where product_id = product and ends_at between since and moment
      and ends_at > members_from));
end $$;

create function deal_phase(members_from timestamptz, starts_at timestamptz, ends_at timestamptz, at timestamptz)
returns text language sql immutable parallel safe
return case
  when ends_at <= at then 'ended'
  when starts_at <= at then 'running'
  when members_from <= at then 'membersOnly'
  else 'upcoming' end;

-- A reader that remembers a snapshot can tell from xid exactly which changes it has not seen.
create table product_changes (
  product_id uuid not null,
  xid xid8 not null default pg_current_xact_id(),
  at timestamptz not null default clock_timestamp()
);
create index product_changes_by_xid on product_changes (xid);

create view catalogue_changes as select product_id, xid, at from product_changes;

create function log_product_changes() returns trigger language plpgsql as $$
begin
  insert into product_changes (product_id) select id from changed;
  return null;
end $$;

create trigger log_inserts after insert on products referencing new table as changed
for each statement execute function log_product_changes();
create trigger log_updates after update on products referencing new table as changed
for each statement execute function log_product_changes();

create function log_deal_change() returns trigger language plpgsql as $$
begin
  insert into product_changes (product_id) values (new.product_id);
  return null;
end $$;

create trigger log_inserts after insert on deals for each row execute function log_deal_change();
create trigger log_updates after update on deals for each row
when (old.ends_at <> new.ends_at or (old.claimed = old.quantity) <> (new.claimed = new.quantity))
execute function log_deal_change();
