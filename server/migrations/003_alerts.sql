create type reminder_kind as enum (
  'd30', 'd7', 'd1', 'd0', 'tickets', 'rerelease', 'digital', 'announced', 'date_changed', 'streaming'
);
create type reminder_status as enum ('pending', 'sent', 'cancelled', 'failed');

-- The primary key makes each alert unique. There are no foreign keys because their
-- per-row checks double the time of a large rebuild; deleting an account deletes its rows.
create table reminders (
  id uuid not null,
  user_id uuid not null,
  film_id text collate "C" not null,
  kind reminder_kind not null,
  event_key text collate "C" not null,
  status reminder_status not null,
  fire_at timestamptz not null,
  -- The next delivery attempt; null once there will be none.
  due_at timestamptz check (due_at is null or status in ('pending', 'failed')),
  -- After this time the alert's text is no longer true.
  expires_at timestamptz not null,
  details jsonb not null,
  attempt_count integer not null default 0,
  -- The devices that a retry is for; null for all.
  retry_tokens text[],
  is_read boolean not null default false,
  primary key (user_id, film_id, kind, event_key),
  check (status <> 'pending' or due_at is not null)
);
create index reminders_by_due_at on reminders (due_at) where due_at is not null;
create index reminders_unsent_by_film on reminders (film_id) where due_at is not null;

-- The dates of a film as a user last had them. A catalogue change is news when it differs.
create table known_dates (
  user_id uuid not null,
  film_id text collate "C" not null,
  dates jsonb not null,
  primary key (user_id, film_id)
) with (fillfactor = 70);

create sequence catalogue_versions as integer;

-- Films whose followers' reminders have yet to be reconciled.
create table film_changes (
  film_id catalogue_id not null,
  version integer not null,
  primary key (film_id, version)
);

-- Every sale, re-release and streaming offer ever seen, so one that returns is not news.
create table catalogue_events (
  film_id catalogue_id not null,
  country country_code not null,
  kind reminder_kind not null,
  event_key text not null,
  version integer not null,
  primary key (film_id, country, kind, event_key)
);

-- Events up to this catalogue version predate the user's latest write.
alter table settings add column reconciled_version integer not null default 0;
