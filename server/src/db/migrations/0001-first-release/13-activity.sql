-- Who did what in a company. An order's outcome is read from the order itself.
create table activity (
  id bigint generated always as identity,
  company_id text collate "C" not null references companies,
  action text not null,
  line_id text collate "C" references lines,
  -- Copies, so that an entry names the same people after a login is gone or a line changes hands.
  actor_login text,
  actor_name text,
  holder_name text,
  order_id uuid references orders on delete cascade,
  bulk_change_id uuid references bulk_changes on delete cascade,
  details jsonb not null default '{}',
  created_at timestamptz(3) not null,
  primary key (company_id, created_at, id)
);
create index on activity (line_id, created_at, id) where line_id is not null;
create unique index on activity (order_id) where order_id is not null;
create unique index on activity (bulk_change_id) where bulk_change_id is not null;
create index on activity (created_at);

-- A manager is known by e-mail address; an employee by number, and by name if the line has one.
create view actors as
select users.id, coalesce(users.email, lines.number) as login, holders.holder_name as name
from users
left join sim_links on sim_links.user_id = users.id and sim_links.is_primary
left join lines on lines.id = sim_links.line_id
left join line_holders as holders on (holders.line_id, holders.company_id) = (lines.id, lines.company_id);

-- Triggers, so that no way of placing an order can leave it out.
create function record_order() returns trigger language plpgsql as $$
begin
  insert into activity
    (company_id, action, line_id, actor_login, actor_name, holder_name, order_id, created_at)
  select new.company_id, new.type, new.line_id, login, name, holder_name, new.id, new.created_at
  from (select) as entry
  left join actors on actors.id = new.requested_by
  left join line_holders on (line_id, company_id) = (new.line_id, new.company_id);
  return null;
end $$;
create trigger record_activity after insert on orders
  for each row when (new.bulk_change_id is null) execute function record_order();

create function record_bulk_change() returns trigger language plpgsql as $$
begin
  insert into activity (company_id, action, actor_login, actor_name, bulk_change_id, created_at)
  select new.company_id, new.type, login, name, new.id, new.created_at
  from (select) as entry
  left join actors on actors.id = new.requested_by;
  return null;
end $$;
create trigger record_activity after insert on bulk_changes
  for each row execute function record_bulk_change();
