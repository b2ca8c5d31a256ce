import {
  accountSchema,
  settingsSchema,
  settingsUpdateSchema,
} from '@forereel/core';
import type { ServerContext } from '../context';
import { type Api, EMPTY_RESPONSE } from '../http/types';
import { getAccount } from './account';
import { deleteAccount } from './deletion';
import { getSettings, updateSettings } from './settings';

export function registerAccountRoutes(api: Api, context: ServerContext) {
  api.get(
    '/account',
    {
      schema: {
        summary: 'The user, settings and entitlement',
        response: { 200: accountSchema },
      },
    },
    ({ viewer }) => getAccount(context, viewer),
  );

  api.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account and all of its records',
        response: EMPTY_RESPONSE,
      },
    },
    async ({ viewer }) => {
      await context.db
        .transaction()
        .execute(transaction =>
          deleteAccount(transaction, viewer.userId, viewer.now),
        );
      return {};
    },
  );

  api.get(
    '/settings',
    { schema: { summary: 'The settings', response: { 200: settingsSchema } } },
    ({ viewer }) => getSettings(context.db, viewer),
  );

  api.put(
    '/settings',
    {
      schema: {
        summary: 'Change any of the settings',
        body: settingsUpdateSchema,
        response: { 200: settingsSchema },
      },
    },
    ({ viewer, sessionHash, body }) =>
      updateSettings(context.db, viewer, body, sessionHash),
  );
}
