create index notices_by_time on notices using brin (created_at);
