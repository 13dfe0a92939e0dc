alter table sessions add device_name text not null default '', add created_at timestamptz;
-- An id starts with the millisecond at which it was made.
update sessions set created_at =
  to_timestamp(('x' || left(replace(id::text, '-', ''), 12))::bit(48)::bigint / 1000.0);
alter table sessions alter created_at set not null;

alter table sign_in_codes rename phone to recipient;

alter table users
  add last_active_at timestamptz,
  add detached_at timestamptz,
  add former_phone text,
  drop constraint only_deleted_users_lack_a_phone,
  add constraint live_deleted_or_detached check (num_nonnulls(phone, deleted_at, detached_at) = 1);
create index users_by_former_phone on users (former_phone) where former_phone is not null;

-- An account with no last_active_at counts as active at this time, which the first server to start writes.
create table activity_records (
  only_row boolean primary key default true check (only_row),
  kept_since timestamptz not null
);

create table email_addresses (
  user_id uuid references users,
  address text,
  id uuid not null unique,
  asked_at timestamptz,
  is_confirmed boolean not null default false,
  primary key (user_id, address)
);

-- Addresses that were getting mail before confirmation existed keep getting it.
insert into email_addresses (user_id, address, id, is_confirmed)
select user_id, address, gen_random_uuid(), true
from (select id, email from users union select user_id, details ->> 'email' from purchases) given (user_id, address)
where address is not null;

create or replace view user_profiles as
select id, phone, name,
  (select address from email_addresses e where e.user_id = u.id and e.address = u.email and is_confirmed) as email,
  language, member_until, deleted_at
from users u;
