create table notices (
  user_id uuid references users,
  id uuid,
  code text not null,
  params jsonb not null,
  about jsonb not null,
  is_read boolean not null default false,
  created_at timestamptz not null,
  primary key (user_id, id)
);
create index notices_unread on notices (user_id, id) where not is_read;

-- A device goes with its sign-in, so that a phone hears nothing of someone who has signed out.
create table devices (
  sign_in_id uuid primary key references sign_ins on delete cascade,
  user_id uuid not null references users,
  token text not null unique,
  platform text not null
);
create index devices_by_user on devices (user_id);
