import { isDeepStrictEqual } from 'node:util';
import type { Recipient } from '../kinds';
import { NO_FACTS } from '../news/compareFacts';
import { listOpenedSales } from '../news/sales';
import type { AlertDetails, Facts, KnownFacts } from '../types';
import type { Cohort } from './cohorts';
import type { PlanContext } from './types';

/** Returns what the user was shown in their country, without the sales of the `retracted` alerts. */
export function getShownFacts(
  { known, country }: Cohort,
  retracted: AlertDetails[] = [],
): Partial<Facts> {
  if (known?.country !== country) return NO_FACTS;
  const sales = known.sales?.filter(
    sale =>
      !retracted.some(
        details =>
          details.kind === 'tickets' && details.on_sale_at === sale.on_sale_at,
      ),
  );
  return sales ? { ...known, sales } : known;
}

/** Returns the row to store once a user would have been shown `facts`, or null for no row. */
export function getFactsToStore(
  facts: Facts,
  { country, isLinked, isChosen }: Recipient,
  { cohort, source, now }: PlanContext,
): KnownFacts | null {
  const isUnlinkedByUser =
    !isLinked && source === 'user' && cohort.known?.is_linked;
  // Forgetting a film that never alerted the user lets another follow announce it.
  if (isUnlinkedByUser && !cohort.has_alerts) return null;

  const shown: Partial<Facts> = isLinked ? facts : { ...getShownFacts(cohort) };
  if (!isLinked && shown.sales) shown.sales = listOpenedSales(shown.sales, now);
  if (!isLinked && isChosen) shown.services = facts.services;
  if (!cohort.known && isDeepStrictEqual(shown, NO_FACTS)) return null;
  return { ...shown, country, is_linked: isLinked };
}
