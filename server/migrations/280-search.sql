-- Each server process keeps its own search index, which also ranks the best sellers.
drop table search_entries, search_words, search_shelves, search_edition, search_count_changes, shelf_items cascade;
drop function if exists search_follow_product, search_follow_deal, search_apply_counts, search_standing,
  search_rating_rank, search_traits, search_steps_between, search_steps, search_step_keys,
  search_rating_step, search_price_step cascade;

-- The analysed text of each group of variants, so that a process need not analyse it again to
-- start. It can be emptied at any time.
create table search_documents (
  group_id uuid primary key,
  index_version text not null,
  text_hashes integer[] not null,
  variants text not null
);

create table search_synonyms (
  id uuid primary key,
  phrase text not null unique,
  meaning text not null
);

-- How often each query was asked. Nothing says by whom.
create table search_counts (
  day date,
  query text collate "C",
  searches integer not null,
  unanswered integer not null,
  primary key (day, query)
);

create view spent_deals as
select user_id, deal_id, ends_at from deal_claims join deals on id = deal_id where qty >= limit_per_shopper;

delete from bought_together where orders = 0;
