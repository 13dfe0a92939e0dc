-- The codes and values from which an app words what was paid for.
alter table payments add subject jsonb not null default '{}';

update payments p set subject = jsonb_build_object('number', o.number)
from orders o where (o.user_id, o.id) = (p.user_id, p.ref_id) and p.purpose = 'order';

update payments p set subject = jsonb_build_object(
  'from', b.details #> '{segments,0,from}', 'to', b.details #> '{segments,-1,to}')
from purchases b where (b.user_id, b.id) = (p.user_id, p.ref_id) and p.purpose = 'flight';
