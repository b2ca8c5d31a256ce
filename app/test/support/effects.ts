import { advanceTime } from './phone';

/** React runs effects only as each round ends, and a launch is a chain of several. */
export async function waitForEffects() {
  for (let round = 0; round < 5; round++) await advanceTime(100);
}
