-- Request ids that their sender has given up on. No payment or order may be made under one.
create table closed_attempts (
  user_id uuid references users,
  client_request_id text,
  primary key (user_id, client_request_id)
);

create function require_open_attempt(sender uuid, request_id text) returns void language plpgsql as $$
begin
  if exists (select from closed_attempts where user_id = sender and client_request_id = request_id) then
    raise exception 'That clientRequestId has been closed. Nothing was paid or ordered.'
      using errcode = 'PT409', constraint = 'attemptClosed';
  end if;
end $$;

-- A trigger, so that the check costs a checkout no round trip.
create function refuse_closed_attempt() returns trigger language plpgsql as $$
begin
  perform require_open_attempt(new.user_id, new.client_request_id);
  return new;
end $$;

create trigger payments_attempt_is_open before insert on payments
for each row execute function refuse_closed_attempt();

create trigger orders_attempt_is_open before insert on orders
for each row execute function refuse_closed_attempt();

create index transfers_alike on transfers (user_id, payee_vpa, amount_p, id);
create index transfers_by_time on transfers using brin (created_at);
