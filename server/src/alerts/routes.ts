import {
  alertsPageSchema,
  alertsQuerySchema,
  deviceSchema,
  markAlertsReadSchema,
  remindersQuerySchema,
  remindersSchema,
  servicesSchema,
} from '@forereel/core';
import type { ServerContext } from '../context';
import { type Api, EMPTY_RESPONSE } from '../http/types';
import { registerDevice, unregisterDevice } from './devices';
import { listAlerts, markAlertsRead } from './inbox';
import { listReminders } from './reminders';
import { listStreamingServices } from './services';

export function registerAlertRoutes(api: Api, context: ServerContext) {
  api.get(
    '/alerts',
    {
      schema: {
        summary: 'The inbox, newest first',
        querystring: alertsQuerySchema,
        response: { 200: alertsPageSchema },
      },
    },
    ({ viewer, query }) => listAlerts(context, viewer, query),
  );

  api.post(
    '/alerts/read',
    {
      schema: {
        summary: 'Mark alerts as read',
        body: markAlertsReadSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ viewer, body }) => {
      await markAlertsRead(context.db, viewer, body);
      return {};
    },
  );

  api.get(
    '/reminders',
    {
      schema: {
        summary: 'Reminder records, soonest first',
        querystring: remindersQuerySchema,
        response: { 200: remindersSchema },
      },
    },
    async ({ viewer, query }) => ({
      items: await listReminders(context.db, viewer, query),
    }),
  );

  api.get(
    '/services',
    {
      schema: {
        summary: "The streaming services in the user's country",
        response: { 200: servicesSchema },
      },
    },
    async ({ viewer }) => ({
      items: await listStreamingServices(context.db, viewer.country),
    }),
  );

  api.put(
    '/devices',
    {
      schema: {
        summary: 'Register a push token',
        body: deviceSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ viewer, sessionHash, body }) => {
      await registerDevice(context.db, viewer, sessionHash, body);
      return {};
    },
  );

  api.delete(
    '/devices',
    {
      schema: {
        summary: "Remove this session's push tokens",
        response: EMPTY_RESPONSE,
      },
    },
    async ({ sessionHash }) => {
      await unregisterDevice(context.db, sessionHash);
      return {};
    },
  );
}
