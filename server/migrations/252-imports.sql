create table import_reports (
  id uuid primary key,
  at timestamptz not null,
  report jsonb not null
);

-- How the last file with these columns was read.
create table import_choices (
  columns_key text primary key,
  choices jsonb not null
);
