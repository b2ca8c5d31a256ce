create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  apple_subject text unique,
  created_at timestamptz not null,
  check (email is not null or apple_subject is not null)
);

create table settings (
  user_id uuid primary key references users on delete cascade,
  country country_code not null default 'US',
  country_source text not null default 'device' check (country_source in ('device', 'manual')),
  has_country boolean not null default false,
  reminder_time text not null default '09:00' check (reminder_time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  timezone text not null default 'UTC',
  alerts jsonb not null
    default '{"release": true, "tickets": true, "rerelease": true, "digital": true}'
    check (alerts ?& array['release', 'tickets', 'rerelease', 'digital'])
);

create table entitlements (
  user_id uuid primary key references users on delete cascade,
  tier text not null check (tier in ('free', 'pro')),
  expires_at timestamptz,
  source_ref text not null unique
);
create index entitlements_by_expiry on entitlements (expires_at) where tier = 'pro';

create table sign_in_codes (
  token_hash bytea primary key,
  email text not null,
  code_hash bytea not null,
  failed_attempts integer not null default 0,
  expires_at timestamptz not null
);
create index sign_in_codes_by_email on sign_in_codes (email);

create table used_apple_nonces (
  nonce_hash bytea primary key,
  expires_at timestamptz not null
);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);

-- Tied to the session that registered it, so signing out removes the token.
create table devices (
  push_token text primary key,
  user_id uuid not null references users on delete cascade,
  session_hash bytea not null references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android')),
  updated_at timestamptz not null
);
create index devices_by_user on devices (user_id);
create index devices_by_session on devices (session_hash);

create table calendar_subscriptions (
  user_id uuid primary key references users on delete cascade,
  token text not null unique
);

create table follows (
  id uuid not null default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  target_type target_type not null,
  target_id catalogue_id not null,
  -- Null follows every role.
  roles credit_role[] check (roles is null or (target_type = 'person' and cardinality(roles) > 0)),
  created_at timestamptz not null,
  updated_at timestamptz not null,
  primary key (user_id, target_id, target_type)
);
create index follows_by_target on follows (target_id, target_type, user_id);

-- Stops an older queued follow from undoing a newer unfollow.
create table follow_tombstones (
  user_id uuid not null references users on delete cascade,
  target_type target_type not null,
  target_id catalogue_id not null,
  updated_at timestamptz not null,
  primary key (user_id, target_id, target_type)
);

create table film_states (
  user_id uuid not null references users on delete cascade,
  -- A foreign key would deadlock a user's write with an import that removes the film.
  film_id catalogue_id not null,
  saved boolean not null default false,
  hidden boolean not null default false,
  saved_updated_at timestamptz,
  hidden_updated_at timestamptz,
  updated_at timestamptz not null generated always as (greatest(saved_updated_at, hidden_updated_at)) stored,
  primary key (user_id, film_id)
);
create index film_states_by_film on film_states (film_id);

create table applied_writes (
  user_id uuid not null references users on delete cascade,
  write_id uuid not null,
  applied_at timestamptz not null,
  primary key (user_id, write_id)
);
