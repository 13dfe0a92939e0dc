-- One row for each group of variants, copied from the catalogue. A shelf is a category and subcategory.
create table shelf_items (
  group_id uuid primary key,
  -- Shared by the items of a shelf whose titles name the same thing, such as "kurta".
  peer_key integer not null,
  merit real not null,
  price_p bigint not null,
  is_grocery boolean not null,
  category text collate "C" not null,
  subcategory text collate "C" not null,
  title text not null,
  picture text
);
create index shelf_items_by_merit on shelf_items (is_grocery, category, subcategory, merit desc, group_id);
create index shelf_items_by_peer on shelf_items (peer_key, price_p);

-- No foreign key reaches products: its share lock would slow the checkout of a much-viewed item.
create table product_views (
  user_id uuid references users on delete cascade,
  group_id uuid,
  product_id uuid not null,
  at timestamptz not null,
  primary key (user_id, group_id)
);

-- A queue, so that an order's transaction updates none of the shared counts below.
create table orders_to_learn (
  id bigint generated always as identity primary key,
  user_id uuid not null,
  order_id uuid not null,
  weight integer not null
);

create table bought_together (
  group_id uuid,
  other_group_id uuid,
  orders integer not null,
  primary key (group_id, other_group_id)
);
create index bought_together_by_orders on bought_together (group_id, orders desc, other_group_id);

create table daily_sales (
  day date,
  group_id uuid,
  is_grocery boolean not null,
  orders integer not null,
  primary key (day, group_id)
);
create index daily_sales_by_orders on daily_sales (day, is_grocery, orders desc);
