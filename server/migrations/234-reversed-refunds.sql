-- The gateway had already returned this money, by reversing the whole payment.
alter table refunds add by_reversal boolean not null default false;
