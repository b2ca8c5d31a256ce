-- Servers build the word index in memory from search_entries, which `migrateDatabase` fills.
drop function find_matches, find_completions, has_prefix;
drop table search_entries, search_postings, search_words, search_revisions;

-- One row per import that changed an entry. The token tells a server that a revision is still the
-- one that it loaded, which a restored backup or a reindex makes false.
create table search_revisions (
  revision integer primary key,
  token uuid not null default gen_random_uuid()
);

-- One row per person, studio and film, with what is derived from its credits and votes.
create table search_entries (
  popularity double precision not null,
  entry_number integer generated always as identity,
  revision integer not null,
  target_type target_type not null,
  year integer,
  target_id text collate "C" not null,
  -- Empty once the row has left the catalogue, so that servers learn of its removal.
  names text[] not null,
  -- Roles, and jobs in place of the role "other", the main one first.
  professions text[],
  known_for_film_id text collate "C",
  primary key (target_id, target_type)
);
create index search_entries_by_revision on search_entries (revision, entry_number);
create index search_entries_by_popularity on search_entries (target_type, popularity desc)
  where target_type <> 'film';

create index release_dates_by_day on release_dates (last_day, country);
