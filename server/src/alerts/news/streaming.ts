import type { Cohort } from '../planning/cohorts';
import type { PlanContext } from '../planning/types';
import type { Comparison } from './types';

/** Lists the services before the queued imports. The history spares a stored fact for every old film. */
function listPreviousServices({
  streaming_history,
  first_new_version,
}: Cohort) {
  const version = first_new_version ?? Infinity;
  return streaming_history
    .filter(
      ({ added_version, removed_version }) =>
        added_version < version && (removed_version ?? Infinity) >= version,
    )
    .map(offer => offer.service_name);
}

/** Finds a film that has gone from none of the user's services to some. */
export function compareServices(
  named: string[],
  { cohort, film }: PlanContext,
): Comparison<string[]> {
  const isPicked = (service: string) =>
    cohort.services.length === 0 || cohort.services.includes(service);
  const services = film.services.filter(isPicked);
  const isNews =
    services.length > 0 &&
    !listPreviousServices(cohort).some(isPicked) &&
    !services.some(service => named.includes(service));
  return isNews
    ? { fact: [...named, ...services], news: [{ kind: 'streaming', services }] }
    : { fact: named, news: [] };
}
