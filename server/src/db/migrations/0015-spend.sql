-- Findings are worked out at each read. Only what a manager chose to do about one is stored.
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

-- Spend reads a company's cost centres all at once.
create index on line_cost_centres (company_id, line_id) include (cost_centre);
