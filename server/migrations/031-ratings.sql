create table ratings (
  user_id uuid references users on delete cascade,
  group_id uuid,
  id uuid not null,
  -- Of the variant that was received.
  options jsonb not null,
  stars integer not null check (stars between 1 and 5),
  text text not null,
  created_at timestamptz not null,
  primary key (user_id, group_id)
);
create index ratings_by_group on ratings (group_id, id);
