create table addresses (
  user_id uuid references users,
  id uuid,
  label text not null,
  name text not null,
  phone text not null,
  line1 text not null,
  line2 text not null,
  city text not null,
  state text not null,
  pincode text not null,
  is_default boolean not null,
  saved_at timestamptz not null,
  primary key (user_id, id)
);
create unique index one_default_address on addresses (user_id) where is_default;
