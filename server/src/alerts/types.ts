import type {
  CountdownKind,
  ListedRelease,
  ReminderKind,
} from '@forereel/core';

export type DateTopic = 'cinema' | 'digital';

/** Why a date is gone: it was withdrawn, or its film was cancelled or removed. */
export type WithdrawalReason = 'withdrawn' | 'cancelled' | 'removed';

export interface ReRelease {
  date: string;
  label: string | null;
}

/** A date that is new, has moved, or is gone. */
type DateChange<Release> =
  | { release: Release; previous: Release | null }
  | { release: null; previous: Release; reason: WithdrawalReason };

interface DateStatement {
  topic: DateTopic;
  release: ListedRelease;
}

/** The formats that go on sale at one time. The standard format and an absent chain are empty. */
export interface SaleOpening {
  on_sale_at: string;
  formats: string[];
  chain: string;
}

/** Alerts with the same `topic` are about one event, so a correction replaces those before it. */
interface DetailsByKind extends Record<CountdownKind, DateStatement> {
  digital: DateStatement;
  announced: DateStatement;
  date_changed: { topic: DateTopic } & DateChange<ListedRelease>;
  rerelease: { topic: string } & DateChange<ReRelease>;
  tickets: SaleOpening;
  tickets_soon: SaleOpening;
  streaming: { services: string[] };
}

/** What an alert says, stored in reminders.details. */
export type AlertDetails<Kind extends ReminderKind = ReminderKind> = {
  [Key in Kind]: { kind: Key } & DetailsByKind[Key];
}[Kind];

/** Null when the user was never shown a date. */
export type KnownDate = ListedRelease | 'withdrawn' | null;

/** What a user was last shown of one film, by an alert or on following it. */
export interface Facts {
  cinema: KnownDate;
  digital: KnownDate;
  re_releases: { topic: string; release: ReRelease }[];
  /** The first sale of each format and run. One that has yet to open has not been told. */
  sales: { format: string; on_sale_at: string; last_day: string }[];
  /** The services that streaming alerts have named. */
  services: string[];
}

/**
 * Stored in known_facts.facts. A merge or a migration omits the facts that it cannot
 * know, and the next reconciliation takes them from the catalogue without an alert.
 */
export interface KnownFacts extends Partial<Facts> {
  country: string;
  is_linked: boolean;
}
