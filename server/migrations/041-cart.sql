-- One row a shopper, so that a cart is replaced in one write. A line is {productId, qty, addedAtP},
-- where addedAtP is the price when the shopper last chose its quantity.
create table carts (
  user_id uuid primary key references users,
  lines jsonb not null,
  version integer not null
) with (fillfactor = 70);
