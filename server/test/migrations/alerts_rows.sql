-- A Pro user in GB, as migration 005 stores them on 8 January 2027, who follows the director of every film.
insert into users (id, email, created_at) values (gen_random_uuid(), 'follower@example.com', '2026-12-01');
insert into settings (user_id, country, has_country, timezone) select id, 'GB', true, 'Europe/London' from users;
insert into entitlements select id, 'pro', '2030-01-01', 'subscription' from users;
insert into sessions select 'hash', id, '2027-06-01' from users;
insert into devices select 'token', id, 'hash', 'ios', '2026-12-01' from users;
insert into follows (user_id, target_type, target_id, created_at, updated_at)
select id, 'person', 'director', '2026-12-01', '2026-12-01' from users;

insert into people (id, name) values ('director', 'Dana Director');
insert into films (id, title) values
  ('local', 'Local'), ('split', 'Split'), ('abroad', 'Abroad'), ('streamer', 'Streamer'),
  ('revival', 'Revival'), ('classic', 'Classic'), ('undated', 'Undated');
insert into credits (film_id, person_id, role) select id, 'director', 'director' from films;
insert into active_film_targets select film_id, target_type, target_id, role, '2027-12-31' from film_targets;
insert into release_dates (film_id, country, type, date) values
  ('local', 'GB', 'theatrical', '2027-03-19'),
  ('split', 'US', 'theatrical', '2027-01-29'), ('split', 'GB', 'digital', '2027-02-26'),
  ('abroad', 'KR', 'theatrical', '2027-04-02'),
  ('streamer', 'US', 'digital', '2027-05-07'),
  ('revival', 'US', 'theatrical', '1999-05-07'), ('revival', 'GB', 'theatrical', '2027-06-04'),
  ('classic', 'GB', 'theatrical', '1999-05-07');
insert into ticket_sales values
  ('local', 'GB', '2027-01-05 10:00Z', 'https://example.com/local', 'Albion'),
  ('split', 'GB', '2027-01-20 10:00Z', 'https://example.com/split', null),
  ('classic', 'GB', '2026-11-20 10:00Z', 'https://example.com/classic', null);
insert into re_releases values ('classic', 'GB', '2027-02-21', '4K');
insert into watch_offers (film_id, country, service_name, kind) values
  ('classic', 'GB', 'Lumen', 'stream'), ('streamer', 'GB', 'Lumen', 'stream');

select setval('catalogue_versions', 5);
insert into known_dates
select id, film_id, dates::jsonb from users, (values
  ('local', '{"country": "GB", "theatrical_date": "2027-03-19", "is_us_fallback": false, "digital_date": null}'),
  ('split', '{"country": "GB", "theatrical_date": "2027-01-29", "is_us_fallback": true, "digital_date": "2027-02-26"}'),
  ('revival', '{"country": "GB", "theatrical_date": "2027-06-04", "is_us_fallback": false, "digital_date": null}')
) as known (film_id, dates);

insert into reminders (id, user_id, film_id, kind, event_key, status, fire_at, due_at, expires_at, details, is_read)
select
  md5(concat_ws('/', id, film_id, kind, event_key))::uuid, id, film_id, kind::reminder_kind, event_key,
  status::reminder_status, fire_at, case status when 'pending' then fire_at end, fire_at + interval '15 hours',
  details::jsonb, kind = 'announced'
from users, (values
  ('local', 'announced', '', 'sent', timestamptz '2027-01-02 12:00Z',
    '{"release": {"date": "2027-03-05", "type": "theatrical", "is_us_fallback": false}}'),
  ('local', 'date_changed', '3', 'sent', '2027-01-03 12:00Z',
    '{"release": {"date": "2027-03-19", "type": "theatrical", "is_us_fallback": false},
      "previous_release": {"date": "2027-03-05", "type": "theatrical", "is_us_fallback": false}}'),
  ('split', 'announced', '', 'sent', '2027-01-04 12:00Z',
    '{"release": {"date": "2027-02-26", "type": "digital", "is_us_fallback": false}}'),
  ('local', 'tickets', 'GB:1799143200', 'sent', '2027-01-05 10:00Z',
    '{"name": "Albion", "ticket_url": "https://example.com/local"}'),
  ('classic', 'rerelease', 'GB:2027-02-21', 'sent', '2027-01-06 12:00Z', '{"start_date": "2027-02-21", "name": "4K"}'),
  ('classic', 'streaming', 'GB:Lumen', 'sent', '2027-01-07 12:00Z', '{"name": "Lumen"}'),
  ('undated', 'date_changed', '4', 'sent', '2027-01-07 13:00Z',
    '{"release": null, "previous_release": {"date": "2027-08-06", "type": "theatrical", "is_us_fallback": true}}'),
  ('split', 'tickets', 'GB:1800439200', 'pending', '2027-01-20 10:00Z',
    '{"name": null, "ticket_url": "https://example.com/split"}'),
  ('split', 'd0', 'US:2027-01-29', 'pending', '2027-01-29 09:00Z',
    '{"release": {"date": "2027-01-29", "type": "theatrical", "is_us_fallback": true}}'),
  ('split', 'digital', 'GB:2027-02-26', 'pending', '2027-02-26 09:00Z',
    '{"release": {"date": "2027-02-26", "type": "digital", "is_us_fallback": false}}'),
  ('revival', 'd0', 'GB:2027-06-04', 'pending', '2027-06-04 08:00Z',
    '{"release": {"date": "2027-06-04", "type": "theatrical", "is_us_fallback": false}}')
) as alert (film_id, kind, event_key, status, fire_at, details);
