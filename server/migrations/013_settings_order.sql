-- The updated_at of the session's latest change of settings.
alter table sessions add column settings_updated_at timestamptz;
