import { STREAMING_OFFER_KINDS } from '@forereel/core';
import type { Database } from '../database/connection';

/** Lists the services that stream films in `country`, the largest first. */
export function listStreamingServices(db: Database, country: string) {
  return db
    .selectFrom('watch_offers')
    .select('service_name as name')
    .where('country', '=', country)
    .where('kind', 'in', STREAMING_OFFER_KINDS)
    .groupBy('service_name')
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .orderBy('name')
    .execute();
}
