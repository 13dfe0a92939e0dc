-- The database itself refuses a sale that the stock cannot cover. The commit can then travel with the
-- sale, so that a product's lock is never held while the server is asked.
create function refuse_short_stock(product_ids uuid[]) returns void language plpgsql as $$
begin
  raise check_violation using message = 'The stock is short', constraint = 'stock_is_short',
    detail = array_to_string(product_ids, ',');
end $$;
