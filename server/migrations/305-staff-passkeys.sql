create table staff_passkeys (
  staff_id uuid references staff,
  id uuid,
  credential_id text not null unique,
  public_key text not null,
  counter bigint not null,
  name text not null,
  created_at timestamptz not null,
  last_used_at timestamptz,
  primary key (staff_id, id)
);
