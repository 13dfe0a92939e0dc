create extension if not exists fuzzystrmatch;

-- Prices and ratings stand beside the terms in one index, as steps: 16 for each doubling of the
-- price, and from 1,024 on one for each hundredth of a star. A flight of 16 steps has a negative
-- key of its own, so that a long range takes few keys.
create function search_price_step(price_p bigint) returns integer language sql immutable
return (23 * ln(greatest(price_p, 1)::float8))::integer;

create function search_rating_step(rating_rank bigint) returns integer language sql immutable
return 1024 + (rating_rank >> 22)::integer;

create function search_step_keys(step integer) returns integer[] language sql immutable
return array[step, -1 - step / 16];

create function search_steps(price_p bigint, deal_price_p bigint, rating_rank integer)
returns integer[] language sql immutable
return search_step_keys(search_price_step(price_p))
  || search_step_keys(search_price_step(least(deal_price_p, price_p)))
  || search_step_keys(search_rating_step(rating_rank));

create function search_steps_between(lowest integer, highest integer) returns integer[] language sql immutable
return array(
  select distinct (search_step_keys(step))[case when step & -16 >= lowest and step | 15 <= highest then 2 else 1 end]
  from generate_series(lowest, highest) as step);

-- One narrow row for each product. Its terms are made by server/search/text, so that nothing
-- depends on the database's locale or parser.
create table search_entries (
  product_id uuid not null unique,
  group_id uuid not null,
  price_p bigint not null,
  -- A hash of the text that the terms were made from.
  wording bigint not null,
  shelf bigint not null,
  -- Ends every sort. It counts down, so that the first of equal variants sorts highest.
  no integer primary key generated always as identity (increment -1 minvalue 1 maxvalue 2147483647),
  standing integer not null,
  rating_rank integer not null,
  traits integer not null,
  brevity integer not null,
  terms tsvector not null,
  brand text collate "C" not null,
  deal_until timestamptz,
  -- The lowest of any deal. No shopper pays less than this, or more than price_p.
  deal_price_p bigint
);
-- Starting parallel workers takes longer than a search.
alter table search_entries set (parallel_workers = 0);
alter table search_entries alter terms set statistics 0;
create index search_by_term on search_entries using gin (terms, search_steps(price_p, deal_price_p, rating_rank));
create index search_popular_by_term on search_entries using gin (terms) where standing >= 1500;
-- `is true` keeps the planner from answering this condition from search_by_term.
create index search_sample_by_term on search_entries using gin (terms) where (terms @@ '#1/16') is true;
create index search_by_standing on search_entries (shelf, standing, no);
create index search_by_price on search_entries (shelf, price_p, no);
create index search_by_rating on search_entries (shelf, rating_rank, no);
create index search_by_deal on search_entries (shelf, deal_until) where deal_until is not null;

-- Under 2,000: 1,000 for being in stock, and the rest for ratings and each doubling of sales.
create function search_standing(p products) returns integer language sql immutable
return (p.on_hand > p.held)::integer * 1000
  + (100 * (p.rating * (p.rating_count + sign(p.rating)) + 15) / (p.rating_count + sign(p.rating) + 5))::integer
  + (6 * ln(p.rating_count + 1::float8))::integer
  + 12 * length(ltrim(p.sold::bit(30)::text, '0'));

create function search_rating_rank(p products) returns integer language sql immutable
return ((p.rating * 100)::integer << 22) + least(p.rating_count, (1 << 22) - 1);

-- The bits are named in server/search/facets.js.
create function search_traits(p products) returns integer language sql immutable
return (p.on_hand > p.held)::integer + 2 * p.prime_eligible::integer
  + 4 * (p.rating >= 3)::integer + 8 * (p.rating >= 4)::integer;

create function search_follow_product() returns trigger language plpgsql as $$
begin
  update search_entries
  set price_p = new.price_p, standing = search_standing(new),
    rating_rank = search_rating_rank(new), traits = search_traits(new)
  where product_id = new.id;
  return null;
end $$;

-- Most sales change nothing here: only selling out does, or a change in the highest bit of `sold`.
create trigger search_follows after update on products for each row
when ((old.on_hand > old.held) <> (new.on_hand > new.held)
  or (old.sold # new.sold) > least(old.sold, new.sold)
  or (old.price_p, old.rating, old.rating_count, old.prime_eligible)
    <> (new.price_p, new.rating, new.rating_count, new.prime_eligible))
execute function search_follow_product();

create function search_follow_deal() returns trigger language plpgsql as $$
begin
  update search_entries
  set deal_until = greatest(deal_until, new.ends_at), deal_price_p = least(deal_price_p, new.price_p)
  where product_id = new.product_id;
  return null;
end $$;

create trigger search_follows after insert or update of ends_at on deals
for each row execute function search_follow_deal();

create table search_words (
  term text collate "C" primary key,
  word text not null,
  sound text collate "C" not null,
  products integer not null
);
create index search_words_by_sound on search_words (sound);
create index search_words_by_tail on search_words (substr(term, 2));

-- A shelf is one subcategory of one category.
create table search_shelves (
  id bigint primary key,
  category text not null,
  subcategory text not null,
  is_grocery boolean not null,
  products integer not null
);

-- Rises when the words or shelves change, which tells each process to forget what it knew of them.
create table search_edition (edition integer not null);
insert into search_edition values (0);

-- Counts wait here until their transaction commits. So a long import holds no shared row, and
-- rewrites a common word once rather than in every batch.
create unlogged table search_count_changes (words json not null, shelves json not null);
alter table search_count_changes alter words set storage external;

create function search_apply_counts() returns trigger language plpgsql as $$
declare
  changed bigint;
begin
  if not exists (select from search_count_changes) then
    return null;
  end if;
  update search_edition set edition = edition + 1;

  insert into search_words as known
  select term, coalesce(min(word), term), coalesce(min(sound), ''), sum(products)
  from search_count_changes, json_populate_recordset(null::search_words, words) group by term
  on conflict (term) do update set products = known.products + excluded.products;

  insert into search_shelves as known
  select id, coalesce(min(category), ''), coalesce(min(subcategory), ''), bool_or(is_grocery is true), sum(products)
  from search_count_changes, json_populate_recordset(null::search_shelves, shelves) group by id
  on conflict (id) do update set products = known.products + excluded.products;

  select sum(abs(products)) into changed
  from search_count_changes, json_populate_recordset(null::search_shelves, shelves);
  delete from search_count_changes;

  -- Every search would otherwise read the indexes' unsorted tails until the next vacuum.
  perform gin_clean_pending_list('search_by_term'), gin_clean_pending_list('search_popular_by_term'),
    gin_clean_pending_list('search_sample_by_term');
  if changed >= 500 then
    analyze (skip_locked) search_entries (shelf, standing, deal_until), search_words (sound);
  end if;
  return null;
end $$;

create constraint trigger apply_at_commit after insert on search_count_changes
initially deferred for each row execute function search_apply_counts();
