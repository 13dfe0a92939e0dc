create table saved_billers (
  user_id uuid references users,
  id uuid,
  biller_id text not null,
  biller jsonb not null,
  consumer_no text not null,
  -- The bill that the biller last showed, if any, and its key in paid_bills.
  bill jsonb,
  bill_key text,
  primary key (user_id, id),
  unique (user_id, biller_id, consumer_no)
);

-- Not keyed by user: two people of one household may pay the same bill at once.
create table paid_bills (
  bill_key text primary key,
  purchase_id uuid not null
);
