import fc from 'fast-check';
import times from 'lodash/times';
import { expect, test } from 'vitest';
import { importDate } from '../support/films';
import { getDay } from '../support/server';
import {
  createFollowers,
  listStoredTokens,
  registerDevice,
  setUpGateway,
} from './support';

const fixture = await setUpGateway();
const { server, runJobsAfter } = fixture;

const RETRY_INTERVAL_SECONDS = 15 * 60;
const NO_FAULTS = {
  isDown: false,
  enabledPlatforms: ['ios', 'android'],
  fcmClientError: '',
  queueSize: 8192,
  refusedTokens: new Set(),
  errorsByToken: new Map(),
};

function generateFaults(tokens: string[]) {
  return fc.record({
    isDown: fc.constantFrom(false, false, false, true),
    enabledPlatforms: fc.subarray(['ios', 'android'], { minLength: 1 }),
    fcmClientError: fc.constantFrom('', '', 'context deadline exceeded'),
    hidesTokens: fc.boolean(),
    workerCount: fc.constantFrom(1, 64),
    queueSize: fc.constantFrom(2, 8192),
    maxNotifications: fc.constantFrom(2, 100),
    refusedTokens: fc
      .subarray(tokens, { maxLength: 3 })
      .map(refused => new Set(refused)),
    errorsByToken: fc
      .subarray(tokens, { maxLength: 8 })
      .map(
        failing =>
          new Map(failing.map(token => [token, 'InternalServerError'])),
      ),
  });
}

test('after any gateway faults, two servers have pushed an alert to each device once', async () => {
  const { gateway } = fixture;
  for (const [index, user] of (await createFollowers(server, 6)).entries()) {
    await registerDevice(user, `tablet${index}`, 'android');
    await registerDevice(user, `spare${index}`, index % 2 ? 'ios' : 'android');
  }
  const tokens = (await listStoredTokens(server)).sort();
  let seconds = 0;
  let dayOffset = 100;

  await fc.assert(
    fc.asyncProperty(
      fc.array(generateFaults(tokens), { maxLength: 4 }),
      async faults => {
        gateway.pushes.length = 0;
        dayOffset += 1;
        await importDate(server, getDay(dayOffset));
        for (const settings of [...faults, NO_FAULTS]) {
          Object.assign(gateway, settings);
          seconds += RETRY_INTERVAL_SECONDS;
          await Promise.all(times(2, () => runJobsAfter(seconds)));
        }
        expect(gateway.pushes.map(push => push.token).sort()).toEqual(tokens);
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});
