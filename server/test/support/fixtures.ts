import { afterAll, beforeEach } from 'vitest';
import { createTestServer } from './server';

/** Creates a server for one test file, emptied before each test. */
export async function setUpServer(
  ...options: Parameters<typeof createTestServer>
) {
  const server = await createTestServer(...options);
  beforeEach(() => server.reset());
  afterAll(() => server.close());
  return server;
}
