-- Every wording of the terms and privacy notice that was ever served, so that a consent can be read back.
create table legal_versions (
  version text primary key,
  texts jsonb not null,
  first_served_at timestamptz not null
);

create table consents (
  user_id uuid references users,
  version text references legal_versions,
  given_by text not null check (given_by in ('signingIn', 'agreeing')),
  given_at timestamptz not null,
  primary key (user_id, version)
);
