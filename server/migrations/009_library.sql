-- False keeps the follow's films in the feed and the calendar without alerts.
alter table follows add column alerts boolean not null default true;

-- When an entry was added. The times outlast its removal, so that Undo restores its position.
alter table follow_tombstones add column created_at timestamptz;
alter table film_states add column saved_at timestamptz, add column hidden_at timestamptz;
update film_states set saved_at = saved_updated_at, hidden_at = hidden_updated_at;
