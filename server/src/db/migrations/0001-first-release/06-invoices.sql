-- Overdue is not stored: it follows from the due date and the clock.
create table invoices (
  id text collate "C" primary key,
  company_id text collate "C" not null references companies,
  number text not null,
  issued_at date not null,
  due_at date not null,
  amount_cents integer not null,
  vat_cents integer,
  is_paid boolean not null,
  row_count integer,
  revision integer not null,
  -- Counts the corrections to the invoice and its rows, to tell which stored files are stale.
  edition integer not null default 1
);
create index on invoices (company_id, issued_at, id);
create index on invoices (company_id, due_at) where not is_paid and amount_cents > 0;

-- The load checks both ids, so this large table goes without foreign keys.
create table invoice_rows (
  invoice_id text collate "C" not null,
  position integer not null,
  line_id text collate "C",
  category text not null,
  description text not null,
  net_cents integer not null,
  primary key (invoice_id, position)
);
create index on invoice_rows (invoice_id, category, position);
create index on invoice_rows (invoice_id, line_id) include (category, net_cents);

-- The sums of invoice_rows, so that reading an invoice costs the same whatever its size.
create table invoice_totals (
  invoice_id text collate "C" not null references invoices,
  category text not null,
  net_cents bigint not null,
  row_count integer not null,
  primary key (invoice_id, category)
);

create table invoice_files (
  invoice_id text collate "C" primary key references invoices,
  edition integer not null,
  pdf bytea not null,
  xml bytea,
  fetched_at timestamptz not null
);
create index on invoice_files (fetched_at);

create table invoice_sends (
  id bigint generated always as identity primary key,
  invoice_id text collate "C" not null references invoices,
  company_id text collate "C" not null references companies,
  idempotency_key text not null,
  reply_to text,
  language text not null,
  with_export boolean not null default false,
  requested_at timestamptz not null,
  unique (company_id, idempotency_key)
);
create index on invoice_sends (invoice_id, id);
create index on invoice_sends (company_id, id);
create index on invoice_sends (requested_at);

-- A mail server takes or refuses each address by itself, so each has its own state.
create table invoice_recipients (
  send_id bigint not null references invoice_sends on delete cascade,
  address text not null,
  status text not null default 'queued',
  problem text,
  sent_at timestamptz,
  primary key (send_id, address)
);
create index on invoice_recipients (send_id) where status = 'queued';
