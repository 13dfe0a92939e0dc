alter table jobs add last_error text;

-- Each name is a queue of its own.
drop index jobs_due;
create index jobs_due on jobs (name, run_at, id);
