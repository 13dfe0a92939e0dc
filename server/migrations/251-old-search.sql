create function search_standing(product products) returns integer language plpgsql stable as $$
begin
  return (select (p.stock > 0)::integer * 1000
    + (100 * (p.rating * (p.rating_count + sign(p.rating)) + 15) / (p.rating_count + sign(p.rating) + 5))::integer
    + (6 * ln(p.rating_count + 1::float8))::integer
    + 12 * length(ltrim(p.sold::bit(30)::text, '0')) from product_listings p where id = product.id);
end $$;

create function search_traits(product products) returns integer language plpgsql stable as $$
begin
  return (select (p.stock > 0)::integer + 2 * p.prime_eligible::integer
    + 4 * (p.rating >= 3)::integer + 8 * (p.rating >= 4)::integer from product_listings p where id = product.id);
end $$;

create or replace function search_follow_product() returns trigger language plpgsql as $$
begin
  update search_entries
  set price_p = p.price_p, standing = search_standing(p),
    rating_rank = search_rating_rank(p), traits = search_traits(p)
  from products p where product_id = p.id and p.id = (to_jsonb(new) ->> tg_argv[0])::uuid;
  return null;
end $$;

create trigger search_follows after update on products for each row execute function search_follow_product('id');
create trigger search_follows after update on stock_counters for each row
execute function search_follow_product('product_id');
