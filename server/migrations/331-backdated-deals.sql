-- A deal whose start is put in the past really begins when it is made.
alter table deals add made_at timestamptz;
