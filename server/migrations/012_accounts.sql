create type code_purpose as enum ('sign_in', 'delete_account');

alter table sign_in_codes
  add column id integer generated always as identity (cycle),
  add column purpose code_purpose not null default 'sign_in',
  drop column failed_attempts;

-- One row for each wrong code, which counts against the address until it expires.
create table wrong_codes (
  email text not null,
  expires_at timestamptz not null
);
create index wrong_codes_by_email on wrong_codes (email);

-- Lets the phone that made a sign-in request repeat it after a lost response.
create table completed_sign_ins (
  request_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);

alter table users
  add column apple_signed_in_at timestamptz,
  add column apple_refresh_token text;

create type apple_request_type as enum ('exchange_code', 'revoke_token');

-- Requests to Apple that are retried until they succeed or expire. A later one replaces an earlier one.
create table apple_requests (
  apple_subject text primary key,
  type apple_request_type not null,
  -- The authorization code or the refresh token.
  credential text not null,
  next_attempt_at timestamptz not null,
  expires_at timestamptz not null
);

alter table entitlements
  add column receipt text,
  -- Null once the store has confirmed that the subscription has ended.
  add column next_verification_at timestamptz;
update entitlements set next_verification_at = expires_at where tier = 'pro';
drop index entitlements_by_expiry;
create index entitlements_by_next_verification on entitlements (next_verification_at);
