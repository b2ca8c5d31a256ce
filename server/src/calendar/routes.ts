import {
  calendarSchema,
  calendarSubscriptionSchema,
  createTextSchema,
  hiddenQuerySchema,
} from '@forereel/core';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { type Api, EMPTY_RESPONSE } from '../http/types';
import { getCalendar } from './entries';
import {
  createSubscription,
  renderSubscription,
  revokeSubscription,
} from './subscription';

export function registerCalendarRoutes(api: Api, context: ServerContext) {
  api.get(
    '/calendar',
    {
      schema: {
        summary: 'Upcoming dates, in order',
        querystring: hiddenQuerySchema,
        response: { 200: calendarSchema },
      },
    },
    ({ viewer, query }) => getCalendar(context, viewer, query),
  );

  api.post(
    '/calendar/subscription',
    {
      schema: {
        summary: 'Create the private iCalendar address',
        response: { 200: calendarSubscriptionSchema },
      },
    },
    async ({ viewer }) => ({
      calendar_url: await createSubscription(context, viewer.userId),
    }),
  );

  api.delete(
    '/calendar/subscription',
    {
      schema: {
        summary: 'Revoke the iCalendar address',
        response: EMPTY_RESPONSE,
      },
    },
    async ({ viewer }) => {
      await revokeSubscription(context.db, viewer.userId);
      return {};
    },
  );
}

export function registerCalendarFileRoute(api: Api, context: ServerContext) {
  api.get(
    '/calendar/:token/forereel.ics',
    {
      schema: {
        summary: 'The calendar as an iCalendar file',
        params: z.object({ token: createTextSchema(200) }),
      },
    },
    async ({ params }, reply) => {
      const calendar = await renderSubscription(context, params.token);
      return reply.type('text/calendar; charset=utf-8').send(calendar);
    },
  );
}
