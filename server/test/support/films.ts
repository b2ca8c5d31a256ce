import type { Alert, Reminder } from '@forereel/core';
import type { TestServer, TestUser } from './server';

/** One film with a director, an actor and a studio, and no dates. */
export const BASE_CATALOGUE = {
  people: [
    { id: 'director', name: 'Dana Director' },
    { id: 'actor', name: 'Alex Actor' },
    { id: 'outsider', name: 'Olu Outsider' },
  ],
  studios: [{ id: 'studio', name: 'Sunny Studio' }],
  films: [
    { id: 'film', title: 'Night Ferry', year: 2027, studio_ids: 'studio' },
  ],
  credits: [
    { film_id: 'film', person_id: 'director', role: 'director' },
    { film_id: 'film', person_id: 'actor', role: 'actor' },
  ],
};

export function createDateRow(
  date: string,
  fields: Record<string, string> = {},
) {
  return {
    film_id: 'film',
    country: 'GB',
    type: 'theatrical',
    date,
    ...fields,
  };
}

export function createSaleRow(
  on_sale_at: string,
  fields: Record<string, string> = {},
) {
  return {
    film_id: 'film',
    country: 'GB',
    on_sale_at,
    ticket_url: 'https://example.com/buy',
    chain: 'Albion',
    ...fields,
  };
}

export function importDate(
  server: TestServer,
  ...row: Parameters<typeof createDateRow>
) {
  return server.importRows({ release_dates: [createDateRow(...row)] });
}

/** Creates a user in London who has a device and follows the director. */
export async function createFollower(server: TestServer, settings = {}) {
  const user = await server.createUser({
    country: 'GB',
    timezone: 'Europe/London',
    ...settings,
  });
  await user.send('PUT', '/devices', {
    push_token: `token-${user.id}`,
    platform: 'ios',
  });
  await user.follow('person', 'director');
  return user;
}

export async function listReminders(
  user: TestUser,
  status: Reminder['status'],
): Promise<Reminder[]> {
  return (await user.get(`/reminders?status=${status}`)).items;
}

export async function listPendingKinds(user: TestUser) {
  return (await listReminders(user, 'pending')).map(reminder => reminder.kind);
}

/** Runs the jobs and returns the user's inbox. */
export async function deliverAlerts(
  server: TestServer,
  user: TestUser,
): Promise<Alert[]> {
  await server.runJobs();
  return (await user.get('/alerts')).items;
}
