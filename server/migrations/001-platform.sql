create table jobs (
  id bigint generated always as identity primary key,
  name text not null,
  payload jsonb not null default '{}',
  run_at timestamptz not null,
  failures integer not null default 0,
  recurring boolean not null default false
);
create index jobs_due on jobs (run_at, id);
create unique index jobs_recurring on jobs (name) where recurring;

-- Unlogged: a count costs no disk flush, and a database crash only restarts the windows.
create unlogged table rate_limits (
  name text,
  subject text,
  uses integer not null,
  resets_at timestamptz not null,
  primary key (name, subject)
);

create table database_stamp (
  only_row boolean primary key default true check (only_row),
  stamp text not null
);
