create index refunds_open on refunds (user_id) where landed_at is null;
