-- Mirrored from billing. A charge is negative, and a credit positive.
create table charges (
  id text collate "C" primary key,
  line_id text collate "C" not null references lines,
  date date not null,
  description text not null,
  amount_cents integer not null
);
create index on charges (line_id, date, id);
