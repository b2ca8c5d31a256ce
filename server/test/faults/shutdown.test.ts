import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger';
import { createContext, startServer } from '../../src/server';
import { setUpServer } from '../support/fixtures';
import { waitForLockWait } from './support';

const server = await setUpServer({ PORT: '0' });

test('stopping finishes a request whose client has disconnected', async () => {
  const user = await server.createUser();
  const logLines: string[] = [];
  const context = {
    ...createContext(
      server.context.config,
      createLogger('error', { write: line => logLines.push(line) }),
    ),
    clock: server.context.clock,
  };
  const { api, stop } = await startServer(context);

  const { stopping } = await server.context.db
    .transaction()
    .execute(async transaction => {
      await sql`lock table sessions`.execute(transaction);
      const response = fetch(`${api.listeningOrigin}/feed`, {
        headers: { authorization: `Bearer ${user.token}` },
      });
      await waitForLockWait(server, 'relation');
      api.server.closeAllConnections();
      await expect(response).rejects.toThrow();
      const stopping = stop();
      // Long enough for a server that does not wait to close its pool.
      await sleep(300);
      return { stopping };
    });
  await stopping;

  expect(logLines).toEqual([]);
});
