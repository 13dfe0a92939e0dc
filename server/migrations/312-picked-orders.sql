-- When the order was first on a pick list. Units cancelled after that may already be in its parcel.
alter table fulfilments add picked_at timestamptz;
