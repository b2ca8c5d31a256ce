import { deliverAlerts } from '../support/films';
import type { TestServer, TestUser } from '../support/server';

export const DIRECTOR_CREDIT = {
  film_id: 'film',
  person_id: 'director',
  role: 'director',
};

/** Imports rows of one file for the film in GB, runs the jobs and returns the user's inbox. */
export async function importAndDeliver(
  server: TestServer,
  user: TestUser,
  fileName: string,
  ...rows: object[]
) {
  const key =
    fileName === 'films' ? { id: 'film' } : { film_id: 'film', country: 'GB' };
  await server.importRows({
    [fileName]: rows.map(row => ({ ...key, ...row })),
  });
  return deliverAlerts(server, user);
}

export function listPushTitles(server: TestServer) {
  return server.pushes.map(push => push.title);
}

/** Makes every push fail, and returns a function that restores the sender. */
export function stopGateway({ context }: TestServer) {
  const { pushSender } = context;
  context.pushSender = {
    send: async messages => messages.map(() => 'gateway_error'),
  };
  return () => {
    context.pushSender = pushSender;
  };
}
