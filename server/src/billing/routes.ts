import { entitlementSchema, receiptSchema } from '@forereel/core';
import type { ServerContext } from '../context';
import type { Api } from '../http/types';
import { claimPurchase } from './entitlements';

export function registerBillingRoutes(api: Api, context: ServerContext) {
  api.post(
    '/entitlement',
    {
      schema: {
        summary: 'Claim Pro with a store receipt',
        body: receiptSchema,
        response: { 200: entitlementSchema },
      },
    },
    ({ viewer, body }) => claimPurchase(context, viewer, body.receipt),
  );
}
