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
  held integer not null default 0 check (held between 0 and on_hand),
  sold integer not null default 0,
  rating real not null default 0 check (rating between 0 and 5),
  rating_count integer not null default 0,
  is_grocery boolean not null default false,
  prime_eligible boolean not null default true,
  try_on_model_url text
) with (fillfactor = 90);
create index products_by_group on products (group_id);

create table deals (
  id uuid primary key,
  product_id uuid not null references products,
  price_p bigint not null check (price_p > 0),
  members_from timestamptz not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  quantity integer not null,
  claimed integer not null default 0 check (claimed between 0 and quantity),
  limit_per_shopper integer not null check (limit_per_shopper > 0)
);
create index deals_by_product on deals (product_id, ends_at);
create index deals_by_end on deals (ends_at);

create table deal_claims (
  user_id uuid references users,
  deal_id uuid references deals,
  qty integer not null check (qty >= 0),
  primary key (user_id, deal_id)
);

-- In the database, so that every server process can serve them.
create table pictures (
  id uuid primary key,
  jpeg bytea not null
);
