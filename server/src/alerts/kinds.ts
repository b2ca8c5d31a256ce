import {
  COUNTDOWN_DAYS,
  type CountdownKind,
  type ReminderKind,
  type Settings,
} from '@forereel/core';
import {
  type CurrentFilm,
  isSameRelease,
  listSalesOfOpening,
} from './currentFilm';
import {
  describeImminentSale,
  describeOpenSale,
  describeStreaming,
} from './text/availability';
import { describeDateChange, describeReRelease } from './text/corrections';
import { describeCountdown, describeNewDate } from './text/dates';
import type { AlertLocale, AlertText } from './text/types';
import type { AlertDetails, DateTopic, SaleOpening } from './types';

/** A user's settings and their interest in one film. `alerts.digital` is false without Pro. */
export interface Recipient extends Pick<
  Settings,
  'country' | 'alerts' | 'reminder_days' | 'us_reminders'
> {
  /** Linked by a follow that sends alerts, and not only through a minor credit. */
  isLinked: boolean;
  /** Followed directly, or saved. */
  isChosen: boolean;
  isRecentFilm: boolean;
}

export interface KindRules<Kind extends ReminderKind> {
  /** What decides when the alert is due. */
  trigger: 'import' | 'reminder_time' | 'sale_time';
  isEnabled: (details: AlertDetails<Kind>, recipient: Recipient) => boolean;
  /** A user gets one alert per film, kind and key. `version` is that of the import. */
  getKey: (
    details: AlertDetails<Kind>,
    origin: { country: string; version: number },
  ) => string;
  /** Whether the film's page agrees with the alert. */
  isTrue: (
    details: AlertDetails<Kind>,
    film: CurrentFilm,
    now: Date,
  ) => boolean;
  describe: (details: AlertDetails<Kind>, locale: AlertLocale) => AlertText;
}

const DATE_TOGGLES: Record<DateTopic, keyof Settings['alerts']> = {
  cinema: 'release',
  digital: 'digital',
};

function isCurrentDate(
  {
    topic,
    release,
  }: AlertDetails<CountdownKind | 'digital' | 'announced' | 'date_changed'>,
  film: CurrentFilm,
) {
  return isSameRelease(release, film[topic]);
}

function isDateNewsEnabled(
  { topic }: { topic: DateTopic },
  { isLinked, alerts }: Recipient,
) {
  return isLinked && alerts[DATE_TOGGLES[topic]];
}

function getDateKey({ release }: AlertDetails<CountdownKind | 'digital'>) {
  return `${release.country}:${release.date}`;
}

function getOpeningKey(
  { on_sale_at, formats }: SaleOpening,
  { country }: { country: string },
) {
  return `${country}:${on_sale_at}:${formats[0]}`;
}

const COUNTDOWN_RULES: KindRules<CountdownKind> = {
  trigger: 'reminder_time',
  isEnabled: ({ kind, release }, recipient) =>
    recipient.isLinked &&
    recipient.reminder_days.includes(COUNTDOWN_DAYS[kind]) &&
    (recipient.us_reminders || release.country === recipient.country),
  getKey: getDateKey,
  isTrue: isCurrentDate,
  describe: describeCountdown,
};

const RULES_BY_KIND: { [Kind in ReminderKind]: KindRules<Kind> } = {
  d30: COUNTDOWN_RULES,
  d7: COUNTDOWN_RULES,
  d1: COUNTDOWN_RULES,
  d0: COUNTDOWN_RULES,
  digital: {
    trigger: 'reminder_time',
    isEnabled: (_, { alerts, isLinked, isChosen }) =>
      alerts.digital && (isLinked || isChosen),
    getKey: getDateKey,
    isTrue: isCurrentDate,
    describe: () => ({
      label: 'Out on digital',
      predicate: 'is ready to watch at home',
    }),
  },
  announced: {
    trigger: 'import',
    isEnabled: isDateNewsEnabled,
    getKey: ({ topic }, { version }) => `${version}:${topic}`,
    isTrue: isCurrentDate,
    describe: describeNewDate,
  },
  date_changed: {
    trigger: 'import',
    isEnabled: isDateNewsEnabled,
    getKey: ({ topic }, { version }) => `${version}:${topic}`,
    isTrue: (details, film) =>
      isCurrentDate(details, film) &&
      (details.release !== null ||
        details.reason === 'withdrawn' ||
        details.reason === film.withdrawalReason),
    describe: describeDateChange,
  },
  rerelease: {
    trigger: 'import',
    isEnabled: (_, { alerts, isLinked }) => alerts.rerelease && isLinked,
    getKey: ({ topic }, { version }) => `${version}:${topic}`,
    isTrue({ release, previous }, { schedule }) {
      const dates = schedule.reReleases.map(run => run.date);
      return release
        ? dates.includes(release.date)
        : !dates.includes(previous.date);
    },
    describe: describeReRelease,
  },
  tickets: {
    trigger: 'sale_time',
    isEnabled: (_, { alerts, isLinked }) => alerts.tickets && isLinked,
    getKey: getOpeningKey,
    isTrue: (opening, film, now) =>
      listSalesOfOpening(film, opening).some(sale => sale.on_sale_at <= now),
    describe: describeOpenSale,
  },
  tickets_soon: {
    trigger: 'sale_time',
    isEnabled: (_, { alerts, isLinked, isChosen }) =>
      alerts.tickets && isLinked && isChosen,
    getKey: getOpeningKey,
    isTrue: ({ on_sale_at }, { sales }) =>
      sales.some(sale => sale.on_sale_at.toISOString() === on_sale_at),
    describe: describeImminentSale,
  },
  streaming: {
    trigger: 'import',
    isEnabled: (_, { alerts, isLinked, isChosen, isRecentFilm }) =>
      alerts.digital && (isChosen || (isLinked && isRecentFilm)),
    getKey: (_, { version }) => String(version),
    isTrue: ({ services }, film) =>
      services.some(service => film.services.includes(service)),
    describe: describeStreaming,
  },
};

export function getKindRules<Kind extends ReminderKind>(
  details: AlertDetails<Kind>,
): KindRules<Kind> {
  return RULES_BY_KIND[details.kind];
}
