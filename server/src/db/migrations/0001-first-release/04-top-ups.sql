-- The app's own top-ups, and those from other channels, which come through the feed.
create table top_ups (
  id text collate "C" primary key default gen_random_uuid(),
  company_id text collate "C" not null references companies,
  line_id text collate "C" not null references lines,
  amount_cents integer not null check (amount_cents > 0),
  channel text not null,
  status text not null,
  failure_reason text,
  payment_ref text,
  created_at timestamptz(3) not null,
  -- The rest is for the app's own.
  requested_by uuid references users on delete set null,
  idempotency_key text,
  session_id text check ((channel = 'app') = (session_id is not null)),
  approval_url text,
  -- When the sweep last turned to the gateway about it.
  asked_at timestamptz,
  refunded_at timestamptz
);
create index on top_ups (line_id, created_at, id);
create index on top_ups (company_id, created_at, id);
create unique index on top_ups (requested_by, idempotency_key) where requested_by is not null;
create unique index on top_ups (session_id) where session_id is not null;
create index unfinished_top_ups on top_ups (line_id)
  where channel = 'app'
    and (status = 'pending' or (failure_reason = 'creditRejected' and refunded_at is null));
