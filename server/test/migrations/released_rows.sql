-- What version 1.0, whose latest migration was 005, stored for one user and two films.
INSERT INTO active_film_targets VALUES
  ('f2', 'person', 'p2', 'actor', '2027-10-01'),
  ('f2', 'film', 'f2', NULL, '2027-10-01'),
  ('f1', 'person', 'p1', 'director', '2027-12-31'),
  ('f1', 'person', 'p2', 'actor', '2027-12-31'),
  ('f1', 'studio', 's1', NULL, '2027-12-31'),
  ('f1', 'film', 'f1', NULL, '2027-12-31');
INSERT INTO users VALUES
  ('9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'ada@example.com', NULL, '2027-01-08 12:00:00+00');
INSERT INTO applied_writes VALUES
  ('9af0a9ff-002e-4b66-a07a-f3cdc318da53', '9f98cabd-7785-4468-b0cb-0fb11086535f', '2027-01-08 12:00:00+00');
INSERT INTO calendar_subscriptions VALUES
  ('9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'KeHotXFrfNnN-XlLUBfsuhr0rnol_VAM7Guhl72OYLc');
INSERT INTO catalogue_events VALUES
  ('f1', 'GB', 'tickets', '1809162000', 2),
  ('f1', 'US', 'tickets', '1809248400', 2),
  ('f2', 'GB', 'rerelease', '2027-10-01', 2),
  ('f2', 'GB', 'streaming', 'Lumen', 2);
INSERT INTO films VALUES
  ('f2', 'Meadow', NULL, 1999, NULL, NULL, NULL, 7.5, 40, NULL, NULL, NULL, NULL),
  ('f1', 'Harbour', NULL, 2027, 'A storm.', 101, '{Drama}', NULL, NULL, 'f1.jpg', NULL, '{s1}', NULL);
INSERT INTO people VALUES
  ('p1', 'Ada Vale', NULL, '{Director,Writer}', 7),
  ('p2', 'Ben Oak', NULL, NULL, NULL);
INSERT INTO credits VALUES
  ('f1', 'p1', 'director', NULL, NULL),
  ('f1', 'p2', 'actor', 'The Pilot', 0),
  ('f2', 'p2', 'actor', 'Self (archive footage)', 9);
INSERT INTO sessions VALUES
  ('\xe5ced6c511ff772714a84c2bdbe914378fcd0431abf96e986956bfef3d567062', '9af0a9ff-002e-4b66-a07a-f3cdc318da53', '2027-07-07 12:00:00+00');
INSERT INTO devices VALUES
  ('token-1', '9af0a9ff-002e-4b66-a07a-f3cdc318da53', '\xe5ced6c511ff772714a84c2bdbe914378fcd0431abf96e986956bfef3d567062', 'ios', '2027-01-08 12:00:00+00');
INSERT INTO entitlements VALUES
  ('9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'pro', '2030-01-01 00:00:00+00', '9af0a9ff-002e-4b66-a07a-f3cdc318da53');
INSERT INTO film_changes VALUES
  ('f1', 4);
INSERT INTO film_states VALUES
  ('9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'f2', true, false, '2027-01-08 12:00:00+00', NULL, DEFAULT);
INSERT INTO studios VALUES
  ('s1', 'North', NULL, NULL);
INSERT INTO film_studios VALUES
  ('f1', 's1', '2027-06-11');
INSERT INTO follow_tombstones VALUES
  ('9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'studio', 's1', '2027-01-08 12:00:00+00');
INSERT INTO follows VALUES
  ('c26cb0d2-1680-47cc-ad07-1f5206cd13b5', '9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'person', 'p1', '{director}', '2027-01-08 12:00:00+00', '2027-01-08 12:00:00+00');
INSERT INTO known_dates VALUES
  ('9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'f1', '{"country": "GB", "digital_date": "2027-09", "is_us_fallback": false, "theatrical_date": "2027-06-11"}');
INSERT INTO media_files VALUES
  ('f1.jpg', '1f76a0b73ccbb2bea8caf646b136c9c4.webp', '#008081');
INSERT INTO re_releases VALUES
  ('f2', 'GB', '2027-10-01', '4K');
INSERT INTO release_date_changes OVERRIDING SYSTEM VALUE VALUES
  (1, 'f1', 'GB', 'theatrical', NULL, '2027-06-04', '2027-01-08 12:00:00+00'),
  (2, 'f1', 'GB', 'digital', NULL, '2027-09', '2027-01-08 12:00:00+00'),
  (3, 'f2', 'US', 'theatrical', NULL, '1999', '2027-01-08 12:00:00+00'),
  (4, 'f1', 'GB', 'theatrical', '2027-06-04', '2027-06-11', '2027-01-08 12:00:00+00');
INSERT INTO release_dates VALUES
  ('f1', 'GB', 'digital', '2027-09', NULL, DEFAULT),
  ('f2', 'US', 'theatrical', '1999', NULL, DEFAULT),
  ('f1', 'GB', 'theatrical', '2027-06-11', 'Studio', DEFAULT);
INSERT INTO reminders VALUES
  ('c97723de-2812-fa4b-019c-1cbefe33a29f', '9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'f1', 'tickets', 'GB:1809162000', 'pending', '2027-05-01 09:00:00+00', '2027-05-01 09:00:00+00', '2027-05-31 09:00:00+00', '{"name": "Orbit", "ticket_url": "https://a.example/f1"}', 0, NULL, false),
  ('e401fa9f-ef62-95a4-60a7-bd123d236ba3', '9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'f1', 'd30', 'GB:2027-06-11', 'pending', '2027-05-12 08:00:00+00', '2027-05-12 08:00:00+00', '2027-05-12 23:00:00+00', '{"release": {"date": "2027-06-11", "type": "theatrical", "is_us_fallback": false}}', 0, NULL, false),
  ('1b8ac4cf-39f5-2cd9-c7db-59fcd372c0fe', '9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'f1', 'd7', 'GB:2027-06-11', 'pending', '2027-06-04 08:00:00+00', '2027-06-04 08:00:00+00', '2027-06-04 23:00:00+00', '{"release": {"date": "2027-06-11", "type": "theatrical", "is_us_fallback": false}}', 0, NULL, false),
  ('a551f5a6-2e21-f042-7c1c-72f23caaf46f', '9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'f1', 'd1', 'GB:2027-06-11', 'pending', '2027-06-10 08:00:00+00', '2027-06-10 08:00:00+00', '2027-06-10 23:00:00+00', '{"release": {"date": "2027-06-11", "type": "theatrical", "is_us_fallback": false}}', 0, NULL, false),
  ('10210759-89cf-2538-d9e1-502793b18d65', '9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'f1', 'd0', 'GB:2027-06-11', 'pending', '2027-06-11 08:00:00+00', '2027-06-11 08:00:00+00', '2027-06-11 23:00:00+00', '{"release": {"date": "2027-06-11", "type": "theatrical", "is_us_fallback": false}}', 0, NULL, false),
  ('69479e97-2551-c27c-4296-8069d076fbfb', '9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'f1', 'd30', 'GB:2027-06-04', 'cancelled', '2027-05-05 08:00:00+00', NULL, '2027-05-05 23:00:00+00', '{"release": {"date": "2027-06-04", "type": "theatrical", "is_us_fallback": false}}', 0, NULL, false),
  ('e5fec9d0-dbcc-ecbe-7081-670908d0bbc9', '9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'f1', 'd1', 'GB:2027-06-04', 'cancelled', '2027-06-03 08:00:00+00', NULL, '2027-06-03 23:00:00+00', '{"release": {"date": "2027-06-04", "type": "theatrical", "is_us_fallback": false}}', 0, NULL, false),
  ('4f8b4ad7-415f-d4a4-a3f2-1e05eae6e059', '9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'f1', 'd7', 'GB:2027-06-04', 'cancelled', '2027-05-28 08:00:00+00', NULL, '2027-05-28 23:00:00+00', '{"release": {"date": "2027-06-04", "type": "theatrical", "is_us_fallback": false}}', 0, NULL, false),
  ('00cd3266-f9e1-2a57-fced-e258ee73127a', '9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'f1', 'd0', 'GB:2027-06-04', 'cancelled', '2027-06-04 08:00:00+00', NULL, '2027-06-04 23:00:00+00', '{"release": {"date": "2027-06-04", "type": "theatrical", "is_us_fallback": false}}', 0, NULL, false),
  ('89b7cd54-a124-b9ed-4b7a-d6401103b242', '9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'f1', 'date_changed', '3', 'sent', '2027-01-08 12:00:00+00', NULL, '2027-02-07 12:00:00+00', '{"release": {"date": "2027-06-11", "type": "theatrical", "is_us_fallback": false}, "previous_release": {"date": "2027-06-04", "type": "theatrical", "is_us_fallback": false}}', 0, NULL, false);
INSERT INTO search_entries VALUES
  ('film', 'f1', 0.22076037638438226, '<harbour><#2027>', '{harbour,=harbour}', NULL, NULL),
  ('film', 'f2', 0.6361329774172095, '<meadow><#1999>', '{meadow,=meadow}', NULL, NULL),
  ('person', 'p1', 7, '<ada><vale>', '{ada,vale,=adavale,+vada,+avale}', '{director}', 'f1'),
  ('person', 'p2', 0.4164936002050621, '<ben><oak>', '{ben,oak,=benoak,+oben,+boak}', '{actor}', 'f2'),
  ('studio', 's1', 0.22076037638438226, '<north>', '{north,=north}', NULL, NULL);
INSERT INTO search_postings VALUES
  (0.22076037638438226, 'film', '=harbour', 'f1', '<harbour><#2027>'),
  (0.6361329774172095, 'film', '=meadow', 'f2', '<meadow><#1999>'),
  (0.22076037638438226, 'film', 'harbour', 'f1', '<harbour><#2027>'),
  (0.6361329774172095, 'film', 'meadow', 'f2', '<meadow><#1999>'),
  (7, 'person', '+avale', 'p1', '<ada><vale>'),
  (0.4164936002050621, 'person', '+boak', 'p2', '<ben><oak>'),
  (0.4164936002050621, 'person', '+oben', 'p2', '<ben><oak>'),
  (7, 'person', '+vada', 'p1', '<ada><vale>'),
  (7, 'person', '=adavale', 'p1', '<ada><vale>'),
  (0.4164936002050621, 'person', '=benoak', 'p2', '<ben><oak>'),
  (7, 'person', 'ada', 'p1', '<ada><vale>'),
  (0.4164936002050621, 'person', 'ben', 'p2', '<ben><oak>'),
  (0.4164936002050621, 'person', 'oak', 'p2', '<ben><oak>'),
  (7, 'person', 'vale', 'p1', '<ada><vale>'),
  (0.22076037638438226, 'studio', '=north', 's1', '<north>'),
  (0.22076037638438226, 'studio', 'north', 's1', '<north>');
INSERT INTO search_revisions VALUES
  ('film', 2),
  ('person', 6),
  ('studio', 7);
INSERT INTO search_words VALUES
  ('film', 'harbour', 1, 0.22076037638438226, 'f1', true, 1),
  ('film', 'meadow', 1, 0.6361329774172095, 'f2', true, 2),
  ('person', 'ada', 1, 7, 'p1', true, 3),
  ('person', 'ben', 1, 0.4164936002050621, 'p2', true, 4),
  ('person', 'oak', 1, 0.4164936002050621, 'p2', true, 5),
  ('person', 'vale', 1, 7, 'p1', true, 6),
  ('studio', 'north', 1, 0.22076037638438226, 's1', true, 7);
INSERT INTO settings VALUES
  ('9af0a9ff-002e-4b66-a07a-f3cdc318da53', 'GB', 'manual', true, '09:00', 'Europe/London', '{"digital": true, "release": true, "tickets": true, "rerelease": true}', 2);
INSERT INTO sign_in_codes VALUES
  ('\xae40e72e09718ba84e71dc6555301071c17e6329ae5368ffb5a8ab66b77e95d5', 'ben@example.com', '\x96387eb557827c6005d1dbad386555e225b8bd59757a340d5edb33fd2e1aafaa', 0, '2027-01-08 12:15:00+00');
INSERT INTO ticket_sales VALUES
  ('f1', 'GB', '2027-05-01 09:00:00+00', 'https://a.example/f1', 'Orbit'),
  ('f1', 'US', '2027-05-02 09:00:00+00', 'https://b.example/f1', NULL);
INSERT INTO used_apple_nonces VALUES
  ('\x01', '2027-01-08 13:00:00+00');
INSERT INTO watch_offers VALUES
  ('f2', 'GB', 'Lumen', 'stream', NULL);
SELECT pg_catalog.setval('catalogue_versions', 4, true);
SELECT pg_catalog.setval('release_date_changes_id_seq', 4, true);
SELECT pg_catalog.setval('search_words_revision_seq', 7, true);
