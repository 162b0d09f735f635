-- Spend reads a company's cost centres all at once.
create index on line_cost_centres (company_id, line_id) include (cost_centre);

-- A sweep works large invoices out ahead. Each result names the editions that it was made from, and
-- is read only while they stand.

create index large_invoices on invoice_totals (invoice_id) where row_count > 1000;

create table cost_centre_totals (
  invoice_id text collate "C" primary key references invoices,
  edition integer not null,
  claim uuid not null,
  -- Null while they are being summed.
  parts jsonb
);

-- A line's first cost centre also covers its past invoices.
create function forget_cost_centre_totals() returns trigger language plpgsql as $$
begin
  -- Until these moves commit, the sweep must claim no totals: they would be summed without them.
  perform from companies where id = any(array(select distinct company_id from moves))
  order by id for no key update;

  delete from cost_centre_totals as stored using invoices
  where invoices.id = stored.invoice_id
    and company_id = any(array(select distinct company_id from moves))
    and exists (
      select from invoice_rows
      where invoice_id = stored.invoice_id
        and line_id = any(array(select line_id from moves where since < issued_at))
    );
  return null;
end $$;
create trigger forget_on_move after insert on line_cost_centres referencing new table as moves
  execute function forget_cost_centre_totals();
create trigger forget_on_undo after delete on line_cost_centres referencing old table as moves
  execute function forget_cost_centre_totals();

create table invoice_comparisons (
  invoice_id text collate "C" primary key references invoices,
  editions text not null,
  causes jsonb not null
);

create table invoice_changes (
  invoice_id text collate "C" not null,
  line_id text collate "C",
  cause text not null,
  before_cents bigint not null,
  now_cents bigint not null,
  difference_cents bigint not null
);
create index on invoice_changes (invoice_id, cause, (-abs(difference_cents)), coalesce(line_id, ''));
