create table notifications (
  id bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  type text collate "C" not null,
  -- What makes it once. It is cleared when a condition that can come back has ended.
  occasion text collate "C",
  ref_id text collate "C" not null,
  -- What the text is made from, in whichever language it is read.
  facts jsonb not null,
  -- Ids commit out of order, so a stream keeps its place by transaction.
  written_by xid8 not null default pg_current_xact_id(),
  created_at timestamptz not null,
  read_at timestamptz,
  -- When it goes by SMS or e-mail. Null once it has, or once an app has received it.
  forward_at timestamptz,
  primary key (user_id, id),
  unique (user_id, type, occasion)
);
create index unread_notifications on notifications (user_id) where read_at is null;
create index on notifications (forward_at) where forward_at is not null;
create index on notifications (created_at);

-- A login without a row has everything on.
create table notification_settings (
  user_id uuid primary key references users on delete cascade,
  muted_types text[] not null default '{}',
  forwards boolean not null default true,
  language text not null default 'it'
);

create table muted_thresholds (
  user_id uuid not null,
  line_id text collate "C" not null,
  metric text not null,
  percent integer not null,
  primary key (user_id, line_id, metric, percent),
  foreign key (user_id, line_id) references sim_links on delete cascade
);

-- One row: the last due date whose unpaid invoices were alerted.
create table alerted_due_date (
  only_row boolean primary key default true check (only_row),
  day date
);
insert into alerted_due_date default values;

-- New logins, and those with a new SIM, which have yet to hear of the conditions that already hold.
create table logins_to_alert (user_id uuid not null);

create function note_new_managers() returns trigger language plpgsql as $$
begin
  insert into logins_to_alert select id from added where role = 'manager';
  return null;
end $$;
create trigger alert_new after insert on users referencing new table as added
  execute function note_new_managers();

create function note_new_links() returns trigger language plpgsql as $$
begin
  insert into logins_to_alert select user_id from added;
  return null;
end $$;
create trigger alert_new after insert on sim_links referencing new table as added
  execute function note_new_links();

create index managers_by_company on users (company_id) where role = 'manager';

-- No foreign key: its cascade would deadlock with a sweep that has taken the row and needs the login.
create index on logins_to_alert (user_id);
create function forget_login_to_alert() returns trigger language plpgsql as $$
begin
  delete from logins_to_alert where ctid = any(array(
    select ctid from logins_to_alert where user_id = old.id for update skip locked
  ));
  return null;
end $$;
create trigger forget_deleted after delete on users
  for each row execute function forget_login_to_alert();
