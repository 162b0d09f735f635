-- What billing owns. Only the feed writes these tables, and only retention removes anything.
-- Ids and numbers compare byte by byte, which is faster and the same on every server.

create table companies (
  id text collate "C" primary key,
  name text not null,
  vat_number text not null,
  billing_account text not null,
  offer_family text not null
);
create index on companies (vat_number);

-- An allowance of null is unlimited, and one of 0 is not included.
create table offers (
  id text collate "C" primary key,
  name text not null,
  monthly_fee_cents integer not null,
  data_mb integer,
  roaming_data_mb integer,
  minutes integer,
  sms integer,
  eligible_sim_types jsonb not null
);

create table options (
  id text collate "C" primary key,
  name text not null,
  description text not null,
  fee_cents integer not null,
  data_mb integer,
  roaming_data_mb integer,
  minutes integer,
  sms integer
);

create table lines (
  id text collate "C" primary key,
  company_id text collate "C" not null references companies,
  kind text not null,
  number text collate "C" not null,
  number_since date,
  -- The day on which it was seen to come from another company, whose history stays behind.
  company_since date,
  sim_type text,
  status text not null,
  -- It tells an unblock from a replay of the record before the block.
  status_as_of timestamptz,
  offer_id text collate "C" not null references offers,
  credit_cents integer,
  credit_as_of timestamptz,
  cycle_start date not null
);
create index on lines (company_id, number, id);

-- Every number that a line has had. The periods of one number never overlap.
create table line_numbers (
  number text collate "C" not null,
  line_id text collate "C" not null references lines,
  arrival bigint generated always as identity,
  since date not null,
  since_is_stated boolean not null,
  period daterange not null,
  primary key (number, line_id) include (period)
);

create table line_options (
  line_id text collate "C" not null references lines,
  option_id text collate "C" not null references options,
  active_from date not null,
  active_until date,
  primary key (line_id, option_id)
);

create table sims (
  line_id text collate "C" primary key references lines,
  iccid text not null,
  pin_enc text not null,
  puk_enc text not null,
  activated_at date not null
);

-- One row, which tells whether a process holds the key that the PINs were encrypted with.
create table sim_key (
  only_row boolean primary key default true check (only_row),
  fingerprint text not null
);

-- The load finds each line_id by a join, so the two largest tables go without a foreign key.
create table daily_usage (
  line_id text collate "C" not null,
  date date not null,
  roaming boolean not null,
  data_mb integer not null,
  minutes integer not null,
  sms integer not null,
  primary key (line_id, date, roaming)
);

-- The sums of daily_usage. The spare room lets each day's update stay on its page, without touching
-- an index.
create table cycle_usage (
  line_id text collate "C" not null,
  starts_on date not null,
  last_usage_on date not null,
  data_mb bigint not null,
  roaming_data_mb bigint not null,
  minutes bigint not null,
  sms bigint not null,
  primary key (line_id, starts_on)
) with (fillfactor = 50);
create index on cycle_usage (starts_on, line_id);

-- The totals of cycles whose days are gone. Nothing can count them again, so they are kept apart.
create table archived_cycles (
  like cycle_usage,
  ends_on date not null,
  primary key (line_id, last_usage_on)
);
create index on archived_cycles (ends_on);

create function months_between(anchor date, day date) returns integer
  language sql immutable parallel safe
  return (date_part('year', day) - date_part('year', anchor)) * 12
       + date_part('month', day) - date_part('month', anchor);

-- Always counted from the anchor, so that the 31st comes back after a short month.
create function months_after(anchor date, months integer) returns date
  language sql immutable parallel safe
  return anchor + make_interval(months => months);

-- The first day of the cycle that holds `day`, or of the cycle `shift` cycles after that one.
-- A month's cycle starts on the anchor's day, or on the month's last day if that comes first.
create function cycle_start_on(anchor date, day date, shift integer default 0) returns date
  language sql immutable parallel safe
  return months_after(
    anchor,
    months_between(anchor, day) + shift
      - (date_part('day', day) < date_part('day', anchor) and date_part('day', day + 1) > 1)::integer
  );

create table feed_state (
  only_row boolean primary key default true check (only_row),
  cursor text,
  synced_at timestamptz
);
insert into feed_state default values;

create table rejected_records (
  id bigint generated always as identity primary key,
  source text not null,
  kind text not null,
  position text not null,
  reason text not null,
  record text not null,
  rejected_at timestamptz not null
);
create unique index on rejected_records (md5(source || ' ' || position || ' ' || record || reason));
create index on rejected_records (rejected_at);
