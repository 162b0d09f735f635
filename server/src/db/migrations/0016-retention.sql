-- With these, the sweeps read only the rows that are due.
create index on cycle_usage (starts_on, line_id);
create index on codes (expires_at);
create index on invoice_files (fetched_at);
create index on rejected_records (rejected_at);
create index on notifications (created_at);
create index on chat_messages (sent_at);
create index on invoice_sends (requested_at);
create index on activity (created_at);
