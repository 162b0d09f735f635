-- What a manager chose to do about a finding.
create table saving_choices (
  company_id text collate "C" not null references companies,
  line_id text collate "C" not null references lines,
  kind text not null,
  -- Empty unless the finding is about an option.
  option_id text collate "C" not null,
  is_kept boolean not null default false,
  asked_at timestamptz,
  primary key (company_id, line_id, kind, option_id)
);

-- The fleets that are too large to judge at each read, and what a sweep last found in them.

create table judged_fleets (company_id text collate "C" primary key references companies);

create table stored_findings (
  company_id text collate "C" not null,
  line_id text collate "C" not null,
  kind text not null,
  option_id text collate "C" not null,
  cheaper_offer_id text collate "C",
  yearly_cents bigint not null,
  primary key (line_id, kind, option_id, company_id)
);
create index on stored_findings (company_id, (-yearly_cents), line_id, kind, option_id);

-- A finding must not outlive the plan that it is about, as it would until the next sweep.

create function forget_findings_of_line() returns trigger language plpgsql as $$
begin
  delete from stored_findings where line_id = new.id;
  return null;
end $$;
create trigger forget_findings after update of company_id, status, sim_type, offer_id on lines
  for each row when (
    (old.company_id, old.status, old.sim_type, old.offer_id)
      is distinct from (new.company_id, new.status, new.sim_type, new.offer_id)
  )
  execute function forget_findings_of_line();

create function forget_findings_of_option() returns trigger language plpgsql as $$
begin
  delete from stored_findings where line_id = new.line_id;
  return null;
end $$;
create trigger forget_findings after update on line_options
  for each row when (old is distinct from new) execute function forget_findings_of_option();
