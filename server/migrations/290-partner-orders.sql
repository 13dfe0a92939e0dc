-- Why an order failed, when that is more than its partner's refusal.
alter table purchases add column failure_reason text;

-- The bill, by its key, whose due date the user has been reminded of.
alter table saved_billers add column reminded_of text;
