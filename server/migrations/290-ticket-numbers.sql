create sequence ticket_numbers start 100001;

-- Some locales take these marks for letters, which would join them to the word before.
create function words_apart(typed text) returns text language sql immutable parallel safe
return translate(typed, '।॥‘’“”…–—₹', '          ');

-- Lists read the three columns made from `messages`, which can itself pass a megabyte.
alter table tickets
  add number text not null unique default 'TK-' || nextval('ticket_numbers'),
  add is_recovery boolean not null default false,
  add message_count integer generated always as (jsonb_array_length(messages)) stored,
  add first_text text generated always as (messages #>> '{0,text}') stored,
  add latest_messages jsonb generated always as (jsonb_path_query_array(messages, '$[last - 9 to last]')) stored,
  add words tsvector generated always as (to_tsvector('english', words_apart(
    replace(left(jsonb_path_query_array(messages, '$[*].text')::text, 20000), '\n', ' ')))) stored;

create index tickets_by_order on tickets (order_id, id) where order_id is not null;
create index tickets_by_words on tickets using gin (words);

create view ticket_summaries as
select id, user_id, order_id, number, status, waiting_since from tickets;
