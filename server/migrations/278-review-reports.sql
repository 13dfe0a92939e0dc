alter table ratings
  add unique (id),
  add moderation text check (moderation in ('reported', 'hidden', 'kept'));
create index ratings_by_moderation on ratings (moderation, id) where moderation is not null;

create table review_reports (
  user_id uuid references users,
  rating_id uuid references ratings (id) on delete cascade,
  reason text not null,
  created_at timestamptz not null,
  primary key (user_id, rating_id)
);
create index review_reports_by_rating on review_reports (rating_id);
