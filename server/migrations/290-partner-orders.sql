alter table purchases rename to partner_orders;
alter index purchases_unpaid rename to partner_orders_unpaid;
alter index purchases_paid rename to partner_orders_paid;
alter index purchases_with_partner rename to partner_orders_unanswered;
alter table paid_bills rename purchase_id to order_id;

create index partner_orders_open on partner_orders (user_id, purpose, title)
  where status in ('awaitingPayment', 'processing');

-- Why an order failed, when that is more than its partner's refusal.
alter table partner_orders add column failure_reason text;

-- The bill, by its key, whose due date the user has been reminded of.
alter table saved_billers add column reminded_of text;
