import { STREAMING_OFFER_KINDS, type StreamingServices } from '@forereel/core';
import type { ServerContext } from '../context';
import { getMediaUrl } from '../media/urls';

/** Lists the services that stream films in `country`, the largest first. */
export async function listStreamingServices(
  { db, config }: ServerContext,
  country: string,
): Promise<StreamingServices> {
  const services = db
    .selectFrom('watch_offers')
    .select(({ fn }) => [
      'service_name as name',
      fn.max('logo_url').as('logo_path'),
      fn.countAll().as('offer_count'),
    ])
    .where('country', '=', country)
    .where('kind', 'in', STREAMING_OFFER_KINDS)
    .groupBy('service_name');
  const rows = await db
    .selectFrom(services.as('service'))
    .leftJoin('media_files as logo', 'logo.path', 'service.logo_path')
    .select(['service.name', 'logo.file_name'])
    .orderBy('offer_count', 'desc')
    .orderBy('name')
    .execute();
  return {
    items: rows.map(({ name, file_name }) => ({
      name,
      logo_url: getMediaUrl(config, 'thumbnail', file_name),
    })),
  };
}
