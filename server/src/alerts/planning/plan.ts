import { isDeepStrictEqual } from 'node:util';
import { isReleaseAhead } from '@forereel/core';
import partition from 'lodash/partition.js';
import { toLocalDay } from '../../time/zones';
import { toCurrentFilm } from '../currentFilm';
import { getKindRules, type Recipient } from '../kinds';
import { compareFacts, condenseNews, NO_FACTS } from '../news/compareFacts';
import type { AlertDetails, Facts, KnownFacts } from '../types';
import type { Cohort } from './cohorts';
import { getSendWindow } from './expiry';
import { getRecipient } from './recipient';
import { planDateReminders, planSaleAlerts } from './scheduled';
import type { ChangeSource, PlanContext, PlannedAlert } from './types';

type KeyedAlert = PlannedAlert & { event_key: string };

function isSameAlert(a: KeyedAlert, b: KeyedAlert) {
  return a.details.kind === b.details.kind && a.event_key === b.event_key;
}

function planNews(
  details: AlertDetails,
  { cohort, now, today }: PlanContext,
): PlannedAlert {
  const release = 'release' in details ? details.release : null;
  const lastDate =
    release && isReleaseAhead(release, today) ? release.date : null;
  return { details, ...getSendWindow(now, lastDate, cohort.timezone) };
}

/** Returns the stored facts, without the sales whose alert is in `retracted`. */
function getKnownFacts(
  { known, country }: Cohort,
  retracted: KeyedAlert[],
): Partial<Facts> {
  if (known?.country !== country) return NO_FACTS;
  const sales = known.sales?.filter(
    sale =>
      !retracted.some(
        ({ details }) =>
          details.kind === 'tickets' && details.on_sale_at === sale.on_sale_at,
      ),
  );
  return sales ? { ...known, sales } : known;
}

function getFactsToStore(
  facts: Facts,
  cohort: Cohort,
  { country, isLinked, isChosen }: Recipient,
  source: ChangeSource,
): KnownFacts | null {
  // Whoever unlinks a film that never alerted them can have it announced later.
  if (!isLinked && source === 'user' && !cohort.has_alerts) return null;
  const shown = isLinked
    ? facts
    : {
        ...getKnownFacts(cohort, []),
        ...(isChosen && { services: facts.services }),
      };
  if (!cohort.known && isDeepStrictEqual(shown, NO_FACTS)) return null;
  return { ...shown, country, is_linked: isLinked };
}

/** Returns the writes that make a cohort's stored alerts equal the expected ones, if any. */
export function planCohort(cohort: Cohort, source: ChangeSource, now: Date) {
  const { country } = cohort;
  const today = toLocalDay(now, cohort.timezone);
  const film = toCurrentFilm(cohort.film, country, today);
  const version = cohort.version ?? 0;
  const context = { cohort, film, version, now, today };
  const recipient = getRecipient(context);
  const isEnabled = (details: AlertDetails) =>
    getKindRules(details).isEnabled(details, recipient);

  const [due, future] = partition(
    cohort.unsent.map(alert => ({
      ...alert,
      fire_at: new Date(alert.fire_at),
      expires_at: new Date(alert.expires_at),
    })),
    alert => alert.fire_at <= now,
  );
  // A due alert is in the inbox, so it is never rewritten. Its push is dropped once it is false.
  const dropped = due
    .filter(
      ({ details }) =>
        !isEnabled(details) ||
        !getKindRules(details).isTrue(details, film, now),
    )
    .map(alert => ({
      ...alert,
      is_told:
        alert.is_told ||
        (getKindRules(alert.details).trigger === 'import' &&
          isEnabled(alert.details)),
    }));

  const { facts, news } = compareFacts(
    getKnownFacts(
      cohort,
      dropped.filter(alert => !alert.is_told),
    ),
    context,
  );
  const toKeyed = (alert: PlannedAlert): KeyedAlert => ({
    event_key: getKindRules(alert.details).getKey(alert.details, {
      country,
      version,
    }),
    ...alert,
  });
  const expected = [
    ...(source === 'catalogue'
      ? condenseNews(news.filter(isEnabled), context)
      : []
    ).map(details => toKeyed(planNews(details, context))),
    ...[...planDateReminders(context), ...planSaleAlerts(facts.sales, context)]
      .filter(({ details }) => isEnabled(details))
      .map(toKeyed)
      // A change of time or zone that puts a pending reminder in the past sends it at once.
      .filter(
        alert =>
          alert.fire_at > now ||
          future.some(stored => isSameAlert(alert, stored)),
      ),
  ];

  const cancellations = [
    ...dropped,
    ...future.filter(
      stored => !expected.some(alert => isSameAlert(alert, stored)),
    ),
  ];
  const upserts = expected.filter(
    alert =>
      !future.some(stored =>
        isDeepStrictEqual({ ...alert, is_told: false }, stored),
      ),
  );
  const known = getFactsToStore(facts, cohort, recipient, source);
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
