create domain catalogue_id as text collate "C" check (length(value) between 1 and 200);
create domain country_code as text collate "C" check (value ~ '^[A-Z]{2}$');
-- A day, month or year. Text keeps it independent of every time zone.
create domain partial_date as text collate "C" check (value ~ '^\d{4}(-\d{2}){0,2}$');

create type credit_role as enum ('director', 'actor', 'writer', 'producer', 'other');
create type release_type as enum ('theatrical', 'digital');
create type offer_kind as enum ('stream', 'rent', 'buy');
create type target_type as enum ('person', 'studio', 'film');

-- The *_url columns below hold a media_files.path; the API turns it into a URL.
create table media_files (
  path text collate "C" primary key,
  -- Derived from the content, so a replaced file gets a new URL.
  file_name text not null,
  dominant_color text
);

create table people (
  id catalogue_id primary key,
  name text not null check (name <> ''),
  photo_url text collate "C",
  professions text[],
  popularity double precision check (popularity >= 0)
);

create table studios (
  id catalogue_id primary key,
  name text not null check (name <> ''),
  logo_url text collate "C",
  popularity double precision check (popularity >= 0)
);

create table films (
  id catalogue_id primary key,
  title text not null check (title <> ''),
  original_title text,
  year integer check (year between 1800 and 2200),
  synopsis text,
  runtime_min integer check (runtime_min >= 0),
  genres text[],
  rating_avg double precision check (rating_avg between 0 and 10),
  rating_votes integer check (rating_votes >= 0),
  poster_url text collate "C",
  trailer_url text collate "C",
  studio_ids text[] collate "C",
  popularity double precision check (popularity >= 0)
);

create table credits (
  film_id catalogue_id not null references films on delete cascade,
  person_id catalogue_id not null references people on delete cascade,
  role credit_role not null,
  character text,
  "order" integer,
  primary key (film_id, person_id, role)
);
create index credits_by_person on credits (person_id);

create table release_dates (
  film_id catalogue_id not null references films on delete cascade,
  country country_code not null,
  type release_type not null,
  date partial_date not null,
  source text,
  last_day date not null generated always as (
    case length(date)
      when 4 then make_date(date::int, 12, 31)
      when 7 then (make_date(left(date, 4)::int, right(date, 2)::int, 1) + interval '1 month')::date - 1
      else make_date(left(date, 4)::int, substr(date, 6, 2)::int, right(date, 2)::int)
    end
  ) stored,
  primary key (film_id, country, type)
);

create table release_date_changes (
  id bigint generated always as identity,
  film_id catalogue_id not null references films on delete cascade,
  country country_code not null,
  type release_type not null,
  previous_date partial_date,
  date partial_date check (date is distinct from previous_date),
  changed_at timestamptz not null,
  primary key (film_id, id)
);

create table ticket_sales (
  film_id catalogue_id not null references films on delete cascade,
  country country_code not null,
  on_sale_at timestamptz not null,
  ticket_url text not null check (ticket_url ~* '^https?://'),
  chain text,
  primary key (film_id, country)
);
create index ticket_sales_by_country on ticket_sales (country);

create table re_releases (
  film_id catalogue_id not null references films on delete cascade,
  country country_code not null,
  start_date date not null,
  label text,
  primary key (film_id, country, start_date)
);

create table watch_offers (
  film_id catalogue_id not null references films on delete cascade,
  country country_code not null,
  service_name text not null check (service_name <> ''),
  kind offer_kind not null,
  logo_url text collate "C",
  primary key (film_id, country, service_name, kind)
);

-- Derived from films.studio_ids. sort_date lets a studio's page read one index range.
create table film_studios (
  film_id catalogue_id not null references films on delete cascade,
  studio_id catalogue_id not null references studios on delete cascade,
  sort_date text collate "C",
  primary key (film_id, studio_id)
);
create index film_studios_by_studio on film_studios (studio_id, sort_date desc nulls last, film_id);

-- Everything a user can follow to be linked to a film.
create view film_targets as
  select film_id, 'person'::target_type as target_type, person_id as target_id, role from credits
  union all
  select film_id, 'studio'::target_type, studio_id, null::credit_role from film_studios
  union all
  select id, 'film'::target_type, id, null::credit_role from films;

-- The film_targets of upcoming and recent films, so a feed never reads whole careers.
create table active_film_targets (
  film_id catalogue_id not null,
  target_type target_type not null,
  target_id catalogue_id not null,
  role credit_role,
  last_event_day date not null
);
create index active_film_targets_by_target
  on active_film_targets (target_id, target_type, last_event_day) include (film_id, role);
create index active_film_targets_by_film on active_film_targets (film_id);
