create table wishlist_items (
  user_id uuid not null references users,
  product_id uuid not null references products,
  at timestamptz not null,
  primary key (user_id, product_id)
);

create table banners (
  id uuid primary key,
  front text not null check (front in ('home', 'grocery')),
  title text not null,
  subtitle text not null,
  hindi_title text not null,
  hindi_subtitle text not null,
  picture text,
  -- The search that a tap opens. An empty part is left out of it.
  q text not null,
  category text not null,
  subcategory text not null,
  brand text not null,
  starts_at timestamptz not null,
  ends_at timestamptz check (ends_at > starts_at)
);
