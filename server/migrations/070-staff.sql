-- A removed account keeps its row, so that its actions still carry a name.
create table staff (
  id uuid primary key,
  email text not null,
  name text not null,
  role text not null check (role in ('agent', 'admin')),
  password_hash text,
  created_at timestamptz not null,
  removed_at timestamptz
);
create unique index staff_by_email on staff (email) where removed_at is null;

create table staff_sign_ins (
  token_hash text primary key,
  staff_id uuid not null references staff,
  -- The password that opened it. A sign-in ends when the account's is another.
  password_hash text not null,
  expires_at timestamptz not null
);

-- staff_id is null for what was done by a command on the server.
create table staff_actions (
  id uuid primary key,
  staff_id uuid references staff,
  action text not null,
  subject_id uuid,
  subject text not null,
  details jsonb not null,
  once_key text,
  at timestamptz not null,
  unique (subject_id, once_key)
);
create index staff_actions_by_staff on staff_actions (staff_id, id);

create function refuse_staff_action_change() returns trigger language plpgsql as $$
begin
  raise exception 'staff actions are append-only';
end $$;

create trigger append_only before update or delete or truncate on staff_actions
for each statement execute function refuse_staff_action_change();

create index jobs_failing on jobs (id) where failures >= 3;
