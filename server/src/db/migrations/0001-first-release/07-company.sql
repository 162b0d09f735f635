-- More of what billing owns.

create table promotions (
  id text collate "C" primary key,
  -- Null for a promotion that is open to every company.
  company_id text collate "C" references companies,
  title text not null,
  body text not null,
  valid_until date not null
);
create index on promotions (company_id, valid_until);

create table shared_pools (
  company_id text collate "C" primary key references companies,
  total_mb bigint not null,
  used_mb bigint not null
);

create table payment_methods (
  company_id text collate "C" primary key references companies,
  kind text not null,
  last_digits text,
  valid boolean not null
);

create table fixed_line_requests (
  id text collate "C" primary key,
  company_id text collate "C" not null references companies,
  address text not null,
  step text not null,
  scheduled_for date,
  updated_at timestamptz not null,
  is_open boolean not null generated always as (step not in ('activated', 'cancelled')) stored
);
create index on fixed_line_requests (company_id, is_open, updated_at, id);

-- Billing reports only the step that a request is at, so the dates of earlier ones are kept here.
create table fixed_line_steps (
  request_id text collate "C" not null references fixed_line_requests,
  step text not null,
  reached_at timestamptz not null,
  primary key (request_id, step)
);

create table devices (
  id text collate "C" primary key,
  company_id text collate "C" not null references companies,
  line_id text collate "C" references lines,
  model text not null,
  imei text not null,
  pay_mode text not null,
  instalments_total integer not null,
  instalments_paid integer not null,
  pay_status text not null
);
create index on devices (company_id, model, id);
create index on devices (company_id, pay_status, model, id);
create index on devices (line_id);

create extension if not exists pg_trgm;
create extension if not exists btree_gin;
create extension if not exists unaccent;

-- Text as it is searched and sorted: no accents, capitals or punctuation, so no LIKE wildcards.
create function plain_words(words text) returns text
  language sql immutable parallel safe
  return trim(regexp_replace(lower(unaccent('unaccent', words)), '[[:punct:][:space:]]+', ' ', 'g'));

-- The heaviest lines of each shared pool, kept by a sweep.

create table pool_rankings (
  company_id text collate "C" primary key references shared_pools,
  ranked_on date not null,
  line_ids text[] not null,
  -- No line outside `line_ids` has used more than this.
  cutoff_mb bigint not null
);

-- The lines that the sweep has yet to look at. A whole batch of usage adds a single row.
create table lines_to_rank (line_ids text[] not null);
alter table lines_to_rank alter line_ids set storage external;

create function note_lines_to_rank() returns trigger language plpgsql as $$
begin
  insert into lines_to_rank select array_agg(line_id) from totals having count(*) > 0;
  return null;
end $$;
create trigger rank_new after insert on cycle_usage referencing new table as totals
  execute function note_lines_to_rank();
create trigger rank_changed after update on cycle_usage referencing new table as totals
  execute function note_lines_to_rank();
