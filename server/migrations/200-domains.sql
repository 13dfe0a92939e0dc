alter table sign_ins rename to sessions;
alter index sign_ins_by_user rename to sessions_by_user;
alter table devices rename sign_in_id to session_id;
alter table staff_sign_ins rename to staff_sessions;

-- A domain reads another's data only through the views that its owner publishes.

create function is_member_at(member_until timestamptz, at timestamptz) returns boolean
language sql immutable parallel safe return coalesce(member_until > at, false);

create view user_profiles as
select id, phone, name, email, language, member_until, deleted_at from users;

create view open_sessions as select id, user_id from sessions;

create view wallet_balances as
select user_id, balance_p from ledger_accounts where account = 'wallet';

create view cashback_by_payment as
select payment_id, -sum(amount_p) as cashback_p from ledger_entries
where account = 'cashback' group by payment_id;

create view payment_outcomes as
select user_id, id, purpose, ref_id, title, method, amount_p, wallet_p, refunded_p, gateway_ref, created_at,
  stage = 'pending' as is_pending, stage = 'paid' as is_paid
from payments;

create view product_listings as
select id, group_id, sku, title, brand, category, subcategory, description, options, images, barcode,
  price_p, mrp_p, on_hand, held, sold, rating, rating_count, is_grocery, prime_eligible, try_on_model_url
from products;

create view deal_listings as
select id, product_id, price_p, members_from, starts_at, ends_at, quantity, claimed from deals;

create view cart_items as
select user_id, (line ->> 'productId')::uuid as product_id from carts, jsonb_array_elements(lines) line;

create view order_summaries as
select user_id, id, number, status, total_p, placed_at from orders;

create view ordered_items as
select user_id, order_id, product_id, group_id, is_grocery, qty, price_p from order_lines;

create view item_ratings as select user_id, group_id, stars from ratings;
