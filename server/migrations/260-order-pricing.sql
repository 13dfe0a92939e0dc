-- The two minimums are those that the order relied on, which a shopper's part cancellation must keep.
alter table orders
  add coupon_p bigint not null default 0 check (coupon_p >= 0),
  add coupon_minimum_p bigint not null default 0,
  add free_delivery_minimum_p bigint not null default 0,
  add buyer_gstin text,
  add buyer_name text,
  drop constraint orders_check,
  add constraint total_adds_up check (total_p = subtotal_p - coupon_p + delivery_fee_p);

update orders set free_delivery_minimum_p = 49900 from users
where users.id = user_id and status in ('awaitingPayment', 'placed', 'packed')
  and delivery_fee_p = 0 and subtotal_p >= 49900 and not is_member_at(member_until, orders.created_at);

alter table order_lines
  add bears_coupon boolean not null default false,
  add coupon_p bigint not null default 0,
  add hsn text,
  add gst_rate_bp integer,
  add constraint coupon_within_price check (coupon_p between 0 and price_p * qty);
