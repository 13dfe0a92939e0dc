-- What someone asked for, kept while their wallet's money is on its way out.
create table deletion_requests (
  user_id uuid primary key references users,
  wishes jsonb not null
);
insert into deletion_requests
select user_id, '{}' from payouts join users on users.id = user_id
where outcome = 'pending' and deleted_at is null;

alter table forwarding_accounts rename account_ref to recipient;
alter table forwarding_accounts alter recipient type jsonb
  using jsonb_build_object('name', '', 'to', jsonb_build_object('accountRef', recipient));
