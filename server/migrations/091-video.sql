create table videos (
  id uuid primary key,
  title text not null unique,
  kind text not null,
  synopsis text not null,
  premium boolean not null,
  poster bytea not null
);
create index videos_by_kind on videos (kind, id);

-- An episode's id, like an ad's, is also the name of its folder in VIDEO_DIR.
create table episodes (
  id uuid primary key,
  video_id uuid not null references videos on delete cascade,
  n integer not null,
  title text,
  duration_s integer not null,
  ad_breaks_s integer[] not null,
  unique (video_id, n)
);

create table video_ads (
  id uuid primary key,
  name text not null unique,
  duration_s integer not null
);

create table watch_items (
  user_id uuid references users,
  id uuid,
  video_id uuid not null references videos on delete cascade,
  added_at timestamptz not null,
  primary key (user_id, id),
  unique (video_id, user_id)
);

create table watch_progress (
  user_id uuid references users,
  episode_id uuid references episodes on delete cascade,
  position_s integer not null,
  furthest_s integer not null,
  updated_at timestamptz not null,
  primary key (episode_id, user_id)
);
create index watch_progress_by_time on watch_progress (user_id, updated_at);
