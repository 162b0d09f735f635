-- A line is closed from `ended_at` until it is given. One that nobody held needs no ending.
create table hand_overs (
  line_id text collate "C" not null references lines,
  id bigint generated always as identity,
  ended_at timestamptz,
  given_on date,
  primary key (line_id, id),
  check (ended_at is not null or given_on is not null)
);
create unique index one_open_hand_over on hand_overs (line_id) where given_on is null;

-- A trigger, so that no way of reaching a line opens the days before it last changed hands.
create function start_history_at_hand_over() returns trigger language plpgsql as $$
begin
  new.history_from := greatest(
    new.history_from,
    (select max(given_on) from hand_overs where line_id = new.line_id)
  );
  return new;
end $$;
create trigger start_history before insert on sim_links
  for each row execute function start_history_at_hand_over();

-- A SIM is distrusted from the report until it is lifted, whatever billing makes of the order.
create table sim_blocks (
  line_id text collate "C" not null references lines,
  id bigint generated always as identity,
  order_id uuid not null references orders,
  -- The latest order to unblock or replace the SIM.
  remedy_id uuid references orders,
  reported_at timestamptz not null,
  lifted_at timestamptz,
  lifted_by text check ((lifted_by is null) = (lifted_at is null)),
  primary key (line_id, id)
);
create unique index one_standing_block on sim_blocks (line_id) where lifted_at is null;

create function lift_remedied_block() returns trigger language plpgsql as $$
begin
  update sim_blocks
  set lifted_at = new.decided_at,
    lifted_by = case new.type when 'replaceSim' then 'newSim' else 'unblock' end
  where line_id = new.line_id and remedy_id = new.id and lifted_at is null;
  return null;
end $$;
create trigger lift_block after update of status on orders
  for each row when (new.subject = 'sim' and new.status = 'done')
  execute function lift_remedied_block();

-- Every card of a line that has had more than one, so that a replayed one cannot pass for new.
create table line_iccids (
  line_id text collate "C" not null references lines,
  iccid text not null,
  primary key (line_id, iccid)
);
