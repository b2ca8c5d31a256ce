-- A server leases the reminders that it is sending. Another may take them once the lease expires.
alter table reminders add column lease_id uuid, add column lease_expires_at timestamptz;

create index reminders_urgent_by_due_at on reminders (due_at)
  where due_at is not null and kind in ('tickets', 'tickets_soon');

-- Like pg_try_advisory_xact_lock, but waits in the lock's queue for a moment, so that
-- overlapping shared holders cannot keep an exclusive request out.
create function wait_briefly_for_lock(lock_key bigint) returns boolean
language plpgsql set lock_timeout = '500ms' as $$
begin
  perform pg_advisory_xact_lock(lock_key);
  return true;
exception when lock_not_available then
  return false;
end
$$;

-- At most one row.
create table last_import (
  id boolean primary key default true check (id),
  imported_at timestamptz not null
);

-- An account may have 50 devices. One that has more keeps the latest.
delete from devices where push_token in (
  select push_token from (
    select push_token, row_number() over (partition by user_id order by updated_at desc) from devices
  ) ranked
  where row_number > 50
);
