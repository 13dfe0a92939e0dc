create table passkeys (
  user_id uuid references users,
  id uuid,
  credential_id text not null unique,
  public_key text not null,
  counter bigint not null,
  name text not null,
  created_at timestamptz not null,
  last_used_at timestamptz,
  primary key (user_id, id)
);

create table spent_challenges (
  nonce text primary key,
  expires_at timestamptz not null
);
