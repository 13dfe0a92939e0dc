-- A row is one variant. Variants of the same item share a group_id.
create table products (
  id uuid primary key,
  group_id uuid not null,
  sku text not null unique,
  title text not null,
  brand text not null default '',
  category text not null default '',
  subcategory text not null default '',
  description text not null default '',
  options jsonb not null default '{}',
  images text[] not null default '{}',
  barcode text,
  price_p bigint not null check (price_p > 0),
  mrp_p bigint not null check (mrp_p >= price_p),
  -- Shoppers can buy on_hand less held, which is what unpaid orders have set aside.
  on_hand integer not null check (on_hand >= 0),
  held integer not null default 0 check (held >= 0),
  sold integer not null default 0,
  rating real not null default 0 check (rating between 0 and 5),
  rating_count integer not null default 0,
  is_grocery boolean not null default false,
  prime_eligible boolean not null default true,
  try_on_model_url text
) with (fillfactor = 90);
create index products_by_group on products (group_id);
