-- A product that has never been given an MRP shows its price as one, and that follows the price.
alter table products add has_mrp boolean not null default true;
update products set has_mrp = false where mrp_p = price_p;
