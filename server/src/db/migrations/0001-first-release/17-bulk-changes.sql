-- What has become of each line that a bulk change selected. It repeats the status of the line's
-- order, so that a page of one outcome, or a count of them, costs the same for any number of lines.
create table bulk_outcomes (
  bulk_change_id uuid not null references bulk_changes,
  line_id text collate "C" not null,
  number text collate "C" not null,
  outcome text not null,
  -- The code of its refusal, if it got no order.
  obstacle text,
  reason text,
  primary key (bulk_change_id, line_id)
);
create index on bulk_outcomes (bulk_change_id, outcome, number, line_id);

create table bulk_counts (
  bulk_change_id uuid primary key references bulk_changes,
  pending integer not null,
  skipped integer not null,
  done integer not null default 0,
  rejected integer not null default 0
);

create function note_bulk_outcomes() returns trigger language plpgsql as $$
begin
  if not exists (select from changed where bulk_change_id is not null) then return null; end if;
  -- Planned at each call, since it gets one order as often as it gets thousands.
  execute $statement$
    with decided as (
      update bulk_outcomes as line set outcome = changed.status, reason = changed.reason
      from changed
      where (line.bulk_change_id, line.line_id) = (changed.bulk_change_id, changed.line_id)
        and line.outcome <> changed.status
      returning line.bulk_change_id, outcome
    ), newly as (
      select
        bulk_change_id,
        count(*) filter (where outcome = 'done') as done,
        count(*) filter (where outcome = 'rejected') as rejected
      from decided
      group by bulk_change_id
    )
    update bulk_counts as counts
    set pending = pending - newly.done - newly.rejected,
      done = counts.done + newly.done,
      rejected = counts.rejected + newly.rejected
    from newly
    where counts.bulk_change_id = newly.bulk_change_id
  $statement$;
  return null;
end $$;
create trigger note_bulk_outcomes after update on orders referencing new table as changed
  execute function note_bulk_outcomes();
