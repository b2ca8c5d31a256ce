-- False keeps the follow's films in the feed and the calendar without alerts.
alter table follows add column alerts boolean not null default true;
