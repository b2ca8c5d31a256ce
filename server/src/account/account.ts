import type { Account } from '@forereel/core';
import { getCalendarUrl } from '../calendar/subscription';
import type { ServerContext } from '../context';
import type { Viewer } from '../http/types';
import { getSettings } from './settings';

export async function getAccount(
  { db, config, pushSender }: ServerContext,
  viewer: Viewer,
): Promise<Account> {
  const [user, settings, ticketCountries] = await Promise.all([
    db
      .selectFrom('users')
      .innerJoin('settings', 'settings.user_id', 'users.id')
      .leftJoin('entitlements', 'entitlements.user_id', 'users.id')
      .leftJoin(
        'calendar_subscriptions',
        'calendar_subscriptions.user_id',
        'users.id',
      )
      .select([
        'id',
        'email',
        'created_at',
        'has_country',
        'expires_at',
        'token as calendar_token',
      ])
      .where('id', '=', viewer.userId)
      .executeTakeFirstOrThrow(),
    getSettings(db, viewer),
    db
      .selectFrom('ticket_sales')
      .select('country')
      .distinct()
      .orderBy('country')
      .execute(),
  ]);
  return {
    user: {
      id: user.id,
      email: user.email,
      created_at: user.created_at.toISOString(),
    },
    settings,
    has_country: user.has_country,
    entitlement: {
      tier: viewer.isPro ? 'pro' : 'free',
      expires_at: user.expires_at?.toISOString() ?? null,
    },
    calendar_url:
      user.calendar_token && getCalendarUrl(config, user.calendar_token),
    can_push: pushSender !== undefined,
    ticket_countries: ticketCountries.map(row => row.country),
  };
}
