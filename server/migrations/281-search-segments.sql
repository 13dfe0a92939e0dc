drop table search_documents;

-- The analysed text of the products whose ids follow `after`, up to the next segment, so that a
-- process need not analyse them again to start. It can be emptied at any time.
create table search_segments (
  after uuid primary key,
  index_version text not null,
  text_hashes integer[] not null,
  content text not null
);
-- Compressing it would slow every import and start.
alter table search_segments alter content set storage external;

-- A number that changes whenever the product's row, its stock or its listed status does.
create view product_stamps as
select id, hash_record(row(products.xmin, adjusted - sold - held,
  gst_rate_bp is null and (select needs_gst_rate from listing_rules))) as stamp
from products left join stock_counters on product_id = id;
