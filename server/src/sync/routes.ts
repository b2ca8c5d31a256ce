import { syncStatusSchema } from '@forereel/core';
import type { ServerContext } from '../context';
import type { Api } from '../http/types';
import { getSyncStatus } from './status';

export function registerSyncRoute(api: Api, { db }: ServerContext) {
  api.get(
    '/sync',
    {
      schema: {
        summary: "The server's time, and markers that tell when to refetch",
        response: { 200: syncStatusSchema },
      },
    },
    ({ viewer }) => getSyncStatus(db, viewer),
  );
}
