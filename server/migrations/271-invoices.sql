-- A sequence would leave a gap at each rollback. Only dispatches and credit notes wait on these rows.
create table invoice_series (
  series text primary key,
  last_serial integer not null,
  last_issued_at timestamptz not null
);

-- Invoices and credit notes. Each has its own copy of both parties, and so outlives an account.
create table invoices (
  user_id uuid,
  order_id uuid,
  id uuid unique,
  kind text not null check (kind in ('invoice', 'creditNote')),
  credited_id uuid references invoices (id),
  series text not null references invoice_series,
  serial integer not null,
  number text not null check (length(number) <= 16),
  title text not null,
  order_number text not null,
  seller jsonb not null,
  buyer jsonb not null,
  place_of_supply text,
  taxes text not null,
  amount_p bigint not null,
  taxable_p bigint not null,
  issued_at timestamptz not null,
  primary key (user_id, order_id, id),
  unique (series, serial),
  foreign key (user_id, order_id) references orders,
  constraint notes_name_their_invoice check ((kind = 'creditNote') = (credited_id is not null))
);
create index invoices_by_time on invoices (issued_at);

-- A credit note's line has no units when it gives back only a share of the delivery fee.
create table invoice_lines (
  invoice_id uuid references invoices (id),
  position integer,
  product_id uuid not null,
  sku text not null,
  title text not null,
  hsn text,
  qty integer not null check (qty >= 0),
  price_p bigint not null,
  coupon_p bigint not null,
  delivery_p bigint not null,
  amount_p bigint not null,
  rate_bp integer not null,
  taxable_p bigint not null,
  cgst_p bigint not null,
  sgst_p bigint not null,
  utgst_p bigint not null,
  igst_p bigint not null,
  primary key (invoice_id, position),
  constraint amount_adds_up check (amount_p = price_p * qty - coupon_p + delivery_p),
  constraint taxes_add_up check (amount_p = taxable_p + cgst_p + sgst_p + utgst_p + igst_p)
);

create function refuse_invoice_change() returns trigger language plpgsql as $$
begin
  raise exception 'invoices are append-only';
end $$;

create trigger append_only before update or delete or truncate on invoices
for each statement execute function refuse_invoice_change();
create trigger append_only before update or delete or truncate on invoice_lines
for each statement execute function refuse_invoice_change();

-- A credit note's amounts are positive. invoice_amount_p is its invoice's, or an invoice's own.
create view invoice_summaries as
select i.user_id, i.order_id, i.order_number, i.id, i.kind, i.series, i.serial, i.number, i.title, i.issued_at,
  i.seller ->> 'gstin' as seller_gstin, i.buyer ->> 'gstin' as buyer_gstin, i.buyer ->> 'name' as buyer_name,
  i.place_of_supply, i.taxes, i.amount_p, i.taxable_p,
  credited.number as credited_number, coalesce(credited.amount_p, i.amount_p) as invoice_amount_p
from invoices i left join invoices credited on credited.id = i.credited_id;

create view invoiced_items as
select invoice_id, position, product_id, sku, title, hsn, qty, price_p, coupon_p, delivery_p, amount_p,
  rate_bp, taxable_p, cgst_p, sgst_p, utgst_p, igst_p
from invoice_lines;
