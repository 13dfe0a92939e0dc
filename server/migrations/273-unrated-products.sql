create index products_without_gst_rate on products (sku) where gst_rate_bp is null and status = 'active';
