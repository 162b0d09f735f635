-- What network planning owns. An import replaces each of these in one transaction.

-- One row, once a grid has been imported. Its version is a digest of the tiles.
create table coverage_grid (
  only_row boolean primary key default true check (only_row),
  version text not null,
  cell_metres integer not null,
  max_zoom integer not null
);

-- The grid, drawn at every zoom up to max_zoom. The pixels arrive already compressed.
create table coverage_tiles (
  z integer not null,
  x integer not null,
  y integer not null,
  pixels bytea not null,
  primary key (z, x, y)
);
alter table coverage_tiles alter pixels set storage external;

create table roaming_zones (
  id text primary key,
  name_it text not null,
  name_en text not null,
  is_included boolean not null,
  call_out_cents integer not null,
  call_in_cents integer not null,
  sms_cents integer not null,
  data_gb_cents integer not null
);

create table roaming_countries (
  iso2 text primary key,
  zone_id text not null references roaming_zones deferrable initially deferred,
  operators text[] not null,
  services text[] not null
);
