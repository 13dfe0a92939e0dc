create index orders_undelivered on orders (user_id)
  where status in ('placed', 'packed', 'shipped', 'outForDelivery');
