import type {
  Device,
  Entitlement,
  ReminderKind,
  ReminderStatus,
  Role,
  Settings,
  TargetType,
} from '@forereel/core';
import type { Generated, GeneratedAlways } from 'kysely';

interface FollowKey {
  user_id: string;
  target_type: TargetType;
  target_id: string;
}

/** The columns reached through the query builder. Set-based SQL types its own rows. */
export interface Tables {
  films: { id: string; title: string };
  people: { id: string; name: string };
  studios: { id: string; name: string };
  ticket_sales: { film_id: string; country: string };
  users: {
    id: Generated<string>;
    email: string | null;
    apple_subject: string | null;
    created_at: Date;
  };
  settings: {
    user_id: string;
    country: Generated<string>;
    country_source: Generated<Settings['country_source']>;
    has_country: Generated<boolean>;
    reminder_time: Generated<string>;
    timezone: Generated<string>;
    alerts: Generated<Settings['alerts']>;
    reconciled_version: Generated<number>;
  };
  entitlements: {
    user_id: string;
    tier: Entitlement['tier'];
    expires_at: Date | null;
    source_ref: string;
  };
  sign_in_codes: {
    token_hash: Buffer;
    email: string;
    code_hash: Buffer;
    failed_attempts: Generated<number>;
    expires_at: Date;
  };
  used_apple_nonces: { nonce_hash: Buffer; expires_at: Date };
  sessions: { token_hash: Buffer; user_id: string; expires_at: Date };
  devices: Device & { user_id: string; session_hash: Buffer; updated_at: Date };
  calendar_subscriptions: { user_id: string; token: string };
  follows: FollowKey & {
    id: Generated<string>;
    roles: Role[] | null;
    created_at: Date;
    updated_at: Date;
  };
  follow_tombstones: FollowKey & { updated_at: Date };
  film_states: {
    user_id: string;
    film_id: string;
    saved: Generated<boolean>;
    hidden: Generated<boolean>;
    saved_updated_at: Date | null;
    hidden_updated_at: Date | null;
    updated_at: GeneratedAlways<Date>;
  };
  applied_writes: { user_id: string; write_id: string; applied_at: Date };
  reminders: {
    id: string;
    user_id: string;
    film_id: string;
    kind: ReminderKind;
    status: ReminderStatus;
    fire_at: Date;
    due_at: Date | null;
    expires_at: Date;
    is_read: boolean;
  };
  known_dates: { user_id: string; film_id: string };
  film_changes: { film_id: string; version: number };
}
