create table tickets (
  user_id uuid references users,
  id uuid unique,
  client_request_id text,
  order_id uuid,
  payment_id uuid,
  claim text,
  about text,
  status text not null,
  messages jsonb not null,
  waiting_since timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  primary key (user_id, id),
  unique (user_id, client_request_id),
  constraint only_open_tickets_wait check ((status = 'open') = (waiting_since is not null))
);
create index tickets_waiting on tickets (waiting_since, id) where status = 'open';
create index tickets_by_status on tickets (status, id);
