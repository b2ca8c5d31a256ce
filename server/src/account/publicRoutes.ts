import {
  aboutSchema,
  accountStatusSchema,
  createTextSchema,
} from '@forereel/core';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { type Api, EMPTY_RESPONSE } from '../http/types';
import { handleAppleNotification } from './appleNotifications';
import { isAccountDeleted } from './deletion';

export function registerPublicAccountRoutes(api: Api, context: ServerContext) {
  const { db, config } = context;

  api.get(
    '/about',
    {
      schema: {
        summary: "The operator's details",
        response: { 200: aboutSchema },
      },
    },
    () => ({
      operator_name: config.OPERATOR_NAME ?? null,
      operator_contact: config.OPERATOR_CONTACT ?? null,
      terms_url: config.TERMS_URL ?? null,
      catalogue_credit: config.CATALOGUE_CREDIT ?? null,
    }),
  );

  // A user id cannot be guessed, so this needs neither a session nor a record of the deletion.
  api.post(
    '/account/status',
    {
      schema: {
        summary: 'Whether the account of an ended session has been deleted',
        body: z.object({ user_id: z.uuid() }),
        response: { 200: accountStatusSchema },
      },
    },
    async ({ body }) => ({
      is_deleted: await isAccountDeleted(db, body.user_id),
    }),
  );

  api.post(
    '/auth/apple/notifications',
    {
      schema: {
        summary: "Receive Sign in with Apple's server-to-server notifications",
        body: z.object({ payload: createTextSchema(8192) }),
        response: EMPTY_RESPONSE,
      },
    },
    async ({ body }) => {
      await handleAppleNotification(context, body.payload);
      return {};
    },
  );
}
