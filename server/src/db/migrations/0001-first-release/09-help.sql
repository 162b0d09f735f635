-- The operator's own FAQs. While there is no row, the bundled ones are served.
-- They are one value because they are only ever replaced and read as a whole.
create table imported_faqs (
  is_only_row boolean primary key default true check (is_only_row),
  -- New with each change, which tells a server that its index is out of date.
  edition uuid not null default gen_random_uuid(),
  entries jsonb not null
);
