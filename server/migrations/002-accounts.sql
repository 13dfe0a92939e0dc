create table users (
  id uuid primary key,
  phone text not null unique,
  name text not null default '',
  email text,
  language text not null default 'en',
  member_until timestamptz,
  created_at timestamptz not null
);

create table sign_in_codes (
  phone text primary key,
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);

create table sign_ins (
  id uuid primary key,
  user_id uuid not null references users,
  generation integer not null default 0,
  refresh_request_id text,
  refreshed_at timestamptz not null
);
create index sign_ins_by_user on sign_ins (user_id);
