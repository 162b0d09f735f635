create table users (
  id uuid primary key default gen_random_uuid(),
  role text not null,
  company_id text collate "C" references companies,
  email text unique,
  password_hash text,
  consent_version text,
  consented_at timestamptz,
  created_at timestamptz not null,
  -- When an employee's primary line was seen to cease.
  line_ceased_at timestamptz,
  constraint only_agents_have_no_company check ((role = 'agent') = (company_id is null))
);
create index on users (line_ceased_at) where line_ceased_at is not null;

-- An employee's login belongs to their primary line, never to its number.
create table sim_links (
  user_id uuid not null references users on delete cascade,
  line_id text collate "C" not null references lines,
  is_primary boolean not null,
  -- The first day whose itemised rows this user may see; null for all of them.
  history_from date,
  linked_at timestamptz not null,
  primary key (user_id, line_id)
);
create index on sim_links (line_id);
create unique index one_primary_line_per_user on sim_links (user_id) where is_primary;
create unique index one_holder_per_line on sim_links (line_id) where is_primary;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- Only the mobile network vouches for it, until an SMS code does too.
  needs_confirmation boolean not null default false,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table codes (
  id bigint generated always as identity primary key,
  recipient text not null,
  purpose text not null,
  hash text not null,
  wrong_tries integer not null,
  is_spent boolean not null default false,
  expires_at timestamptz not null
);
create index on codes (recipient, purpose);
create index on codes (expires_at);

-- The layout that rate-limiter-flexible documents.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
