-- One request by a manager to add or remove an option on many lines.
create table bulk_changes (
  id uuid primary key default gen_random_uuid(),
  company_id text collate "C" not null references companies,
  type text not null,
  option_id text collate "C" not null references options,
  ends_on date,
  fee_cents integer not null,
  idempotency_key text not null,
  -- Tells a retry from another request under the same key.
  request_hash text not null,
  requested_by uuid references users on delete set null,
  created_at timestamptz(3) not null,
  unique (company_id, idempotency_key)
);
create index on bulk_changes (company_id, created_at, id);
create index on bulk_changes (requested_by);

-- Everything that the product asks of billing. Only the feed decides an order.
create table orders (
  id uuid primary key default gen_random_uuid(),
  company_id text collate "C" not null references companies,
  line_id text collate "C" not null references lines,
  type text not null,
  target_id text collate "C" not null,
  -- Orders that would contradict each other have the same subject.
  subject text collate "C" not null,
  amount_cents integer check ((type = 'credit') = (amount_cents is not null)),
  -- The last day of an option that is added for a limited time.
  ends_on date,
  bulk_change_id uuid references bulk_changes,
  status text not null default 'pending',
  reason text,
  -- The line's credit just after billing's decision.
  credit_cents integer,
  requested_by uuid references users on delete set null,
  created_at timestamptz(3) not null,
  decided_at timestamptz
);
create unique index one_pending_order_per_subject on orders (line_id, subject)
  where status = 'pending';
create index on orders (line_id, created_at, id);
create index on orders (requested_by);
create index on orders (bulk_change_id, line_id) where bulk_change_id is not null;

-- Billing's credit for a line whose own record may be behind a top-up, or ahead of its decision.
create table credit_holds (
  line_id text collate "C" primary key references lines,
  credit_cents integer not null,
  as_of timestamptz,
  -- The figures that the line had before its top-ups.
  overtaken_cents integer[] not null default '{}'
);
