-- Our copy of what the app store says. The key makes a subscription serve one account.
create table subscriptions (
  id text primary key,
  user_id uuid not null references users,
  plan_id text not null,
  price_p bigint not null,
  expires_at timestamptz not null,
  will_renew boolean not null,
  manage_url text not null,
  asked_at timestamptz not null,
  is_followed boolean not null default false
);
create index subscriptions_by_user on subscriptions (user_id);
