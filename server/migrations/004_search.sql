-- What a person's row shows beyond the catalogue, derived from their credits.
create table person_highlights (
  person_id catalogue_id primary key,
  roles credit_role[] not null,
  known_for_film_id catalogue_id not null
);
