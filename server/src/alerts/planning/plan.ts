import { isDeepStrictEqual } from 'node:util';
import { isReleaseAhead, type ReminderKind } from '@forereel/core';
import differenceWith from 'lodash/differenceWith.js';
import partition from 'lodash/partition.js';
import { toLocalDay } from '../../time/zones';
import { toCurrentFilm } from '../currentFilm';
import { getKindRules, type Recipient } from '../kinds';
import { compareFacts, condenseNews } from '../news/compareFacts';
import type { AlertDetails } from '../types';
import type { Cohort } from './cohorts';
import { getSendWindow } from './expiry';
import { getRecipient } from './recipient';
import { planDateReminders, planSaleAlerts } from './scheduled';
import { getFactsToStore, getShownFacts } from './storedFacts';
import type { ChangeSource, PlanContext, PlannedAlert } from './types';

interface StoredAlert extends PlannedAlert {
  kind: ReminderKind;
  event_key: string;
  /** A told alert stays in the inbox when its push is cancelled. */
  is_told: boolean;
}

function isSameAlert(a: StoredAlert, b: StoredAlert) {
  return a.kind === b.kind && a.event_key === b.event_key;
}

function isEnabled(details: AlertDetails, recipient: Recipient) {
  return getKindRules(details).isEnabled(details, recipient);
}

function toStoredAlert(
  alert: PlannedAlert,
  { cohort, version }: PlanContext,
): StoredAlert {
  const { details } = alert;
  const event_key = getKindRules(details).getKey(details, {
    country: cohort.country,
    version,
  });
  return { kind: details.kind, event_key, is_told: false, ...alert };
}

/** A due alert is never rewritten: once it is false or disabled, it is cancelled. */
function listStaleAlerts(
  due: StoredAlert[],
  recipient: Recipient,
  { film, source, now }: PlanContext,
) {
  return due.flatMap(alert => {
    const { isTrue, trigger } = getKindRules(alert.details);
    if (!isEnabled(alert.details, recipient)) return alert;
    if (isTrue(alert.details, film, now)) return [];
    // News in the inbox counts as told, since its correction refers to it.
    const isCorrectedNews = trigger === 'import' && source === 'catalogue';
    return { ...alert, is_told: alert.is_told || isCorrectedNews };
  });
}

function planNews(
  news: AlertDetails[],
  recipient: Recipient,
  context: PlanContext,
) {
  const { cohort, source, now, today } = context;
  if (source === 'user') return [];
  const enabledNews = news.filter(details => isEnabled(details, recipient));
  return condenseNews(enabledNews, context).map(details => {
    const release = 'release' in details ? details.release : null;
    const lastDate =
      release && isReleaseAhead(release, today) ? release.date : null;
    return toStoredAlert(
      { details, ...getSendWindow(now, lastDate, cohort.timezone) },
      context,
    );
  });
}

/** Returns the writes that make a cohort's stored alerts equal the expected ones, if any. */
export function planCohort(cohort: Cohort, source: ChangeSource, now: Date) {
  const today = toLocalDay(now, cohort.timezone);
  const film = toCurrentFilm(cohort.film, cohort.country, today);
  const context = {
    cohort,
    film,
    version: cohort.version ?? 0,
    source,
    now,
    today,
  };
  const recipient = getRecipient(context);
  const unsent = (cohort.unsent ?? []).map(alert => ({
    ...alert,
    fire_at: new Date(alert.fire_at),
    expires_at: new Date(alert.expires_at),
  }));
  const [due, future] = partition(unsent, alert => alert.fire_at <= now);

  const stale = listStaleAlerts(due, recipient, context);
  const retracted = stale
    .filter(alert => !alert.is_told)
    .map(alert => alert.details);
  const { facts, news } = compareFacts(
    getShownFacts(cohort, retracted),
    context,
  );

  const scheduled = [
    ...planDateReminders(context),
    ...planSaleAlerts(facts.sales, context),
  ]
    .filter(alert => isEnabled(alert.details, recipient))
    .map(alert => toStoredAlert(alert, context))
    // A change of time or zone that puts a pending reminder in the past sends it at once.
    .filter(
      alert =>
        alert.fire_at > now ||
        future.some(stored => isSameAlert(alert, stored)),
    );

  const cancellations = [
    ...stale,
    ...differenceWith(future, scheduled, isSameAlert),
  ];
  const upserts = [
    ...planNews(news, recipient, context),
    ...differenceWith(scheduled, future, isDeepStrictEqual),
  ];
  const known = getFactsToStore(facts, recipient, context);
  const hasNewFacts = !isDeepStrictEqual(known, cohort.known);
  if (cancellations.length === 0 && upserts.length === 0 && !hasNewFacts) {
    return null;
  }
  return {
    user_ids: cohort.user_ids,
    film_id: cohort.film_id,
    cancellations,
    upserts,
    has_new_facts: hasNewFacts,
    facts: known,
  };
}

export type CohortPlan = NonNullable<ReturnType<typeof planCohort>>;
