-- The type is replaced because a value that is added to it cannot be used in the same transaction.
alter type reminder_kind rename to previous_reminder_kind;
create type reminder_kind as enum (
  'd30', 'd7', 'd1', 'd0', 'tickets', 'rerelease', 'digital', 'announced', 'date_changed', 'streaming',
  'tickets_soon'
);
alter table catalogue_events alter column kind type reminder_kind using kind::text::reminder_kind;
alter table reminders alter column kind type reminder_kind using kind::text::reminder_kind;
drop type previous_reminder_kind;

alter table settings
  add column reminder_days integer[] not null default '{30,7,1,0}' check (reminder_days <@ '{30,7,1,0}'),
  add column us_reminders boolean not null default true,
  add column services text[] not null default '{}';
update settings set reminder_days = '{}' where not (alerts -> 'release')::boolean;
